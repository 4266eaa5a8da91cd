import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/lib/theme";

import { Heading, type HeadingProps } from "./Heading";
import { getDialogProps, SheetModal } from "./SheetModal";
import { useScreenPadding } from "./use-screen-padding";

export interface SheetProps extends PropsWithChildren, Omit<HeadingProps, "variant"> {
  isOpen: boolean;
  /** Called when the rider dismisses the sheet: by a swipe, the scrim or the back button. */
  onClose: () => void;
}

/** A modal bottom sheet. It fits its content, and scrolls when that exceeds the screen. */
export function Sheet({ isOpen, onClose, children, ...heading }: SheetProps): ReactElement | null {
  const padding = useScreenPadding();
  if (!isOpen) return null;
  return (
    <SheetModal onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          {...getDialogProps(heading.title, onClose)}
          style={[styles.content, { paddingBottom: padding.bottom }]}
        >
          <Heading variant="sheetTitle" {...heading} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
