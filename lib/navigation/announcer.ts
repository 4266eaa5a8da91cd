import type { Step } from "@/lib/api/types";

import { getAdvanceText, getArrivalText, getSequenceText } from "./instructions";
import type { RiderState } from "./rider-state";
import type { Announcement, RouteProgress } from "./types";

/** A stage is due at the larger of its distance and of the distance covered in its time. */
interface Lead {
  minDistanceM: number;
  timeS: number;
}

/** Time to change lanes. */
const ADVANCE_LEAD: Lead = { minDistanceM: 250, timeS: 30 };
/** Time to hear the sentence and then brake. */
const TURN_LEAD: Lead = { minDistanceM: 60, timeS: 8 };
/** From here, an instruction no longer waits for other audio to end. */
const URGENT_LEAD: Lead = { minDistanceM: 30, timeS: 4 };
/** About the length of one spoken instruction. */
const SPEECH_DURATION_S = 4;
/** A rider remembers no more than three manoeuvres. */
const MAX_FOLLOWING_STEP_COUNT = 2;
/** Further along the route, as on a restored ride, the departure is not spoken. */
const MAX_DEPARTURE_OFFSET_M = 100;

type Stage = "depart" | "advance" | "turn" | "arrive";

function getLeadDistanceM({ minDistanceM, timeS }: Lead, speedMps: number): number {
  return Math.max(minDistanceM, timeS * speedMps);
}

/** Decides when to speak the steps of one route: once in advance, and once at the turn. */
export class Announcer {
  private readonly spokenIds = new Set<string>();
  private lastSpoken: { stage: Stage; timeMs: number } | null = null;

  /** `idPrefix` keeps the ids of successive routes apart. */
  constructor(
    private readonly steps: readonly Step[],
    private readonly idPrefix: string,
  ) {}

  update(progress: RouteProgress, rider: RiderState, isAudioBusy: boolean): Announcement | null {
    const { nextStepIndex, nextStepDistanceM, offsetM } = progress;
    if (progress.hasArrived) return this.announce(this.steps.length - 1, "arrive", rider);

    const isSpeaking = this.getSpokenStage(rider.timeMs) !== null;
    const isUrgent = nextStepDistanceM <= getLeadDistanceM(URGENT_LEAD, rider.speedMps);
    if ((isSpeaking || isAudioBusy) && !isUrgent) return null;

    const turnDistanceM = getLeadDistanceM(TURN_LEAD, rider.speedMps);
    const isArrivalNext = nextStepIndex === this.steps.length - 1;
    if (this.spokenIds.size === 0 && offsetM < MAX_DEPARTURE_OFFSET_M) {
      return this.announce(0, "depart", rider);
    }
    if (nextStepDistanceM <= turnDistanceM) {
      return isArrivalNext ? null : this.announce(nextStepIndex, "turn", rider);
    }

    const hasTimeForAdvance =
      nextStepDistanceM > turnDistanceM + SPEECH_DURATION_S * rider.speedMps;
    const isAdvanceDue = nextStepDistanceM <= getLeadDistanceM(ADVANCE_LEAD, rider.speedMps);
    // A rider who brakes for the turn falls back out of the turn stage's distance.
    const isTurnSpoken = this.spokenIds.has(this.getId(nextStepIndex, "turn"));
    return isAdvanceDue && hasTimeForAdvance && !isTurnSpoken
      ? this.announce(nextStepIndex, "advance", rider, nextStepDistanceM)
      : null;
  }

  /** The stage of the announcement that is still being spoken at `timeMs`. */
  getSpokenStage(timeMs: number): Stage | null {
    if (!this.lastSpoken) return null;
    const elapsedS = Math.abs(timeMs - this.lastSpoken.timeMs) / 1000;
    return elapsedS < SPEECH_DURATION_S ? this.lastSpoken.stage : null;
  }

  private announce(
    stepIndex: number,
    stage: Stage,
    rider: RiderState,
    distanceM = 0,
  ): Announcement | null {
    const id = this.getId(stepIndex, stage);
    const step = this.steps[stepIndex];
    if (!step || this.spokenIds.has(id)) return null;
    this.spokenIds.add(id);
    this.lastSpoken = { stage, timeMs: rider.timeMs };

    if (stage === "arrive") return { id, step, followingSteps: [], text: getArrivalText(step) };
    if (stage === "advance") {
      return { id, step, followingSteps: [], text: getAdvanceText(step, distanceM) };
    }
    const followingSteps = this.getFollowingSteps(stepIndex, rider.speedMps);
    return { id, step, followingSteps, text: getSequenceText(step, followingSteps) };
  }

  /** The steps that come too soon after `stepIndex` to be announced in time by themselves. */
  private getFollowingSteps(stepIndex: number, speedMps: number): Step[] {
    const maxOffsetM = this.steps[stepIndex]!.offset_m + getLeadDistanceM(TURN_LEAD, speedMps);
    return this.steps
      .slice(stepIndex + 1, stepIndex + 1 + MAX_FOLLOWING_STEP_COUNT)
      .filter(({ offset_m }) => offset_m <= maxOffsetM);
  }

  private getId(stepIndex: number, stage: Stage): string {
    return `${this.idPrefix}-step-${stepIndex}-${stage}`;
  }
}
