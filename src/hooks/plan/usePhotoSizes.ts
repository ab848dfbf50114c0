import { useWindowDimensions } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import { spacing } from '@/theme';

export interface PhotoSize {
  width: number;
  height: number;
}

const CARD_ASPECT_RATIO = 358 / 176;
const CAROUSEL_ASPECT_RATIO = 390 / 302;

export function useCardPhotoSize(): PhotoSize {
  const width = useWindowDimensions().width - 2 * spacing.screen;
  return { width, height: Math.round(width / CARD_ASPECT_RATIO) };
}

export function useRowPhotoSize(): PhotoSize {
  const side = useIsNarrowWindow() ? 68 : 84;
  return { width: side, height: side };
}

export function useCarouselPhotoSize(horizontalMargin = 0): PhotoSize {
  const width = useWindowDimensions().width - 2 * horizontalMargin;
  return { width, height: Math.round(width / CAROUSEL_ASPECT_RATIO) };
}
