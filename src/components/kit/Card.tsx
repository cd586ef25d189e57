import { clsx } from 'clsx';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { ThemeScope } from './ThemeScope';
import { Touchable } from './Touchable';

type Props = { children: ReactNode; className?: string; testID?: string };

type CardProps = Props & {
  onPress?(): void;
  /** No padding, for a photo or rows that reach the border. */
  flush?: boolean;
  /** A lifer's gold edge. */
  gold?: boolean;
};

export function Card({ onPress, flush, gold, className, ...view }: CardProps) {
  const box = clsx(
    'overflow-hidden rounded-card bg-card',
    gold ? 'border-2 border-gold' : 'border border-line',
    !flush && 'p-4',
    className,
  );
  if (!onPress) return <View {...view} className={box} />;
  return <Touchable {...view} onPress={() => onPress()} className={box} />;
}

/** The dark card that leads a screen. Everything inside takes light-on-dark colours. */
export function LeadCard({ flush, className, ...view }: Props & Pick<CardProps, 'flush'>) {
  return (
    <ThemeScope
      {...view}
      palette="lead"
      className={clsx(
        'overflow-hidden rounded-lead border-2 border-ochre-400 bg-ochre-800',
        !flush && 'p-[18px]',
        className,
      )}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-divider" />;
}

/** A card of rows with a rule between each. */
export function RowCard({ children, ...card }: Props) {
  return (
    <Card {...card} flush>
      {/* eslint-disable-next-line no-restricted-properties -- React's, not an iterator's */}
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
