import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

const RISE = 14;
const DURATION_MS = 400;
const STAGGER_MS = 60;

interface EntranceProps extends PropsWithChildren {
  /** The block's position in the stagger. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and raises its children on mount. Reanimated skips it under reduced motion. */
export function Entrance({ index = 0, style, children }: EntranceProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    const timing = withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) });
    progress.set(withDelay(index * STAGGER_MS, timing));
  }, [index, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: RISE * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
