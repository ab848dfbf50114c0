import { useWindowDimensions } from 'react-native';

import { useLanguage } from '@/i18n/useLanguage';
import { type LabelOptions, MAX_MARKER_FONT_SCALE } from '@/utils/clustering/markerSize';
import { clampValue } from '@/utils/numbers/clampValue';

export function useLabelOptions(): LabelOptions {
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  return { language, fontScale: clampValue(fontScale, 1, MAX_MARKER_FONT_SCALE) };
}
