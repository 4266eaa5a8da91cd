import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getInitials } from "@/lib/format";
import { colors } from "@/lib/theme";

import { Gradient } from "./Gradient";
import { Text } from "./Text";

interface AvatarProps {
  name: string;
  size?: number;
  isMuted?: boolean;
}

export function Avatar({ name, size = 44, isMuted = false }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2 }]}
    >
      {!isMuted && <Gradient style={StyleSheet.absoluteFill} />}
      <Text
        variant={size < 40 ? "tab" : "bodyStrong"}
        color={isMuted ? "textBody" : "textOnDark"}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.recessed,
  },
});
