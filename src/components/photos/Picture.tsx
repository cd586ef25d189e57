import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useDevice } from '@/context/DeviceContext';

/** Fills its parent, and leaves what lies under it in view until it has loaded. */
export function Picture({ path, ...image }: ImageProps & { path: string }) {
  return (
    <Image
      source={{ uri: useDevice().fileUri(path) }}
      contentFit="fill"
      cachePolicy="memory"
      draggable={false}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...image}
    />
  );
}
