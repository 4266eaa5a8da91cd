import { useState, type ReactElement } from "react";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsCompact } from "@/components/ui/use-is-compact";
import type { Step } from "@/lib/api/types";
import { formatDistance } from "@/lib/format";
import { getInstructionText } from "@/lib/navigation/instructions";
import { useTripState } from "@/lib/services-context";
import type { Guidance, TripPlan } from "@/lib/trip/types";

import { getDistanceAheadParts, getManeuverIcon, getManeuverLabel } from "./maneuvers";
import { MessageBanner, type BannerMessage } from "./MessageBanner";
import { BannerText, LargeQuantity, RidingBanner } from "./RidingBanner";
import { StepListSheet } from "./StepListSheet";

const REROUTE_MESSAGES: Record<Exclude<Guidance["rerouteStatus"], "idle">, BannerMessage> = {
  rerouting: { icon: "sync", title: "Rerouting", detail: "Finding a way from here" },
  offline: {
    icon: "cloud-off-outline",
    title: "Off route",
    detail: "No data to reroute. Head back to the blue line.",
  },
  failed: {
    icon: "map-marker-question",
    title: "Off route",
    detail: "No new route from here. Head back to the blue line.",
  },
};

const NO_FIX_MESSAGE: BannerMessage = {
  icon: "crosshairs",
  title: "Finding you",
  detail: "Directions start with GPS",
};

/** The next manoeuvre, which opens the step list, or the reason why there is none. */
export function GuidanceBanner({ plan }: { plan: TripPlan }): ReactElement {
  const { progress, rerouteStatus } = useTripState((state) => state.guidance);
  const [isListOpen, setIsListOpen] = useState(false);
  const step = progress && plan.route.steps[progress.nextStepIndex];
  const destinationName = plan.destination.name;

  if (progress?.hasArrived) {
    const message = { title: "You’ve arrived", detail: destinationName };
    return <MessageBanner {...message} icon="flag-checkered" tone="greenSolid" />;
  }
  if (rerouteStatus !== "idle") return <MessageBanner {...REROUTE_MESSAGES[rerouteStatus]} />;
  if (!step) return <MessageBanner {...NO_FIX_MESSAGE} />;

  return (
    <>
      <Touchable
        aria-label={`In ${formatDistance(progress.nextStepDistanceM)}: ${getInstructionText(step)}. Show all steps`}
        onPress={() => setIsListOpen(true)}
      >
        <ManeuverBanner
          step={step}
          distanceM={progress.nextStepDistanceM}
          destinationName={destinationName}
        />
      </Touchable>
      {isListOpen && (
        <StepListSheet plan={plan} progress={progress} onClose={() => setIsListOpen(false)} />
      )}
    </>
  );
}

interface ManeuverBannerProps {
  step: Step;
  distanceM: number;
  destinationName: string;
}

function ManeuverBanner({ step, distanceM, destinationName }: ManeuverBannerProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <RidingBanner icon={getManeuverIcon(step)} tone="navySolid">
      <BannerText>
        <LargeQuantity
          quantity={getDistanceAheadParts(distanceM)}
          variant={isCompact ? "display" : "turnDistance"}
          unitVariant={isCompact ? "ridingDetail" : "sheetTitle"}
          color="textOnDark"
        />
        <Text
          variant={isCompact ? "ridingStatus" : "ridingStreet"}
          color="textOnDark"
          numberOfLines={2}
        >
          {getManeuverLabel(step, destinationName)}
        </Text>
      </BannerText>
    </RidingBanner>
  );
}
