import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/lib/theme";

import { Button } from "./Button";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the confirmed action failed. */
  error?: string | null;
  size?: "regular" | "riding";
}

/** Built on `Sheet`, because a native modal or alert would cover the crash countdown. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  error,
  size,
}: ConfirmDialogProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} description={message} onClose={onCancel}>
      {!!error && <Notice tone="red" message={error} />}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "main"}
          size={size}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" size={size} onPress={onCancel} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
