import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactElement, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/lib/theme";

import { Heading, type HeadingProps } from "./Heading";
import { useBackButton } from "./use-back-button";
import { useScreenPadding } from "./use-screen-padding";

interface SheetProps extends PropsWithChildren, Omit<HeadingProps, "variant"> {
  isOpen: boolean;
  /** Called when the rider dismisses the sheet: by a swipe, the scrim or the back button. */
  onClose: () => void;
}

/** A modal bottom sheet. It fits its content, and scrolls when that exceeds the screen. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, children, ...heading }: Omit<SheetProps, "isOpen">): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const padding = useScreenPadding();
  useBackButton(onClose);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // The library also calls `onDismiss` after the closing animation that follows an unmount.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={padding.top}
      backdropComponent={Scrim}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={heading.title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: padding.bottom }]}
        >
          <Heading variant="sheetTitle" {...heading} />
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Scrim({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Close"
      accessibilityHint="Closes the sheet"
      style={[style, styles.scrim]}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  scrim: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    pointerEvents: "none",
  },
  handleArea: { alignItems: "center", paddingTop: spacing.sm, paddingBottom: spacing.md },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.inactive },
});
