import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { colors, sizes } from "@/lib/theme";

/** Closes a long sheet with one gloved tap, without scrolling to its end. */
export function SheetCloseButton(props: { label: string; onPress: () => void }): ReactElement {
  return <IconButton {...props} icon="close" size={sizes.ridingTarget} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { backgroundColor: colors.recessed },
});
