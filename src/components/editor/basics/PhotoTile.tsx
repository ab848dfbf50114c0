import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { hasUploadFailed, type PhotoUpload } from '@/hooks/editor/usePhotoUploads';
import { useTileDrag } from '@/hooks/editor/useTileDrag';
import { useServices } from '@/services/ServicesContext';
import { maxFontScales, radii, spacing, useStyles, type Theme } from '@/theme';
import type { DraftPhoto } from '@/utils/editor/planForm';
import { selectPhotoUrl } from '@/utils/photos/selectPhotoUrl';

export const TILE_GAP = spacing.sm;

interface PhotoTileProps {
  draftPhoto: DraftPhoto;
  upload: PhotoUpload | undefined;
  index: number;
  size: number;
  onPress: () => void;
  onDrop: (columnOffset: number, rowOffset: number) => void;
}

export function PhotoTile({
  draftPhoto,
  upload,
  index,
  size,
  onPress,
  onDrop,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { config } = useServices();
  const { gesture, animatedStyle, isDragging } = useTileDrag(size + TILE_GAP, onDrop);

  const { photo, fileUri } = draftPhoto;
  const pixelSize = PixelRatio.getPixelSizeForLayoutSize(size);
  const uri = photo
    ? selectPhotoUrl(photo, { width: pixelSize, height: pixelSize }, config.apiUrl)
    : fileUri;
  const percent = upload?.status === 'uploading' ? Math.round(upload.progress * 100) : null;
  const hasFailed = hasUploadFailed(draftPhoto, upload);
  const labels = [
    t('editor.photos.label', { number: index + 1 }),
    index === 0 && t('editor.photos.cover'),
    percent !== null && t('editor.photos.uploading', { percent }),
    hasFailed && t('editor.photos.notUploaded'),
  ];

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View layout={LinearTransition} style={animatedStyle}>
        <Touchable
          aria-label={labels.filter(Boolean).join(', ')}
          onPress={() => {
            if (!isDragging()) onPress();
          }}
          style={[styles.tile, { width: size, height: size }]}
        >
          <Image source={uri} accessibilityIgnoresInvertColors style={styles.image} />
          {percent !== null && (
            <View style={styles.overlay}>
              <Text variant="label" color="onPhotoOverlay">
                {percent}%
              </Text>
              <View style={styles.progressTrack}>
                <View style={[styles.progressBar, { width: `${percent}%` }]} />
              </View>
            </View>
          )}
          {hasFailed && (
            <View style={styles.overlay}>
              <Icon name="alert-circle" size={24} color="onPhotoOverlay" />
              <Text
                variant="caption"
                weight="semiBold"
                color="onPhotoOverlay"
                align="center"
                maxFontSizeMultiplier={maxFontScales.title}
              >
                {t('editor.photos.notUploaded')}
              </Text>
            </View>
          )}
          {index === 0 && photo && (
            <View style={styles.coverLabel}>
              <Text
                variant="caption"
                weight="bold"
                color="onPhotoOverlay"
                maxFontSizeMultiplier={maxFontScales.title}
              >
                {t('editor.photos.cover')}
              </Text>
            </View>
          )}
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: { overflow: 'hidden', borderRadius: radii.input, backgroundColor: colors.skeleton },
    image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    overlay: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      backgroundColor: colors.photoOverlay,
    },
    progressTrack: {
      width: '64%',
      borderWidth: 1,
      borderColor: colors.onPhotoOverlay,
      borderRadius: radii.pill,
    },
    progressBar: { height: spacing.xs, backgroundColor: colors.onPhotoOverlay },
    coverLabel: {
      position: 'absolute',
      left: 6,
      bottom: 6,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xxs,
      borderRadius: radii.pill,
      backgroundColor: colors.photoOverlay,
    },
  });
