import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/types/geometry';

/** A view's size, once it has one. It keeps the last while the view is hidden. */
export function useSize() {
  const [size, setSize] = useState<Size | null>(null);
  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return { size, onLayout };
}
