import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import type { HapticKind } from "@/lib/adapters";
import { useAdapters } from "@/lib/services-context";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, pressed feedback and a haptic. */
export function Touchable({
  onPress,
  haptic = "tap",
  role = "button",
  style,
  ...props
}: TouchableProps): ReactElement {
  const { vibration } = useAdapters();

  function handlePress(): void {
    vibration.playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
