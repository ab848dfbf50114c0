import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/utils/geo/camera';

interface LayoutSize {
  /** Null until the first layout. */
  size: Size | null;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks a view's size. The empty layout of a hidden screen is ignored. */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState<Size | null>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return { size, onLayout };
}
