import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CATEGORY_ICONS } from '@/constants/categories';
import { useLabelOptions } from '@/hooks/map/useLabelOptions';
import { radii, type Theme, useStyles, useTheme } from '@/theme';
import { formatClusterLabel } from '@/utils/clustering/markerLabels';
import { CLUSTER_METRICS, getCountRows, measureMarker } from '@/utils/clustering/markerSize';
import type { PinGroup } from '@/utils/clustering/pinGroup';
import { formatPriceLabel } from '@/utils/price/formatPriceLabel';

import { getMarkerShadow } from './markerShadow';
import { MarkerText } from './MarkerText';

interface ClusterMarkerProps {
  cluster: PinGroup;
  /** Whether the cluster holds the selected plan. */
  isSelected: boolean;
  onPress: (cluster: PinGroup) => void;
}

/** The number of plans in each category, above their price span. */
export const ClusterMarker = memo(function ClusterMarker({
  cluster,
  isSelected,
  onPress,
}: ClusterMarkerProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors, categoryColors } = useTheme();
  const labelOptions = useLabelOptions();
  const { language, fontScale } = labelOptions;

  return (
    <Touchable
      testID="map-marker"
      aria-label={formatClusterLabel(cluster, language)}
      aria-selected={isSelected}
      onPress={() => onPress(cluster)}
      style={[styles.cluster, measureMarker(cluster, labelOptions), isSelected && styles.selected]}
    >
      {getCountRows(cluster).map((row) => (
        <View key={row[0].category} style={styles.row}>
          {row.map(({ category, count }) => (
            <View key={category} style={styles.count}>
              <Icon
                name={CATEGORY_ICONS[category]}
                size={CLUSTER_METRICS.iconSize}
                tintColor={isSelected ? colors.onInverse : categoryColors[category]}
              />
              <MarkerText
                fontSize={CLUSTER_METRICS.countFontSize * fontScale}
                weight="bold"
                color={isSelected ? 'onInverse' : 'text'}
              >
                {String(count)}
              </MarkerText>
            </View>
          ))}
        </View>
      ))}
      <MarkerText
        fontSize={CLUSTER_METRICS.priceFontSize * fontScale}
        weight="semiBold"
        color={isSelected ? 'onInverse' : 'textSecondary'}
      >
        {formatPriceLabel(cluster, language)}
      </MarkerText>
    </Touchable>
  );
});

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    cluster: {
      ...getMarkerShadow(theme),
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.button,
      backgroundColor: theme.colors.surface,
    },
    selected: { backgroundColor: theme.colors.inverse },
    row: { flexDirection: 'row', gap: CLUSTER_METRICS.columnGap },
    count: { flexDirection: 'row', alignItems: 'center', gap: CLUSTER_METRICS.iconGap },
  });
