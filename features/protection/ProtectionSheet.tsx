import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useTripState } from "@/lib/services-context";
import { spacing } from "@/lib/theme";
import type { ProtectionStatus } from "@/lib/trip/types";

import { PermissionButton } from "./PermissionButton";
import { PROBLEM_TEXTS } from "./protection-texts";

const RESCUE_STEPS = [
  {
    icon: "shield-check",
    label: "We watch for a crash",
    explanation: "During a ride, above 15 km/h, even with the screen locked.",
  },
  {
    icon: "timer-outline",
    label: "You get 60 seconds",
    explanation: "Tap “I’m OK” or ride on, and nothing happens.",
  },
  {
    icon: "ambulance",
    label: "We call, then send rescue",
    explanation: "After 3 missed calls, rescue goes to your position.",
  },
] as const;

function getTitle({ isChecking, problems }: ProtectionStatus): string {
  if (problems.some((problem) => PROBLEM_TEXTS[problem].stopsDetection)) {
    return "You’re not protected";
  }
  if (problems.length > 0) return "Protection is limited";
  return isChecking ? "Checking your protection" : "You’re covered here";
}

interface ProtectionSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Lists every protection problem, or explains the rescue when there is none. */
export function ProtectionSheet({ isOpen, onClose }: ProtectionSheetProps): ReactElement {
  const protection = useTripState((state) => state.protection);
  const isRiding = useTripState((state) => state.trip !== null);
  const buttonSize = isRiding ? "riding" : "regular";
  const hasProblems = protection.problems.length > 0;
  const rows = hasProblems ? protection.problems.map((id) => PROBLEM_TEXTS[id]) : RESCUE_STEPS;

  function openSignIn(): void {
    onClose();
    router.push("/welcome");
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} kicker="Crash protection" title={getTitle(protection)}>
      <Card surface="page" padding="rows">
        {rows.map(({ icon, label, explanation }) => (
          <ListRow
            key={label}
            title={label}
            detail={explanation}
            leading={<IconTile icon={icon} tone={hasProblems ? "amber" : "green"} />}
          />
        ))}
      </Card>
      <View style={styles.actions}>
        {protection.problems.includes("session_expired") && (
          <Button label="Sign in again" size={buttonSize} onPress={openSignIn} />
        )}
        <PermissionButton kind="location" />
        <PermissionButton kind="motion" />
        <Button label="Done" variant="secondary" size={buttonSize} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
