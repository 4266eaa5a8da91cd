import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { formatDistance } from "@/lib/format";
import { getInstructionText } from "@/lib/navigation/instructions";
import type { RouteProgress } from "@/lib/navigation/types";
import { sizes, spacing } from "@/lib/theme";
import type { TripPlan } from "@/lib/trip/types";

import { getManeuverIcon } from "./maneuvers";
import { SheetCloseButton } from "./SheetCloseButton";

interface StepListSheetProps {
  isOpen: boolean;
  plan: TripPlan;
  progress: RouteProgress;
  onClose: () => void;
}

export function StepListSheet({ isOpen, onClose, ...props }: StepListSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      kicker="Directions"
      title={props.plan.destination.name}
      action={<SheetCloseButton label="Close directions" onPress={onClose} />}
    >
      <StepList {...props} />
    </Sheet>
  );
}

/** The steps ahead, each with its distance from the rider. */
function StepList({ plan, progress }: Pick<StepListSheetProps, "plan" | "progress">): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {plan.route.steps.slice(progress.nextStepIndex).map((step, index) => (
        <View key={progress.nextStepIndex + index} accessible role="listitem" style={styles.row}>
          <IconTile
            icon={getManeuverIcon(step)}
            tone={index === 0 ? "navySolid" : "neutral"}
            size={sizes.control}
          />
          <View style={styles.labels}>
            <Text variant="value">{formatDistance(step.offset_m - progress.offsetM)}</Text>
            <Text color="textBody">{getInstructionText(step)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  labels: { flex: 1 },
});
