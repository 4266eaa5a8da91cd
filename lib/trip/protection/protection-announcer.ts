import { runSafely } from "@/lib/run-safely";

import type { TripContext } from "../context";
import { hasUnresolvedIncident } from "../incident/incident-state";
import type { ProtectionProblem } from "../types";

interface ProblemNotice {
  /** How long the problem must last before the rider is told. */
  delayMs: number;
  title: string;
  body: string;
  /** Problems that stop detection play a bundled clip. The others are spoken. */
  stopsDetection: boolean;
}

const DETECTION_OFF = { delayMs: 5_000, title: "Crash detection is off", stopsDetection: true };

/** A lost data link is shown but not announced: it is routine in mountains, and texts cover it. */
const NOTICES: Partial<Record<ProtectionProblem, ProblemNotice>> = {
  location_denied: { ...DETECTION_OFF, body: 'Set location access back to "Always".' },
  location_approximate: { ...DETECTION_OFF, body: "Turn precise location back on." },
  motion_unavailable: { ...DETECTION_OFF, body: "Outrider can't use the motion sensor." },
  samples_stalled: {
    ...DETECTION_OFF,
    body: "The motion sensor has stopped. Open Outrider when it is safe.",
  },
  samples_slow: {
    ...DETECTION_OFF,
    title: "Crash detection is unreliable",
    body: "The motion sensor is too slow. Turn off battery saving when it is safe.",
  },
  // Detection continues through a tunnel, so only a long gap is announced.
  no_gps: {
    ...DETECTION_OFF,
    delayMs: 120_000,
    title: "No GPS signal",
    body: "Outrider may miss a crash, and knows only your last position.",
  },
  session_expired: {
    delayMs: 0,
    title: "You were signed out",
    body: "The rescue desk can't be alerted. End the ride and sign in again.",
    stopsDetection: false,
  },
  outside_coverage: {
    delayMs: 5_000,
    title: "Outside covered area",
    body: "After a crash your contacts are texted, but no rescue is promised.",
    stopsDetection: false,
  },
};

export interface ProtectionAnnouncer {
  update(problems: ProtectionProblem[]): void;
}

/** Tells a rider who cannot see the screen about each lasting problem, once. Mute has no effect. */
export function createProtectionAnnouncer(context: TripContext): ProtectionAnnouncer {
  const { audio, notifications } = context.adapters;
  const startTimesMs = new Map<ProtectionProblem, number>();
  const announcedProblems = new Set<ProtectionProblem>();
  let isLossAnnounced = false;

  function showNotice(title: string, body: string): void {
    void runSafely("Showing a notice", () => notifications.showNotice(title, body));
  }

  function announceProblem({ title, body, stopsDetection }: ProblemNotice): void {
    showNotice(title, body);
    if (!stopsDetection) {
      void runSafely("Speaking", () => audio.speak(`${title}. ${body}`));
    } else if (!isLossAnnounced) {
      isLossAnnounced = true;
      void runSafely("Playing a clip", () => audio.playClip("detection_lost"));
    }
  }

  function announceRecovery(): void {
    isLossAnnounced = false;
    showNotice("Crash detection is back on", "Outrider is watching your ride again.");
    void runSafely("Playing a clip", () => audio.playClip("detection_restored"));
  }

  return {
    update(problems) {
      if (hasUnresolvedIncident(context.store.getState())) return;
      const nowMs = context.clock.now();
      for (const problem of startTimesMs.keys()) {
        if (problems.includes(problem)) continue;
        startTimesMs.delete(problem);
        announcedProblems.delete(problem);
      }
      for (const problem of problems) {
        const startMs = startTimesMs.get(problem) ?? nowMs;
        startTimesMs.set(problem, startMs);
        const notice = NOTICES[problem];
        if (!notice || announcedProblems.has(problem) || nowMs - startMs < notice.delayMs) continue;
        announcedProblems.add(problem);
        announceProblem(notice);
      }
      const isDetecting = problems.every((problem) => !NOTICES[problem]?.stopsDetection);
      if (isLossAnnounced && isDetecting) announceRecovery();
    },
  };
}
