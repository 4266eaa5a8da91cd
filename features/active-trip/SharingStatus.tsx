import { useIsFocused } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useAction } from "@/components/ui/use-action";
import { useIsCompact } from "@/components/ui/use-is-compact";
import { ShareLinkForm } from "@/features/sharing/ShareLinkForm";
import { ShareMessageList } from "@/features/sharing/ShareMessageList";
import { useIsSharingEnabled } from "@/features/sharing/use-is-sharing-enabled";
import type { Contact } from "@/lib/api/types";
import { useServices } from "@/lib/services-context";
import { colors, sizes, spacing } from "@/lib/theme";
import type { ActiveTrip } from "@/lib/trip/types";

import { SheetCloseButton } from "./SheetCloseButton";

const SHARING_STATES = {
  off: { label: "Share", icon: "account-multiple-plus-outline", color: "textMuted" },
  on: { label: "Sharing", icon: "account-multiple", color: "blueText" },
  failed: { label: "Not sent", icon: "message-alert", color: "amberText" },
} as const;

function getSharingState({ shareUrl, shareMessages }: ActiveTrip): keyof typeof SHARING_STATES {
  if (!shareUrl) return "off";
  return shareMessages.some((message) => message.status === "failed") ? "failed" : "on";
}

interface SharingStatusProps {
  activeTrip: ActiveTrip;
  style: StyleProp<ViewStyle>;
}

/** Whether the ride is shared. It opens the sheet that shares, retries and stops sharing. */
export function SharingStatus({ activeTrip, style }: SharingStatusProps): ReactElement | null {
  const { trip } = useServices();
  const isFocused = useIsFocused();
  const isCompact = useIsCompact();
  const isSharingEnabled = useIsSharingEnabled();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const share = useAction((contacts: Contact[]) => trip.shareTrip(contacts));
  const stop = useAction(() => trip.stopSharing());

  const isShared = activeTrip.shareUrl !== null;
  const messages = isShared ? activeTrip.shareMessages : [];
  const { label, icon, color } = SHARING_STATES[getSharingState(activeTrip)];
  if (!isShared && !isSharingEnabled) return null;

  return (
    <>
      <Touchable
        aria-label={isShared ? `Sharing status: ${label}` : "Share this ride"}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.target, style]}
      >
        <Icon name={icon} size={isCompact ? 26 : sizes.icon} color={colors[color]} />
        {!isCompact && (
          <Text variant="ridingStatus" color={color}>
            {label}
          </Text>
        )}
      </Touchable>
      <Sheet
        isOpen={isSheetOpen && isFocused}
        onClose={closeSheet}
        kicker="Live sharing"
        action={<SheetCloseButton label="Back to ride" onPress={closeSheet} />}
        title={isShared ? "You’re sharing" : "Share this ride?"}
        description={
          isShared
            ? "Anyone with the link sees your position until you stop or end the ride."
            : "They follow you in a browser, no app needed."
        }
      >
        <ShareMessageList messages={messages} buttonSize="riding" />
        {isShared && (
          <Button
            label="Stop sharing"
            variant="tinted"
            size="riding"
            isLoading={stop.isPending}
            onPress={() => stop.mutate(undefined, { onSuccess: closeSheet })}
          />
        )}
        <ShareLinkForm
          plan={activeTrip.plan}
          excludedContactIds={messages.map((message) => message.contact.id)}
          isSending={share.isPending}
          size="riding"
          onSend={share.mutate}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: sizes.ridingTarget,
  },
});
