import { clsx } from 'clsx';
import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/context/DeviceContext';

import { Icon, type IconName } from './Icon';

type Props = Pick<ImageProps, 'contentFit' | 'contentPosition' | 'blurRadius'> & {
  /** A file of app storage. */
  path: string | null | undefined;
  /** The side of a square. Without it, `className` gives the shape and the corners. */
  size?: number;
  /** For screen readers, where no text beside the picture says what it shows. */
  label?: string;
  /** Shown when there is no picture. */
  icon?: IconName;
  /** Badges laid over the picture. */
  children?: ReactNode;
  className?: string;
  testID?: string;
};

export function Thumbnail({
  path,
  size,
  label,
  icon = 'image',
  children,
  className,
  testID,
  ...image
}: Props) {
  const device = useDevice();
  // The path and not a flag, because lists reuse this component for other photos.
  const [unreadable, setUnreadable] = useState<string | null>(null);
  return (
    <View
      testID={testID}
      className={clsx(
        'items-center justify-center overflow-hidden bg-tint',
        size && 'rounded-thumb',
        className,
      )}
      style={size ? { width: size, height: size } : undefined}
    >
      {path && path !== unreadable ? (
        <Image
          {...image}
          source={{ uri: device.fileUri(path) }}
          recyclingKey={path}
          // The file is on the phone already, so a disk cache would only copy it.
          cachePolicy="memory"
          draggable={false}
          accessible={!!label}
          accessibilityLabel={label ?? ''}
          onError={() => setUnreadable(path)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} tone="hint" />
      )}
      {children}
    </View>
  );
}
