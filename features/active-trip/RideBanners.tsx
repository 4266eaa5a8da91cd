import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/Touchable";
import { PROBLEM_TEXTS } from "@/features/protection/protection-texts";
import { useTripState } from "@/lib/services-context";
import { spacing } from "@/lib/theme";
import type { ActiveTrip } from "@/lib/trip/types";

import { BendBanner } from "./BendBanner";
import { FailedTextsBanner } from "./FailedTextsBanner";
import { GuidanceBanner } from "./GuidanceBanner";
import { MessageBanner } from "./MessageBanner";

/** Beyond this distance the rider is under way, and start-of-ride notices leave the map. */
const SETTING_OFF_DISTANCE_M = 200;

export function RideBanners({ activeTrip }: { activeTrip: ActiveTrip }): ReactElement {
  return (
    <View style={styles.banners}>
      {activeTrip.plan && <GuidanceBanner plan={activeTrip.plan} />}
      <MostUrgentNotice activeTrip={activeTrip} />
    </View>
  );
}

/** One at a time, so that most of the screen stays map. */
function MostUrgentNotice({ activeTrip }: { activeTrip: ActiveTrip }): ReactElement | null {
  const bendWarning = useTripState((state) => state.guidance.bendWarning);
  const problems = useTripState((state) => state.protection.problems);
  const [problem] = problems;
  const failedMessages = activeTrip.shareMessages.filter(({ status }) => status === "failed");

  if (bendWarning) return <BendBanner warning={bendWarning} />;
  if (problem && PROBLEM_TEXTS[problem].stopsDetection) {
    const { icon, label } = PROBLEM_TEXTS[problem];
    return <MessageBanner tone="redSolid" icon={icon} title="Not protected" detail={label} />;
  }
  // Unlike a lost signal, this does not recover by itself.
  if (problems.includes("session_expired")) return <SignedOutBanner />;
  if (activeTrip.distanceM > SETTING_OFF_DISTANCE_M) return null;
  if (activeTrip.shareUrl && failedMessages.length > 0) {
    return <FailedTextsBanner messages={failedMessages} />;
  }
  if (activeTrip.plan) return null;
  return <MessageBanner icon="motorbike" title="Free ride" detail="Lock your phone and go" />;
}

function SignedOutBanner(): ReactElement {
  const { icon, label } = PROBLEM_TEXTS.session_expired;
  return (
    <Touchable
      aria-label={`${label}. Sign in to restore rescue`}
      onPress={() => router.push("/welcome")}
    >
      <MessageBanner
        tone="redSolid"
        icon={icon}
        title={label}
        detail="No rescue until you sign in"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: spacing.sm, pointerEvents: "box-none" },
});
