import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii, type Theme, useStyles } from '@/theme';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_ON_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchTrackProps {
  isOn: boolean;
}

/** The drawing of a switch. The control that contains it provides the role and the state. */
export function SwitchTrack({ isOn }: SwitchTrackProps): ReactElement {
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_ON_OFFSET : 0, { duration: 160 }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      width: TRACK_WIDTH,
      padding: TRACK_PADDING,
      borderRadius: radii.pill,
      backgroundColor: colors.controlBorder,
    },
    onTrack: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.switchThumb,
    },
  });
