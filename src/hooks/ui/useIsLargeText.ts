import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 270;

/** Returns true when the font scale leaves no room for two texts side by side, so rows must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
