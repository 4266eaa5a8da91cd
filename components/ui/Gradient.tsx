import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import { gradients } from "@/lib/theme";

interface GradientProps extends ViewProps {
  name?: keyof typeof gradients;
}

/** A view with a 135° gradient background. */
export function Gradient({ name = "navy", ...props }: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
    />
  );
}
