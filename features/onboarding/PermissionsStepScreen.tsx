import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Entrance } from "@/components/ui/Entrance";
import { IconLine } from "@/components/ui/IconLine";
import { Screen } from "@/components/ui/Screen";
import { SignOutButton } from "@/features/auth/SignOutButton";
import { RIDE_PERMISSIONS } from "@/features/permissions/permission-text";
import { PermissionCard } from "@/features/permissions/PermissionCard";
import { usePermissionRequest } from "@/features/permissions/use-permission-request";
import { useTripState } from "@/lib/services-context";
import { spacing } from "@/lib/theme";

import { StepProgress } from "./StepProgress";

export function PermissionsStepScreen(): ReactElement {
  const permissions = useTripState((state) => state.permissions);
  const request = usePermissionRequest();
  const nextKind = RIDE_PERMISSIONS.find((kind) => permissions?.[kind] === "undetermined");
  return (
    <Screen
      topBar={<StepProgress step={1} />}
      title="Let your phone watch over you"
      description="Crash protection needs three permissions."
      footer={
        nextKind && !request.isError ? (
          <Button
            label={`Allow ${nextKind}`}
            isLoading={request.isPending}
            onPress={() => request.mutate(nextKind)}
          />
        ) : (
          <Button
            label="Continue"
            isLoading={permissions === null}
            onPress={() => router.navigate("/onboarding/profile")}
          />
        )
      }
    >
      <Entrance style={styles.cards}>
        {RIDE_PERMISSIONS.map((kind) => (
          <PermissionCard key={kind} kind={kind} hasFirstRequest={request.isError} />
        ))}
      </Entrance>
      <IconLine
        variant="footnote"
        icon="lock-outline"
        text="Your position is recorded only during a ride. Your speed never is."
      />
      <SignOutButton variant="plain" size="compact" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
});
