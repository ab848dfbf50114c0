import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

import { PlanPhoto } from '@/components/plan/PlanPhoto';
import { Text } from '@/components/ui/Text';
import type { PhotoDto, PlanCategory } from '@/store/api/api.generated';
import { radii, spacing, useStyles, type Theme } from '@/theme';

interface PhotoCarouselProps {
  photos: PhotoDto[];
  category: PlanCategory;
  width: number;
  height: number;
}

// Leaves vertical drags to the page, and drags from the left edge to the swipe-back gesture.
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]).hitSlop({ left: -spacing.xl });
}

export function PhotoCarousel({ photos, category, ...size }: PhotoCarouselProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [photoIndex, setPhotoIndex] = useState(0);

  if (photos.length === 0) {
    return <PlanPhoto photo={null} category={category} {...size} />;
  }

  const total = photos.length;
  const position = Math.min(photoIndex + 1, total);
  return (
    <View style={size}>
      <Carousel
        testID="photo-carousel"
        data={photos}
        keyExtractor={(photo) => photo.photoKey}
        loop={false}
        scrollEnabled={total > 1}
        overscrollEnabled={false}
        renderWindowSize={3}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setPhotoIndex}
        renderItem={({ item }) => <PlanPhoto photo={item} category={category} {...size} />}
        style={size}
      />
      {total > 1 && (
        <View style={styles.counter}>
          <Text
            variant="caption"
            weight="bold"
            color="onPhotoOverlay"
            aria-label={t('plan.detail.photoPosition', { position, total })}
          >
            {position} / {total}
          </Text>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    counter: {
      position: 'absolute',
      right: spacing.screen,
      bottom: radii.sheet + spacing.md,
      paddingHorizontal: 10,
      paddingVertical: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.photoOverlay,
      pointerEvents: 'none',
    },
  });
