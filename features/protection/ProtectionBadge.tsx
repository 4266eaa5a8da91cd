import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Touchable } from "@/components/ui/Touchable";
import { useTripState } from "@/lib/services-context";
import { shadows, sizes } from "@/lib/theme";

import { PROBLEM_TEXTS } from "./protection-texts";
import { ProtectionSheet } from "./ProtectionSheet";

const PROTECTED_BADGE = { label: "Protected", icon: "shield-check", tone: "greenSolid" } as const;
const CHECKING_BADGE = { label: "Finding you", icon: "crosshairs", tone: "white" } as const;

/** The coverage badge of the Ride tab. It opens the detail. */
export function ProtectionBadge(): ReactElement {
  const { isChecking, problems } = useTripState((state) => state.protection);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const problem = problems[0] && ({ ...PROBLEM_TEXTS[problems[0]], tone: "amberSolid" } as const);
  const { label, icon, tone } = problem ?? (isChecking ? CHECKING_BADGE : PROTECTED_BADGE);

  return (
    <>
      <Touchable
        aria-label={`Protection status: ${label}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        <Badge label={label} icon={icon} tone={tone} size="large" style={styles.badge} />
      </Touchable>
      <ProtectionSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: "flex-start", justifyContent: "center", minHeight: sizes.row },
  badge: { boxShadow: shadows.overlay },
});
