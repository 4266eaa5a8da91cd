import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useAction } from "@/components/ui/use-action";
import { useServices } from "@/lib/services-context";
import type { ShareMessageState } from "@/lib/trip/types";

const MESSAGE_STATES = {
  queued: { detail: "Sending…", icon: "message-text-clock", tone: "neutral" },
  sent: { detail: "Text sent", icon: "message-check", tone: "green" },
  failed: { detail: "Text not sent", icon: "message-alert", tone: "amber" },
} as const;

interface ShareMessageListProps {
  messages: ShareMessageState[];
  buttonSize?: "compact" | "riding";
}

/** Each text with its status, and "Retry" on those that failed. */
export function ShareMessageList({
  messages,
  buttonSize = "compact",
}: ShareMessageListProps): ReactElement | null {
  const { trip } = useServices();
  const retry = useAction((messageId: string) => trip.retryShareMessage(messageId));
  if (messages.length === 0) return null;

  return (
    <Card surface="page" padding="rows">
      {messages.map(({ id, contact, status }) => {
        const { detail, icon, tone } = MESSAGE_STATES[status];
        return (
          <ListRow
            key={id}
            title={contact.name}
            detail={detail}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={
              status === "failed" && (
                <Button
                  label="Retry"
                  aria-label={`Retry the text to ${contact.name}`}
                  variant="tinted"
                  size={buttonSize}
                  isDisabled={retry.isPending}
                  onPress={() => retry.mutate(id)}
                />
              )
            }
          />
        );
      })}
    </Card>
  );
}
