import { router } from "expo-router";
import type { ReactElement } from "react";

import { IconButton } from "./IconButton";

/** Pops the stack, or opens the phase's first screen when a deep link left nothing to pop. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/home");
}

export function BackButton({
  variant,
}: {
  variant?: "card" | "overlay" | "plain" | "onDark";
}): ReactElement {
  return <IconButton icon="arrow-left" label="Back" variant={variant} onPress={goBack} />;
}
