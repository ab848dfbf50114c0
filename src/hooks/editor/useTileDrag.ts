import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playLightHaptic } from '@/services/haptics';

const LONG_PRESS_MS = 300;
const DRAGGED_SCALE = 1.08;

interface TileDrag {
  gesture: PanGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  /** Returns true from the start of a drag until the drop animation ends. */
  isDragging: () => boolean;
}

/** Drags a grid tile after a long press. `cellSize` is the tile's size plus the grid's gap. */
export function useTileDrag(
  cellSize: number,
  onDrop: (columnOffset: number, rowOffset: number) => void,
): TileDrag {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const scale = useSharedValue(1);

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      scale.set(withTiming(DRAGGED_SCALE));
      scheduleOnRN(playLightHaptic);
    })
    .onUpdate(({ translationX, translationY }) => {
      offsetX.set(translationX);
      offsetY.set(translationY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (isCompleted) {
        scheduleOnRN(
          onDrop,
          Math.round(translationX / cellSize),
          Math.round(translationY / cellSize),
        );
      }
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
      scale.set(withTiming(1));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    zIndex: scale.get() > 1 ? 1 : 0,
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture, animatedStyle, isDragging: () => scale.get() > 1 };
}
