import { useState, type ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useAction } from "@/components/ui/use-action";
import { useServices } from "@/lib/services-context";

/** Asks first. "Keep riding" opens where this button is, so a double tap ends nothing. */
export function EndRideButton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { trip } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const end = useAction(() => trip.endTrip());

  return (
    <>
      <Button label="End ride" size="riding" style={style} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title="End this ride?"
        message="Crash detection stops when the ride ends."
        confirmLabel="Yes, end ride"
        cancelLabel="Keep riding"
        size="riding"
        isLoading={end.isPending}
        onConfirm={() => end.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
