import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useAction } from "@/components/ui/use-action";
import { useServices, useTripState } from "@/lib/services-context";
import { spacing } from "@/lib/theme";
import type { PhoneIncident } from "@/lib/trip/types";

import { getIncidentPhase } from "./incident-notice";

const EMERGENCY_NUMBER = "112";

const CANCEL_TEXTS = {
  alerting: {
    label: "Cancel alert",
    title: "Cancel the alert?",
    message: "No rescue will be sent. Cancel only if you’re sure you don’t need help.",
    confirmLabel: "Yes, I’m OK",
    cancelLabel: "Keep the alert",
  },
  rescue: {
    label: "I’m safe now",
    title: "Tell the desk you’re OK?",
    message: "Rescue has already been sent, and may still arrive.",
    confirmLabel: "Yes, I’m OK",
    cancelLabel: "I still need help",
  },
};

export function IncidentActions({ incident }: { incident: PhoneIncident }): ReactElement {
  const { adapters } = useServices();
  const emergencyCall = useAction(() => adapters.system.dial(EMERGENCY_NUMBER));
  const phase = getIncidentPhase(incident);
  const canCancel = phase !== "over" && !incident.hasRiderCancelled;

  return (
    <View style={styles.actions}>
      {/* Movement can be a passer-by driving an injured rider away. */}
      {(phase !== "over" || incident.status === "cancelled_movement") && (
        <Button
          label={`Call ${EMERGENCY_NUMBER}`}
          icon="phone"
          variant="danger"
          size="riding"
          onPress={() => emergencyCall.mutate()}
        />
      )}
      {canCancel ? <CancelButton {...CANCEL_TEXTS[phase]} /> : <CloseButtons incident={incident} />}
    </View>
  );
}

function CancelButton({ label, ...dialogTexts }: typeof CANCEL_TEXTS.alerting): ReactElement {
  const { trip } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useAction(() => trip.cancelIncident());

  return (
    <>
      <Button
        label={label}
        variant="secondaryOnDark"
        size="riding"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...dialogTexts}
        isOpen={isConfirming}
        size="riding"
        onConfirm={() => cancellation.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function CloseButtons({ incident }: { incident: PhoneIncident }): ReactElement {
  const { trip } = useServices();
  const isRiding = useTripState((state) => state.trip !== null);
  const cancellationText = useAction(() => trip.sendCancellationText());
  const offersText =
    incident.contactTexts.some(({ status }) => status !== "pending") &&
    !incident.isCancellationTextSent;

  return (
    <>
      {offersText && (
        <Button
          label="Text them I’m OK"
          icon="message-text"
          variant="secondary"
          size="riding"
          isLoading={cancellationText.isPending}
          onPress={() => cancellationText.mutate()}
        />
      )}
      <Button
        label={isRiding ? "Back to ride" : "Close"}
        variant={offersText ? "secondaryOnDark" : "secondary"}
        size="riding"
        onPress={() => trip.dismissIncident()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
