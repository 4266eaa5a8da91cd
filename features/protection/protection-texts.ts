import type { IconName } from "@/components/ui/Icon";
import type { ProtectionProblem } from "@/lib/trip/types";

export interface ProblemText {
  label: string;
  /** What the problem means for the rider, and what to do about it. */
  explanation: string;
  icon: IconName;
  /** Whether no crash can be detected, as opposed to a slower or less certain rescue. */
  stopsDetection: boolean;
}

export const PROBLEM_TEXTS: Record<ProtectionProblem, ProblemText> = {
  location_denied: {
    label: "Location needed",
    explanation: "Without your location at all times, we can’t detect a crash or send rescue.",
    icon: "map-marker-off",
    stopsDetection: true,
  },
  location_approximate: {
    label: "Precise location off",
    explanation: "An approximate position can be kilometres out, too far for rescue to find you.",
    icon: "map-marker-question",
    stopsDetection: true,
  },
  motion_unavailable: {
    label: "Detection unavailable",
    explanation: "Outrider can’t read the motion sensor, so it can’t detect a crash.",
    icon: "shield-off",
    stopsDetection: true,
  },
  samples_stalled: {
    label: "Detection stopped",
    explanation: "The motion sensor has gone silent. Stop safely and turn off battery saving.",
    icon: "shield-off",
    stopsDetection: true,
  },
  samples_slow: {
    label: "Detection limited",
    explanation: "The motion sensor is too slow to catch every impact. Turn off battery saving.",
    icon: "shield-alert",
    stopsDetection: false,
  },
  no_gps: {
    label: "No GPS",
    explanation: "An alert would use your last known position. GPS returns under open sky.",
    icon: "crosshairs-off",
    stopsDetection: false,
  },
  session_expired: {
    label: "Signed out",
    explanation: "We can text your contacts, but can’t alert the response desk until you sign in.",
    icon: "account-alert",
    stopsDetection: false,
  },
  outside_coverage: {
    label: "Outside covered area",
    explanation: "We still detect a crash and text your contacts, but can’t promise rescue here.",
    icon: "earth-off",
    stopsDetection: false,
  },
  no_data_link: {
    label: "No data link",
    explanation:
      "Detection is still on. If an alert can’t get through, your phone texts your contacts.",
    icon: "cloud-off-outline",
    stopsDetection: false,
  },
};
