import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { colors, radii, spacing } from "@/lib/theme";

/** A block of at least this height also shows two bars in place of its text. */
const MIN_HEIGHT_FOR_BARS = 64;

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
        <View key={index} style={[styles.block, { height }]}>
          {height >= MIN_HEIGHT_FOR_BARS && (
            <View style={styles.bars}>
              <View style={[styles.bar, styles.titleBar]} />
              <View style={styles.bar} />
            </View>
          )}
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  block: { justifyContent: "flex-end", borderRadius: radii.card, backgroundColor: colors.recessed },
  bars: { gap: spacing.sm, padding: spacing.lg },
  bar: { width: "35%", height: 10, borderRadius: radii.badge, backgroundColor: colors.inactive },
  titleBar: { width: "60%", height: 14 },
});
