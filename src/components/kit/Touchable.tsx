import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: it dims while pressed and fades when disabled. */
export function Touchable({ className, ...pressable }: PressableProps) {
  return (
    <Pressable
      role="button"
      {...pressable}
      className={clsx('active:opacity-60', pressable.disabled && 'opacity-40', className)}
    />
  );
}
