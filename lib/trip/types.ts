import type { StoreApi } from "zustand/vanilla";

import type { PermissionKind, PermissionStatus, Unsubscribe } from "@/lib/adapters";
import type { CallAttempt, Contact, IncidentStatus, Route, RouteMode } from "@/lib/api/types";
import type { MeasuredPosition } from "@/lib/detection/types";
import type { LatLon } from "@/lib/geo/types";
import type { BendWarning, RouteProgress } from "@/lib/navigation/types";

/** Why the rider is not fully protected, from the most to the least serious. */
export type ProtectionProblem =
  | "location_denied"
  | "location_approximate"
  | "motion_unavailable"
  | "samples_stalled"
  | "samples_slow"
  | "no_gps"
  | "session_expired"
  | "outside_coverage"
  | "no_data_link";

export interface ProtectionStatus {
  /** No problem is known yet, but the permissions, a first fix or the sample rate are missing. */
  isChecking: boolean;
  /** Most serious first. Empty, and not checking, means protected. */
  problems: ProtectionProblem[];
}

export interface RiderPosition extends MeasuredPosition {
  headingDeg: number | null;
}

export interface Destination extends LatLon {
  name: string;
}

export interface TripPlan {
  mode: RouteMode;
  destination: Destination;
  route: Route;
  /** Set when the route follows a community ride, which a reroute rejoins. */
  communityRideId?: string;
}

export interface ShareMessageState {
  id: string;
  kind: "start" | "end";
  contact: Contact;
  status: "queued" | "sent" | "failed";
}

export interface ActiveTrip {
  id: string;
  startedAtMs: number;
  /** A reroute replaces `plan.route`. */
  plan: TripPlan | null;
  distanceM: number;
  shareUrl: string | null;
  shareMessages: ShareMessageState[];
  /** Silences instructions and bend warnings, never the crash alarm. */
  isMuted: boolean;
}

export interface Guidance {
  progress: RouteProgress | null;
  /** `offline` and `failed` keep the old route. */
  rerouteStatus: "idle" | "rerouting" | "offline" | "failed";
  /** Null while the rider's bend warnings are off. */
  bendWarning: BendWarning | null;
}

/** An emergency text. `pending` is retried. `unconfirmed` was handed to Android's composer. */
export interface ContactText {
  contact: Contact;
  status: "pending" | "unconfirmed" | "sent";
}

export interface PhoneIncident {
  id: string;
  tripId: string;
  status: IncidentStatus;
  peakG: number;
  position: MeasuredPosition;
  placeLabel: string | null;
  isCovered: boolean;
  detectedAtMs: number;
  /** When the countdown ends, or when the rider asked for help. */
  deadlineMs: number;
  /** Whether the server has acknowledged the incident. */
  isDelivered: boolean;
  calls: CallAttempt[];
  contactTexts: ContactText[];
  /** This phone cannot text by itself: someone must press Send in the composer. */
  needsComposer: boolean;
  /** The rider cancelled or rode away, but the server has not yet acknowledged it. */
  isCancelPending: boolean;
  /** The rider said that they are OK. After `rescue_sent` this changes no status. */
  hasRiderCancelled: boolean;
  isCancellationTextSent: boolean;
}

export interface TripSummary {
  tripId: string;
  startedAtMs: number;
  endedAtMs: number;
  distanceM: number;
  trail: LatLon[];
  plan: TripPlan | null;
  hasArrived: boolean;
  /** False when any protection problem lasted during the trip. */
  wasAlwaysProtected: boolean;
  shareUrl: string | null;
  shareMessages: ShareMessageState[];
}

export interface TripState {
  /** False until stored state has been read. */
  isRestored: boolean;
  isOnline: boolean;
  /** The outbox holds messages, which signing out would discard. */
  hasUnsentData: boolean;
  permissions: Record<PermissionKind, PermissionStatus> | null;
  protection: ProtectionStatus;
  position: RiderPosition | null;
  trip: ActiveTrip | null;
  guidance: Guidance;
  /** Set from detection until `dismissIncident`. */
  incident: PhoneIncident | null;
  /** Set from `endTrip` until `dismissSummary`. */
  summary: TripSummary | null;
}

/** Runs a ride outside React. A refused action rejects with an error for `getErrorMessage`. */
export interface TripController {
  store: StoreApi<TripState>;
  /** Keeps `position` current outside a ride, until the returned function is called. */
  watchPosition(): Unsubscribe;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;

  startTrip(plan: TripPlan | null): Promise<void>;
  /** The trail so far, without timestamps. */
  getTrail(): LatLon[];
  setMuted(isMuted: boolean): void;
  endTrip(): Promise<void>;
  dismissSummary(): void;

  /** Creates the share token if the trip has none, and texts the link. */
  shareTrip(contacts: Contact[]): Promise<void>;
  stopSharing(): Promise<void>;
  /** Texts the arrival message for the trip in `summary`. */
  sendArrivalMessage(contacts: Contact[]): Promise<void>;
  retryShareMessage(messageId: string): Promise<void>;

  /** "I'm OK" and "Cancel alert". */
  cancelIncident(): Promise<void>;
  /** "I need help now". */
  escalateIncident(): Promise<void>;
  /** Tells the contacts who received an emergency text that the rider is OK. */
  sendCancellationText(): Promise<void>;
  /** Closes the screen of a resolved incident. */
  dismissIncident(): void;
}
