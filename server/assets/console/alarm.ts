import { getElement } from "./dom";

/** Call `setRinging` after each poll: a blocked alarm starts at the first call that allows it. */
export type Alarm = { setRinging: (isRinging: boolean) => void };

const CENTER_FREQUENCY_HZ = 800;
const FREQUENCY_DEVIATION_HZ = 160;
const ALTERNATION_HZ = 1.5;
const VOLUME = 0.3;
const AUTOPLAY_CHECK_DELAY_MS = 500;

/** A two-tone siren. It uses no timer, so it keeps sounding in a background tab. */
export function createAlarm(): Alarm {
  const context = new AudioContext();
  showAutoplayBlock(context);
  let oscillators: OscillatorNode[] = [];

  return {
    setRinging(isRinging) {
      const canStart = oscillators.length === 0 && context.state === "running";
      if (isRinging && canStart) oscillators = startSiren(context);
      if (!isRinging) oscillators.splice(0).forEach((oscillator) => oscillator.stop());
    },
  };
}

function startSiren(context: AudioContext): OscillatorNode[] {
  const tone = new OscillatorNode(context, { type: "triangle", frequency: CENTER_FREQUENCY_HZ });
  const modulator = new OscillatorNode(context, { type: "square", frequency: ALTERNATION_HZ });
  modulator
    .connect(new GainNode(context, { gain: FREQUENCY_DEVIATION_HZ }))
    .connect(tone.frequency);
  tone.connect(new GainNode(context, { gain: VOLUME })).connect(context.destination);
  tone.start();
  modulator.start();
  return [tone, modulator];
}

/** Browsers suspend audio until the first click or key press. A banner says so until then. */
function showAutoplayBlock(context: AudioContext): void {
  function renderBanner(): void {
    getElement("sound-banner").hidden = context.state === "running";
  }
  context.addEventListener("statechange", renderBanner);
  // An allowed context also starts as "suspended", for a few milliseconds.
  setTimeout(renderBanner, AUTOPLAY_CHECK_DELAY_MS);
  // Not "pointerdown": hiding the banner moves the page, and the click would miss its target.
  for (const eventName of ["click", "keydown"]) {
    document.addEventListener(eventName, () => {
      // Modifier keys and Esc do not count as a gesture.
      if (navigator.userActivation.hasBeenActive) void context.resume();
    });
  }
}
