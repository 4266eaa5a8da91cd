import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useRef } from "react";
import { Keyboard, StyleSheet, View, type ViewProps } from "react-native";

import { colors, radii, spacing } from "@/lib/theme";

import { useBackButton } from "./use-back-button";
import { useScreenPadding } from "./use-screen-padding";

interface SheetModalProps extends PropsWithChildren {
  /** A share of the height below the status bar. Without it, the sheet fits its content. */
  height?: `${number}%`;
  onClose: () => void;
}

/** The frame of `Sheet` and `ListSheet`. It is open while it is mounted. */
export function SheetModal({ height, onClose, children }: SheetModalProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const snapPoints = useMemo(() => height && [height], [height]);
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
      enableDynamicSizing={!height}
      snapPoints={snapPoints}
      topInset={padding.top}
      backdropComponent={Scrim}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {children}
    </BottomSheetModal>
  );
}

export function getDialogProps(title: string, onClose: () => void): ViewProps {
  return {
    role: "dialog",
    "aria-modal": true,
    "aria-label": title,
    onAccessibilityEscape: onClose,
  };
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
