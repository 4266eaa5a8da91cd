import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { colors, radii, spacing } from "@/lib/theme";

interface SkeletonProps {
  /** The accessible name, such as "Loading contacts". */
  label: string;
  /** One placeholder block for each height. */
  heights: number[];
}

export function Skeleton({ label, heights }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.blocks, animatedStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  block: { borderRadius: radii.card, backgroundColor: colors.recessed },
});
