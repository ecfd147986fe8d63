import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/geometry/bounds';

/** Returns a view's size and its `onLayout` handler. A hidden view's empty layout is ignored. */
export function useViewSize(estimate: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(estimate);
  const handleLayout = (event: LayoutChangeEvent): void => {
    const { width, height } = event.nativeEvent.layout;
    const isChanged = width !== size.width || height !== size.height;
    if (width > 0 && height > 0 && isChanged) setSize({ width, height });
  };
  return [size, handleLayout];
}
