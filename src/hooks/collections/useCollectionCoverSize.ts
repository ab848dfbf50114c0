import { useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

const COVER_ASPECT_RATIO = 7 / 6;

/** The size of a cover in the two-column grid. */
export function useCollectionCoverSize(): { width: number; height: number } {
  const { width: windowWidth } = useWindowDimensions();
  const width = Math.floor((windowWidth - 2 * spacing.screen - spacing.md) / 2);
  return { width, height: Math.round(width / COVER_ASPECT_RATIO) };
}
