import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { colors, radii, sizes, spacing, typography } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A control inside the box, before the input. */
  leading?: ReactNode;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** Renders another input component, such as a masked one, with the field's props. */
  renderInput?: (props: TextInputProps & { ref?: Ref<TextInput> }) => ReactElement;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  error,
  hint,
  icon,
  leading,
  characterLimit,
  renderInput = (props) => <TextInput {...props} />,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: FieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = [...(inputProps.value ?? "")].length;
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="kicker" color="textMuted" style={styles.label}>
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text variant="tab" color={characterCount > characterLimit ? "redDark" : "textMuted"}>
            {`${characterCount} / ${characterLimit}`}
          </Text>
        )}
      </View>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {leading}
        {icon && <Icon name={icon} color={colors.textMuted} />}
        {renderInput({
          "aria-label": label,
          placeholderTextColor: colors.textMuted,
          selectionColor: colors.blue,
          maxFontSizeMultiplier: 2,
          onFocus: (event) => {
            setIsFocused(true);
            onFocus?.(event);
          },
          onBlur: (event) => {
            setIsFocused(false);
            onBlur?.(event);
          },
          style: [styles.input, inputProps.multiline && styles.multiline, style],
          ...inputProps,
        })}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

/** The line below a form control: its error, or else its hint. */
export function FieldMessage({
  error,
  hint,
}: Pick<FieldProps, "error" | "hint">): ReactElement | null {
  if (error) {
    return (
      <Text role="alert" variant="captionStrong" color="redDark">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="textMuted">
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  header: { flexDirection: "row", gap: spacing.sm },
  label: { flex: 1 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radii.control,
    backgroundColor: colors.recessed,
  },
  focused: { borderColor: colors.blue, backgroundColor: colors.card },
  invalid: { borderColor: colors.red },
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    padding: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { ...typography.body, minHeight: 108, paddingVertical: 14, textAlignVertical: "top" },
});
