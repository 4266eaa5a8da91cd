/** Every threshold of crash detection and movement reports, with its physical reason. */
import { KMH_PER_MPS } from "@/lib/math";

// Speed

/** Faster than a rider can run or push a motorcycle. */
export const RIDING_SPEED_MPS = 15 / KMH_PER_MPS;
/** Walking pace: a receiver's speed can show this much just after a stop. */
export const STOPPED_SPEED_MPS = 1.5;
/** The noise of a Doppler speed at rest under open sky. */
export const STATIONARY_SPEED_MPS = 0.25;
/** A fix with a larger error comes from reflected signals or from the phone network. */
export const MAX_ACCURATE_ERROR_M = 20;
/** The slowest riding covers the error of an accurate fix in this time. */
export const SPEED_BASELINE_MS = 5_000;
/** Over a longer time, the straight distance between two fixes says little about speed. */
export const MAX_SPEED_BASELINE_MS = 15_000;
/** The longest road tunnel of the covered area (Gotthard, 17 km) at 50 km/h. */
export const MAX_SPEED_HOLD_MS = 20 * 60_000;
/** The receiver's nominal interval, and so the uncertainty of an event's time among the fixes. */
export const FIX_INTERVAL_MS = 1_000;
/** The fewest values whose median ignores one outlier. */
export const MIN_MEDIAN_COUNT = 3;

// Impact

/** Tyres transmit little more than 1 g, so a larger peak is a blow. */
export const IMPACT_G = 4;
/** The time for a motorcycle to slide to rest from road speed. */
export const MAX_STILLNESS_DELAY_MS = 10_000;

// Vibrating mount

/** Long enough to include some riding before a red light. */
export const MOUNT_HISTORY_MS = 90_000;
/** One pothole can peak in two seconds, once for each wheel. A third second is a recurrence. */
export const MOUNT_PEAK_COUNT = 3;
/** At this RMS, a peak of IMPACT_G is an ordinary three-sigma excursion from gravity. */
export const MOUNT_VIBRATION_G = 1;
/** A collision stops a motorcycle within 2 s, and the next fix comes up to 1 s later. */
export const MAX_ABRUPT_STOP_DELAY_MS = 3_000;
/** 0.4 g: riders stay below this when they brake for a red light. */
export const ORDINARY_BRAKING_MPS2 = 4;
/** 0.7 g: an emergency stop, near the limit of the tyres' grip. */
export const EMERGENCY_BRAKING_MPS2 = 7;

// Tip-over

/** Averages out bends, braking and bumps, and leaves the direction of gravity when upright. */
export const UPRIGHT_REFERENCE_MS = 20_000;
/** No riding position gives this. A fallen motorcycle lies near 90°, or less on its panniers. */
export const TIP_OVER_DEG = 60;
/** Only braking at 1 g turns the measured gravity this far. Hard manoeuvres reach about 35°. */
export const TILTED_DEG = 45;
/** Vibration can turn the mean of one second. A fall stays tilted through its slide. */
export const TIP_OVER_PERSISTENCE_MS = 5_000;
/** Across a longer gap in the samples, nothing says when or at what speed the phone turned. */
export const MAX_TIP_OVER_GAP_MS = 3_000;
/** Hitting the ground exceeds this. Hard manoeuvres and putting a foot down stay below 2 g. */
export const GROUND_CONTACT_G = 2.5;
/** Less than engine braking. A rider who loses speed more slowly is not about to stop. */
export const COASTING_MPS2 = 1;
/** RMS of a motorcycle that bounces and scrapes after a fall. A leg that has been put down is still. */
export const SCRAPING_G = 0.2;
/** A slide from 250 km/h at 0.4 g is over by then, so later speed means that the ride went on. */
export const MAX_SLIDE_MS = 20_000;
/** An injured rider may get up and collapse again. */
export const MAX_TILTED_REST_DELAY_MS = 120_000;

// Rest

/** A rider who is unhurt has moved on or lifted the motorcycle by then. */
export const REST_WINDOW_MS = 30_000;
/** Positions are compared as medians over this time, because single fixes jump. */
export const POSITION_MEDIAN_MS = 10_000;
/** About two lengths of a motorcycle. */
export const STILL_DISTANCE_M = 5;
/** Above sensor noise and breathing (0.02 g), below riding on most roads (0.1 g). */
export const QUIET_G = 0.05;
/** A smooth machine on new asphalt rides below QUIET_G, so rest must be below this share of it. */
export const REST_VIBRATION_SHARE = 0.75;
/** No ride vibrates less, and a phone at rest shows up to this much from noise and breathing. */
export const MIN_RIDING_VIBRATION_G = 0.03;
/** A running engine averages out within a second. Bends and braking do not. */
export const STEADY_G = 0.1;
/** A condition holds over a window when it holds for this share: one twitch must not undo it. */
export const PREVAILING_SHARE = 0.8;
/** The share of a window's seconds that must have data before the window can be judged. */
export const MIN_DATA_SHARE = 0.5;

// Movement after a crash

/** Drift claims a good accuracy for seconds at a time, but not for a whole minute. */
export const ACCURACY_HISTORY_MS = 60_000;
/** Longer than any slide or burst of bad fixes. */
export const STEADY_RIDING_MS = 20_000;
/** Half of what the slowest riding covers in STEADY_RIDING_MS, which allows for a hairpin. */
export const STEADY_RIDING_DISTANCE_M = 40;

// Restart of the app

/** The motorway limit. It bounds the distance from a stored trigger, which holds no speed. */
export const MOTORWAY_SPEED_MPS = 130 / KMH_PER_MPS;
/** Later than this, the rider has probably restarted the app, and not the system. */
export const MAX_RESUMED_TRIGGER_AGE_MS = 30 * 60_000;

// Clock

/** Inputs come in batches about a second late. An older one means that the clock was set back. */
export const MAX_INPUT_DELAY_MS = 10_000;
/** Both sensors silent for longer means that the clock was set forward or the app was suspended. */
export const MAX_INPUT_GAP_MS = 60_000;
