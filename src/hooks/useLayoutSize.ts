import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  readonly width: number;
  readonly height: number;
}

/** Returns a view's size, which is `initialSize` until the returned `onLayout` handler has run. */
export function useLayoutSize(initialSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A view that is hidden or not yet placed reports an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }
  return [size, handleLayout];
}
