import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";

import { colors, spacing } from "@/lib/theme";

import { Text } from "./Text";

const CELL = { count: 10, width: 6, height: 12, gap: 2, slant: 3 };
const METER_WIDTH = CELL.count * (CELL.width + CELL.gap) - CELL.gap + CELL.slant;
/** A wider meter would squeeze the title beside it. */
const MAX_FONT_SCALE = 1.2;

interface BendMeterProps {
  /** From 0 to 100. */
  score: number;
  isOnDark?: boolean;
}

/** The "Bends" label, the score and its cells. */
export function BendMeter({ score, isOnDark = false }: BendMeterProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`Bend score ${score} out of 100`} style={styles.meter}>
      <View style={styles.header}>
        <Text
          variant="kicker"
          color={isOnDark ? "textMutedOnDark" : "textMuted"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          Bends
        </Text>
        <Text
          variant="cardTitle"
          color={isOnDark ? "textOnDark" : "text"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {score}
        </Text>
      </View>
      <BendCells score={score} isOnDark={isOnDark} />
    </View>
  );
}

/** The cells alone, for a layout that shows the score itself. */
export function BendCells({ score, isOnDark = false }: BendMeterProps): ReactElement {
  const emptyColor = isOnDark ? colors.textMuted : colors.inactive;
  return (
    <Svg width={METER_WIDTH} height={CELL.height}>
      <G transform={`translate(${CELL.slant} 0) skewX(-14)`}>
        {Array.from({ length: CELL.count }, (_, index) => {
          const filledShare = Math.min(1, Math.max(0, (score / 100) * CELL.count - index));
          const cell = { x: index * (CELL.width + CELL.gap), height: CELL.height, rx: 1 };
          return (
            <G key={index}>
              <Rect {...cell} width={CELL.width} fill={emptyColor} />
              <Rect {...cell} width={CELL.width * filledShare} fill={colors.amberMeter} />
            </G>
          );
        })}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs, minWidth: METER_WIDTH },
  header: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
});
