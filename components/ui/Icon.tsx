import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import { colors, sizes } from "@/lib/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = sizes.icon, color = colors.text }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
