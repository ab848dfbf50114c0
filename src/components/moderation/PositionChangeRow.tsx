import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceMap } from '@/components/map/PlaceMap';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/theme';
import { getDistanceMeters } from '@/utils/geo/position';
import { CHANGE_SIDES, type PositionChange } from '@/utils/moderation/planChange';

import { ValueChangeRow } from './ValueChangeRow';

export function PositionChangeRow(change: PositionChange): ReactElement {
  const { t } = useTranslation();
  const meters = Math.ceil(getDistanceMeters(change.before, change.after));

  return (
    <>
      <ValueChangeRow
        label={change.label}
        before={null}
        after={t('moderation.diff.movedBy', { meters })}
      />
      {CHANGE_SIDES.map((side) => (
        <View key={side} style={styles.side}>
          <Text variant="caption" color="textSecondary">
            {t(`moderation.diff.${side}`)}
          </Text>
          <PlaceMap
            position={change[side]}
            category={change[side].category}
            price={change[side]}
            style={styles.map}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  side: { gap: spacing.xs },
  map: { height: 120, borderRadius: radii.tile },
});
