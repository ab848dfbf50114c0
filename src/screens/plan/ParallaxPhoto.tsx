import type { ReactElement, ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

interface ParallaxPhotoProps {
  height: number;
  scrollOffset: SharedValue<number>;
  children: ReactNode;
}

/** Scrolls at half speed, and stretches to fill the gap when the page is pulled down. */
export function ParallaxPhoto({
  height,
  scrollOffset,
  children,
}: ParallaxPhotoProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => {
    const offset = isMotionReduced ? 0 : Math.min(scrollOffset.get(), height);
    return { transform: [{ translateY: offset / 2 }, { scale: 1 - Math.min(offset, 0) / height }] };
  });

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
