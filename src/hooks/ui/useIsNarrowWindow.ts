import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 375;

/** Returns true when a small phone or a large font scale leaves little room for text in a row. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
