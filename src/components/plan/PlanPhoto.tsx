import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import type { PhotoDto, PlanCategory } from '@/store/api/api.generated';
import { useStyles, type Theme } from '@/theme';
import { selectPhotoUrl } from '@/utils/photos/selectPhotoUrl';

import { CategoryCover } from './CategoryCover';

interface PlanPhotoProps {
  photo: PhotoDto | null;
  category: PlanCategory;
  width: number;
  height: number;
  style?: StyleProp<ViewStyle>;
}

const FADE_IN_MS = 150;

export function PlanPhoto({ photo, category, width, height, style }: PlanPhotoProps): ReactElement {
  const styles = useStyles(createStyles);
  const { config } = useServices();
  const pixelSize = { width: width * PixelRatio.get(), height: height * PixelRatio.get() };

  return (
    <View aria-hidden style={[styles.frame, { width, height }, style]}>
      {photo ? (
        <Image
          source={{ uri: selectPhotoUrl(photo, pixelSize, config.apiUrl) }}
          placeholder={{ thumbhash: photo.thumbhash }}
          placeholderContentFit="cover"
          recyclingKey={photo.photoKey}
          transition={FADE_IN_MS}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CategoryCover category={category} width={width} height={height} />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.skeleton },
  });
