import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, colors, type TextVariant, typography } from "@/lib/theme";

/** System text scaling stops at this size, or at 2x. Larger variants do not scale. */
const MAX_SCALED_FONT_SIZE = 40;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = "body",
  color = "text",
  style,
  ...props
}: TextProps): ReactElement {
  const variantStyle = typography[variant];
  const maxScale = Math.min(2, Math.max(1, MAX_SCALED_FONT_SIZE / variantStyle.fontSize));
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[variantStyle, { color: colors[color] }, style]}
      {...props}
    />
  );
}
