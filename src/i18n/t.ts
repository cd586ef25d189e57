import * as en from './en';
import { formatCount } from './format';

type Plural = { one: string; other: string };
type Copy = typeof en;

/** A feature's name and a key of its copy file: `field.startTrip`. */
export type CopyKey = { [F in keyof Copy]: `${F}.${keyof Copy[F] & string}` }[keyof Copy];

type Entry<K> = K extends `${infer F extends keyof Copy}.${infer Name}`
  ? Copy[F][Name & keyof Copy[F]]
  : never;
type Slots<S> = S extends `${string}{${infer Name}}${infer Rest}` ? Name | Slots<Rest> : never;
type Placeholders<E> = E extends Plural ? 'count' | Slots<E['one'] | E['other']> : Slots<E>;
type Values<Names extends string> = [Names] extends [never]
  ? []
  : [values: { [Name in Names]: Name extends 'count' ? number : string | number }];

const entries = new Map<string, string | Plural>(
  Object.entries(en).flatMap(([feature, copy]) =>
    Object.entries<string | Plural>(copy).map(
      ([name, entry]) => [`${feature}.${name}`, entry] as const,
    ),
  ),
);

/** The wording for a key. `count` chooses the plural form, and numbers get group separators. */
export function t<K extends CopyKey>(key: K, ...values: Values<Placeholders<Entry<K>>>): string;
export function t(key: string, values: Record<string, string | number> = {}): string {
  const entry = entries.get(key) ?? key;
  const text = typeof entry === 'string' ? entry : entry[values.count === 1 ? 'one' : 'other'];
  return text.replace(/\{(\w+)\}/g, (placeholder, name: string) => {
    const value = values[name] ?? placeholder;
    return typeof value === 'number' ? formatCount(value) : value;
  });
}
