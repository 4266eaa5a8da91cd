import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import * as Speech from "expo-speech";

import type { AlarmKind, AudioAdapter, AudioClip, Clock, Unsubscribe } from "@/lib/adapters";

const ALARM_SOURCES: Record<AlarmKind, number> = {
  countdown: require("@/assets/audio/alarm_countdown.wav"),
  bystander: require("@/assets/audio/alarm_bystander.wav"),
};

const CLIP_SOURCES: Record<AudioClip, number> = {
  bend_left: require("@/assets/audio/bend_left.wav"),
  bend_right: require("@/assets/audio/bend_right.wav"),
  hairpin_left: require("@/assets/audio/hairpin_left.wav"),
  hairpin_right: require("@/assets/audio/hairpin_right.wav"),
  bend_series: require("@/assets/audio/bend_series.wav"),
  detection_lost: require("@/assets/audio/detection_lost.wav"),
  detection_restored: require("@/assets/audio/detection_restored.wav"),
};

const CHIME_SOURCE: number = require("@/assets/audio/chime.wav");

/** An intercom clips the first syllable, so speech starts this long after the chime does. */
const SPEECH_DELAY_MS = 500;
const ALARM_CHECK_INTERVAL_MS = 1000;
/** Ends a clip whose playback was interrupted and so never reports its end. */
const MAX_CLIP_DURATION_MS = 5000;

interface Playback {
  player: AudioPlayer;
  cancelTimer: Unsubscribe;
}

function startPlayback(source: number): AudioPlayer {
  const player = createAudioPlayer(source);
  player.play();
  return player;
}

/** Silences a playback and keeps the audio session, for the sound that follows. */
function releasePlayback(playback: Playback | null): void {
  playback?.cancelTimer();
  // Android keeps a released player in its registry until `remove`.
  playback?.player.remove();
  playback?.player.release();
}

/**
 * Also ends the ducking of other apps. On iOS, `pause` deactivates the audio session 100 ms later
 * unless a player is already playing, which would cut off a sound that is still loading.
 */
function endPlayback(playback: Playback | null): void {
  playback?.player.pause();
  releasePlayback(playback);
}

export function createAudio(clock: Clock): AudioAdapter {
  let alarm: Playback | null = null;
  let clip: Playback | null = null;
  let chime: Playback | null = null;
  let textAfterClip: string | null = null;

  setAudioModeAsync({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: "duckOthers",
  }).catch((error: unknown) => console.warn("setAudioModeAsync failed", error));

  /** The system pauses playback when Bluetooth disconnects, as it does when a helmet comes off. */
  function scheduleAlarmCheck(): Unsubscribe {
    return clock.schedule(() => {
      if (!alarm) return;
      alarm.cancelTimer = scheduleAlarmCheck();
      try {
        if (!alarm.player.playing) alarm.player.play();
      } catch (error) {
        // iOS refuses playback during a phone call.
        console.warn("Restarting the alarm failed", error);
      }
    }, ALARM_CHECK_INTERVAL_MS);
  }

  function stopAlarm(): void {
    endPlayback(alarm);
    alarm = null;
  }

  function stopSpeaking(): void {
    endPlayback(chime);
    chime = null;
    textAfterClip = null;
    void Speech.stop();
  }

  function releaseAllSounds(): void {
    [alarm, clip, chime].forEach(releasePlayback);
    alarm = clip = chime = null;
    stopSpeaking();
  }

  function speak(text: string): void {
    if (alarm) return;
    if (clip) {
      textAfterClip = text;
      return;
    }
    releaseAllSounds();
    // The chime ends in silence that outlasts an instruction. Speech takes no audio focus itself,
    // so the chime keeps the audio session active and the rider's music ducked.
    chime = {
      player: startPlayback(CHIME_SOURCE),
      cancelTimer: clock.schedule(
        () => Speech.speak(text, { language: "en-GB", useApplicationAudioSession: true }),
        SPEECH_DELAY_MS,
      ),
    };
  }

  function finishClip(): void {
    if (textAfterClip) releasePlayback(clip);
    else endPlayback(clip);
    clip = null;
    if (textAfterClip) speak(textAfterClip);
  }

  return {
    startAlarm(kind) {
      releaseAllSounds();
      alarm = { player: createAudioPlayer(ALARM_SOURCES[kind]), cancelTimer: scheduleAlarmCheck() };
      alarm.player.loop = true;
      alarm.player.play();
    },
    stopAlarm,
    playClip(name) {
      if (alarm) return;
      releaseAllSounds();
      clip = {
        player: startPlayback(CLIP_SOURCES[name]),
        cancelTimer: clock.schedule(finishClip, MAX_CLIP_DURATION_MS),
      };
      clip.player.addListener("playbackStatusUpdate", ({ didJustFinish }) => {
        if (didJustFinish) finishClip();
      });
    },
    speak,
    stopSpeaking,
  };
}
