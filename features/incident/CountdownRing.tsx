import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";

import { Text } from "@/components/ui/Text";
import { colors, typography } from "@/lib/theme";
import type { PhoneIncident } from "@/lib/trip/types";
import { useNow } from "@/lib/use-now";

const FULL_SIZE = 262;
const FULL_STROKE_WIDTH = 18;
const REFRESH_INTERVAL_MS = 250;

/** The time left. It shrinks to the space that the texts and buttons leave. */
export function CountdownRing({ incident }: { incident: PhoneIncident }): ReactElement {
  const [size, setSize] = useState(FULL_SIZE);
  const remainingMs = Math.max(0, incident.deadlineMs - useNow(REFRESH_INTERVAL_MS));
  const remainingS = Math.ceil(remainingMs / 1000);
  const unit = remainingS === 1 ? "second" : "seconds";
  const scale = size / FULL_SIZE;
  const fontSize = typography.countdown.fontSize * scale;

  return (
    <View
      accessible
      role="timer"
      aria-label={`${remainingS} ${unit} left`}
      style={styles.area}
      onLayout={({ nativeEvent }) => setSize(Math.min(FULL_SIZE, nativeEvent.layout.height))}
    >
      <CircularProgress
        size={size}
        width={FULL_STROKE_WIDTH * scale}
        fill={(100 * remainingMs) / (incident.deadlineMs - incident.detectedAtMs)}
        rotation={0}
        lineCap="round"
        tintColor={colors.card}
        backgroundColor={`${colors.redDeep}B3`}
        style={styles.ring}
      >
        {() => (
          <>
            <Text
              variant="countdown"
              color="textOnDark"
              style={[styles.seconds, { fontSize, lineHeight: fontSize }]}
            >
              {remainingS}
            </Text>
            <Text variant="button" color="textOnDark" maxFontSizeMultiplier={1}>
              {unit}
            </Text>
          </>
        )}
      </CircularProgress>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: "center", justifyContent: "center", minHeight: 140 },
  ring: { position: "absolute" },
  seconds: { fontVariant: ["tabular-nums"] },
});
