import { useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

export interface PhotoSize {
  width: number;
  height: number;
}

const CARD_ASPECT_RATIO = 358 / 176;
const CAROUSEL_ASPECT_RATIO = 390 / 310;
const NARROW_WINDOW_WIDTH = 360;

export function useCardPhotoSize(): PhotoSize {
  const width = useWindowDimensions().width - 2 * spacing.screen;
  return { width, height: Math.round(width / CARD_ASPECT_RATIO) };
}

export function useRowPhotoSize(): PhotoSize {
  const side = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 68 : 84;
  return { width: side, height: side };
}

export function useCarouselPhotoSize(): PhotoSize {
  const { width } = useWindowDimensions();
  return { width, height: Math.round(width / CAROUSEL_ASPECT_RATIO) };
}
