import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { ATTRIBUTION_HEIGHT } from '@/services/mapView';
import { radii, sizes, spacing, type Theme, useStyles } from '@/theme';
import type { Position } from '@/utils/geo/position';

import { LocateButton } from './LocateButton';

/** The height that the controls cover without a card. */
export const MAP_CONTROLS_HEIGHT = ATTRIBUTION_HEIGHT + sizes.touchTarget;

interface MapControlsProps {
  listButton: ReactNode;
  /** The selected plan's preview, or a message. */
  card: ReactNode;
  bottomInset: number;
  onLocate: (position: Position | null) => void;
}

/** What floats over the bottom of a map, clear of its attribution. */
export function MapControls({
  listButton,
  card,
  bottomInset,
  onLocate,
}: MapControlsProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.controls, { marginBottom: bottomInset + ATTRIBUTION_HEIGHT }]}>
      <View style={styles.buttons}>
        <View style={styles.listButton}>{listButton}</View>
        <LocateButton onLocate={onLocate} />
      </View>
      {card && (
        <Animated.View aria-live="polite" entering={FadeInDown.duration(180)} style={styles.card}>
          {card}
        </Animated.View>
      )}
    </View>
  );
}

const createStyles = ({ shadows }: Theme) =>
  StyleSheet.create({
    controls: {
      flexShrink: 1,
      gap: spacing.sm,
      marginTop: 'auto',
      marginHorizontal: spacing.screen,
      pointerEvents: 'box-none',
    },
    buttons: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    listButton: { flexShrink: 1 },
    card: { ...shadows.floating, flexShrink: 1, borderRadius: radii.card },
  });
