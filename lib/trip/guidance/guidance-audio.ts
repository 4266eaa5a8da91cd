import type { AudioClip } from "@/lib/adapters";
import type { Announcement, BendWarning } from "@/lib/navigation/types";
import { runSafely } from "@/lib/run-safely";

import type { TripContext } from "../context";
import { hasUnresolvedIncident } from "../incident/incident-state";

function getBendClip({ bend, bendCount, isHairpin }: BendWarning): AudioClip {
  if (bendCount > 1) return "bend_series";
  return isHairpin ? `hairpin_${bend.direction}` : `bend_${bend.direction}`;
}

function isSilenced({ store }: TripContext): boolean {
  const state = store.getState();
  return state.trip?.isMuted === true || hasUnresolvedIncident(state);
}

/** Both Profile toggles default to on, also before the profile has loaded. */
export function areBendAlertsOn(context: TripContext): boolean {
  return context.getRider()?.bend_alerts ?? true;
}

export function playBendWarning(context: TripContext, warning: BendWarning): void {
  const isAudioOn = areBendAlertsOn(context) && (context.getRider()?.audio_alerts ?? true);
  if (!isAudioOn || isSilenced(context)) return;
  void runSafely("Playing a clip", () => context.adapters.audio.playClip(getBendClip(warning)));
}

export function speakAnnouncement(context: TripContext, { text }: Announcement): void {
  if (!isSilenced(context)) void runSafely("Speaking", () => context.adapters.audio.speak(text));
}
