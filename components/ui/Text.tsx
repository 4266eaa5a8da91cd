import { createContext, type ReactElement, use } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, colors, type TextVariant, typography } from "@/lib/theme";

/** System text scaling stops at this size. Larger variants do not scale. */
const MAX_SCALED_FONT_SIZE = 40;
/** Tracked capitals are wide: beyond this scale, single words no longer fit a small phone. */
const MAX_CAPITALS_SCALE = 1.4;

/** Lowers the 2x limit for a screen whose text is already large and which cannot scroll. */
export const MaxFontScaleContext = createContext(2);

interface TextProps extends NativeTextProps {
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
  const variantScale =
    "textTransform" in variantStyle
      ? MAX_CAPITALS_SCALE
      : Math.max(1, MAX_SCALED_FONT_SIZE / variantStyle.fontSize);
  const maxScale = Math.min(use(MaxFontScaleContext), variantScale);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[variantStyle, { color: colors[color] }, style]}
      {...props}
    />
  );
}
