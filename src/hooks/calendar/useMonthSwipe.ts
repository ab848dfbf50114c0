import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface MonthSwipe {
  gesture: PanGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
}

const SWIPE_THRESHOLD = 60;
const FADE_DISTANCE = 240;
/** A release is projected this many seconds ahead, so that a short, fast flick counts. */
const PROJECTION_SECONDS = 0.1;

/** The days follow the finger and fade out, and the new month enters from the opposite side. */
export function useMonthSwipe(onShiftMonth: (monthCount: number) => void): MonthSwipe {
  const offset = useSharedValue(0);

  const gesture = Gesture.Pan()
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedOffset = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(projectedOffset) > SWIPE_THRESHOLD) {
        const monthCount = -Math.sign(projectedOffset);
        scheduleOnRN(onShiftMonth, monthCount);
        offset.set(monthCount * FADE_DISTANCE);
      }
      offset.set(withTiming(0));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(offset.get()), [0, FADE_DISTANCE], [1, 0], 'clamp'),
    transform: [{ translateX: offset.get() }],
  }));

  return { gesture, animatedStyle };
}
