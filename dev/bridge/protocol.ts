/**
 * The bridge carries any service that is groups of async functions on JSON data, plus
 * `subscribe` for its events. It knows nothing of what the functions are.
 */

export const BRIDGE_PATH = '/bridge';

export type Service = { subscribe(listener: (event: unknown) => void): () => void };

/** Keyed by position, because JSON would turn an `undefined` in a list into `null`. */
export type Arguments = ArrayLike<unknown>;

export type Outcome = { value?: unknown; error?: string };

export type HostSide = { call(path: string[], args: Arguments): Promise<Outcome> };

export type PageSide = { event(service: string, event: unknown): void };

export const CHANNEL = {
  serialize: (message: unknown) => JSON.stringify(message),
  deserialize: (text: unknown): unknown => JSON.parse(String(text)),
  // An import or a backup takes as long as it takes.
  timeout: -1,
};
