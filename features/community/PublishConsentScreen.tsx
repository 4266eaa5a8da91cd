import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FormError } from "@/components/ui/FormError";
import { IconLine } from "@/components/ui/IconLine";
import { Screen } from "@/components/ui/Screen";
import { useUpdateRider } from "@/features/profile/use-rider";
import type { CommunityRidePreview } from "@/lib/api/types";
import { spacing } from "@/lib/theme";

import { RidePreview } from "./RidePreview";

export function PublishConsentScreen({ preview }: { preview: CommunityRidePreview }): ReactElement {
  const update = useUpdateRider();
  return (
    <Screen
      hasBackButton
      title="Publish your rides?"
      footer={
        <>
          <FormError error={update.error} />
          <Button
            label="Allow publishing"
            isLoading={update.isPending}
            onPress={() => update.mutate({ consent_community: true })}
          />
        </>
      }
    >
      <Card style={styles.points}>
        <IconLine icon="earth" text="Other riders see your name and the rides you make public" />
        <IconLine icon="lock-outline" text="Never your times, speed or other trips" />
        <IconLine icon="eye-off-outline" text="Turn it off in Profile to hide them all" />
      </Card>
      <RidePreview preview={preview} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  points: { gap: spacing.md },
});
