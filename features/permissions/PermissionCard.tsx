import { useIsMutating } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { PermissionKind } from "@/lib/adapters";
import { useAdapters, useTripState } from "@/lib/services-context";
import { spacing } from "@/lib/theme";

import { getPermissionMessage, PERMISSION_TEXTS, STATUS_BADGES } from "./permission-text";
import { PERMISSION_REQUEST_KEY, usePermissionRequest } from "./use-permission-request";

interface PermissionCardProps {
  kind: PermissionKind;
  /** False when the screen's main button makes the first request. */
  hasFirstRequest?: boolean;
}

export function PermissionCard({
  kind,
  hasFirstRequest = true,
}: PermissionCardProps): ReactElement {
  const { permissions } = useAdapters();
  const status = useTripState((state) => state.permissions?.[kind]);
  const request = usePermissionRequest();
  const requestCount = useIsMutating({
    mutationKey: PERMISSION_REQUEST_KEY,
    predicate: ({ state }) => state.variables === kind,
  });

  const { title, icon } = PERMISSION_TEXTS[kind];
  const badge = STATUS_BADGES[requestCount > 0 ? "asking" : (status ?? "checking")];
  const canRequest = status === "denied" || (status === "undetermined" && hasFirstRequest);
  const needsSettings =
    status === "blocked" || status === "foreground_only" || status === "approximate";
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={badge.tone === "neutral" ? "blue" : badge.tone} />
        <View accessible aria-live="polite" style={styles.titleLine}>
          <Text variant="cardTitle">{title}</Text>
          <Badge {...badge} />
        </View>
      </View>
      <Text color="textBody">{getPermissionMessage(kind, status)}</Text>
      {canRequest && (
        <Button
          label={`Allow ${title.toLowerCase()}`}
          variant="tinted"
          size="compact"
          isLoading={request.isPending}
          onPress={() => request.mutate(kind)}
        />
      )}
      {needsSettings && (
        <Button
          label="Open Settings"
          aria-label={`Open Settings for ${title.toLowerCase()}`}
          variant="tinted"
          size="compact"
          onPress={() => permissions.openSettings()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titleLine: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
});
