import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's measured size, zero before its first layout, and the `onLayout` to give it. */
export function useContainerSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  function handleLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    // A hidden tab measures zero; keeping its size keeps its content mounted.
    if (width === 0 && height === 0) return;
    setSize((last) => (last.width === width && last.height === height ? last : { width, height }));
  }

  return [size, handleLayout];
}
