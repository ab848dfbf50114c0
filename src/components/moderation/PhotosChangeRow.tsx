import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlanPhoto } from '@/components/plan/PlanPhoto';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { PhotoDto, PlanCategory } from '@/store/api/api.generated';
import { radii, spacing } from '@/theme';
import { CHANGE_SIDES, type ChangeSide, type PhotosChange } from '@/utils/moderation/planChange';

const COLUMN_COUNT = 3;
const TILE_GAP = spacing.xs;
/** The screen's margins and the card's padding. */
const HORIZONTAL_INSET = 2 * (spacing.screen + spacing.lg);

/** The badge of a photo that the other side lacks. */
const SIDE_BADGES = {
  before: { otherSide: 'after', labelKey: 'moderation.diff.removedPhoto', tone: 'critical' },
  after: { otherSide: 'before', labelKey: 'moderation.diff.addedPhoto', tone: 'positive' },
} as const;

interface PhotosChangeRowProps extends PhotosChange {
  category: PlanCategory;
}

/** Both sets of photos in their order, so that a new cover shows too. */
export function PhotosChangeRow({ category, ...change }: PhotosChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const gridWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const tileSize = Math.floor((gridWidth - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT);

  function renderTile(side: ChangeSide, photo: PhotoDto, index: number): ReactElement {
    const { otherSide, labelKey, tone } = SIDE_BADGES[side];
    const isOnBothSides = change[otherSide].some(({ photoKey }) => photoKey === photo.photoKey);
    const positionLabel = t('plan.detail.photoPosition', {
      position: index + 1,
      total: change[side].length,
    });

    return (
      <View
        key={photo.photoKey}
        accessible
        role="img"
        aria-label={isOnBothSides ? positionLabel : `${positionLabel}, ${t(labelKey)}`}
      >
        <PlanPhoto
          photo={photo}
          category={category}
          width={tileSize}
          height={tileSize}
          style={styles.photo}
        />
        {!isOnBothSides && <Badge label={t(labelKey)} tone={tone} style={styles.badge} />}
      </View>
    );
  }

  return (
    <>
      <Text variant="label" color="textSecondary">
        {change.label}
      </Text>
      {CHANGE_SIDES.filter((side) => change[side].length > 0).map((side) => (
        <View key={side} style={styles.grid}>
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {t(`moderation.diff.${side}`)}
          </Text>
          {change[side].map((photo, index) => renderTile(side, photo, index))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  caption: { width: '100%' },
  photo: { borderRadius: radii.tile },
  badge: { position: 'absolute', top: spacing.xs, left: spacing.xs },
});
