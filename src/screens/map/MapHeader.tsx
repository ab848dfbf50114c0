import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { FiltersButton } from '@/components/filters/FiltersButton';
import { MapFilterChips } from '@/components/filters/MapFilterChips';
import { radii, sizes, spacing, type Theme, useStyles } from '@/theme';

import { AreaSelector } from './AreaSelector';
import { HeaderScrim } from './HeaderScrim';

/** The height of the two rows of controls, below the safe area. */
export const MAP_HEADER_HEIGHT = spacing.sm + 2 * sizes.touchTarget + spacing.xs;

interface MapHeaderProps {
  /** Without pins there is no cached content for the offline banner to describe. */
  hasPins: boolean;
  onAreaSelect: () => void;
}

export function MapHeader({ hasPins, onAreaSelect }: MapHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <HeaderScrim height={insets.top + MAP_HEADER_HEIGHT + spacing.xs} />
      <View style={styles.selectors}>
        <AreaSelector onAreaSelect={onAreaSelect} />
        <FiltersButton isFloating />
      </View>
      <MapFilterChips />
      {hasPins && <OfflineBanner style={styles.banner} />}
    </View>
  );
}

const createStyles = ({ shadows }: Theme) =>
  StyleSheet.create({
    header: { gap: spacing.xs, pointerEvents: 'box-none' },
    selectors: { flexDirection: 'row', gap: spacing.sm, marginHorizontal: spacing.screen },
    banner: { ...shadows.card, marginHorizontal: spacing.screen, borderRadius: radii.input },
  });
