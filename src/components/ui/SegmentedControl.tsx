import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type Theme, useStyles } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** A single choice. Segments are as wide as their labels need, and wrap rather than truncate. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
  ...ariaProps
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View {...ariaProps} role="radiogroup" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              if (!isSelected) onChange(option.value);
            }}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="control" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radii.input,
      backgroundColor: colors.surfaceMuted,
    },
    touchTarget: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: sizes.touchTarget,
      padding: TRACK_PADDING,
    },
    segment: {
      minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.input - TRACK_PADDING,
    },
    selectedSegment: { ...shadows.control, backgroundColor: colors.surfaceRaised },
  });
