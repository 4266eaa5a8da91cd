import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { ListSheet } from "@/components/ui/ListSheet";
import { Text } from "@/components/ui/Text";
import { formatDistance } from "@/lib/format";
import { getInstructionText } from "@/lib/navigation/instructions";
import type { RouteProgress } from "@/lib/navigation/types";
import { sizes, spacing } from "@/lib/theme";
import type { TripPlan } from "@/lib/trip/types";

import { getManeuverIcon } from "./maneuvers";
import { SheetCloseButton } from "./SheetCloseButton";

interface StepListSheetProps {
  plan: TripPlan;
  progress: RouteProgress;
  onClose: () => void;
}

/** The steps ahead, each with its distance from the rider. */
export function StepListSheet({ plan, progress, onClose }: StepListSheetProps): ReactElement {
  return (
    <ListSheet
      kicker="Directions"
      title={plan.destination.name}
      action={<SheetCloseButton label="Close directions" onPress={onClose} />}
      onClose={onClose}
      listRole="list"
      items={[...plan.route.steps.entries()].slice(progress.nextStepIndex)}
      getKey={([stepIndex]) => String(stepIndex)}
      renderRow={([stepIndex, step]) => (
        <View accessible role="listitem" style={styles.row}>
          <IconTile
            icon={getManeuverIcon(step)}
            tone={stepIndex === progress.nextStepIndex ? "navySolid" : "neutral"}
            size={sizes.control}
          />
          <View style={styles.labels}>
            <Text variant="value">{formatDistance(step.offset_m - progress.offsetM)}</Text>
            <Text color="textBody">{getInstructionText(step)}</Text>
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
});
