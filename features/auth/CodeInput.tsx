import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { colors, radii, sizes, spacing } from "@/lib/theme";

import { CODE_LENGTH, extractCode } from "./schemas";

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One text input, so that paste and autofill work, drawn over by a cell for each digit. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;
  return (
    <View>
      <TextInput
        aria-label="6-digit code"
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalid,
              index === activeIndex && styles.active,
            ]}
          >
            <Text variant="screenTitle">{code[index]}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { ...StyleSheet.absoluteFill, outlineStyle: "solid", outlineWidth: 0 },
  cells: {
    flexDirection: "row",
    gap: spacing.sm,
    backgroundColor: colors.page,
    pointerEvents: "none",
  },
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    height: sizes.ridingTarget,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radii.control,
    backgroundColor: colors.recessed,
  },
  invalid: { borderColor: colors.red },
  active: { borderColor: colors.blue, backgroundColor: colors.card },
});
