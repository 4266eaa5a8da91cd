import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, type Tone, tones } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "neutral", size = 40 }: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radii.control },
});
