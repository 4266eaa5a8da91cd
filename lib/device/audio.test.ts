import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";

import type { AudioAdapter } from "@/lib/adapters";
import { createTestClock } from "@/test/helpers/test-clock";

import { createAudio } from "./audio";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => {
    const player = {
      playing: false,
      play: () => (player.playing = true),
      pause: jest.fn((): boolean => (player.playing = false)),
      remove: jest.fn(),
      release: () => (player.playing = false),
      addListener: jest.fn(),
    };
    return player;
  }),
}));

const getPlayers = () => jest.mocked(createAudioPlayer).mock.results.map(({ value }) => value);

function setUpAudio() {
  jest.clearAllMocks();
  const clock = createTestClock();
  return { clock, audio: createAudio(clock) };
}

test("plays in the background and in silent mode, over ducked music", () => {
  setUpAudio();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: "duckOthers",
  });
});

test("restarts the alarm after the system pauses it", async () => {
  const { clock, audio } = setUpAudio();
  audio.startAlarm("countdown");

  getPlayers()[0].pause();
  await clock.advance(1000);

  expect(getPlayers()[0]).toMatchObject({ playing: true, loop: true });
});

test("leaves a stopped alarm silent", async () => {
  const { clock, audio } = setUpAudio();
  audio.startAlarm("countdown");

  audio.stopAlarm();
  await clock.advance(3000);

  expect(getPlayers()[0].playing).toBe(false);
});

test("drops clips and speech during the alarm", async () => {
  const { clock, audio } = setUpAudio();
  audio.startAlarm("countdown");

  audio.playClip("bend_left");
  audio.speak("Turn left");
  await clock.advance(1000);

  expect(getPlayers()).toHaveLength(1);
  expect(Speech.speak).not.toHaveBeenCalled();
});

test("plays a chime before speech", async () => {
  const { clock, audio } = setUpAudio();

  audio.speak("Turn left");
  expect(getPlayers()[0].playing).toBe(true);
  expect(Speech.speak).not.toHaveBeenCalled();

  await clock.advance(500);
  expect(Speech.speak).toHaveBeenCalledWith("Turn left", expect.anything());
});

test("interrupts an instruction with a bend warning", async () => {
  const { clock, audio } = setUpAudio();
  audio.speak("Turn left");
  await clock.advance(500);
  jest.mocked(Speech.stop).mockClear();

  audio.playClip("bend_left");

  expect(Speech.stop).toHaveBeenCalled();
});

test("holds an instruction until the bend warning has ended", async () => {
  const { clock, audio } = setUpAudio();
  audio.playClip("bend_left");

  audio.speak("Turn left");
  await clock.advance(1000);
  expect(Speech.speak).not.toHaveBeenCalled();

  getPlayers()[0].addListener.mock.lastCall[1]({ didJustFinish: true });
  await clock.advance(500);
  expect(Speech.speak).toHaveBeenCalledTimes(1);
});

test.each([
  ["the alarm", (audio: AudioAdapter) => audio.startAlarm("countdown")],
  ["a clip", (audio: AudioAdapter) => audio.playClip("bend_left")],
  ["an instruction", (audio: AudioAdapter) => audio.speak("Turn right")],
])("replaces a sound with %s without the pause that ends iOS's audio session", (_, play) => {
  const { audio } = setUpAudio();
  audio.speak("Turn left");

  play(audio);

  expect(getPlayers().map(({ playing }) => playing)).toEqual([false, true]);
  expect(getPlayers()[0].pause).not.toHaveBeenCalled();
});

test("pauses a stopped alarm, which ends the ducking of music", () => {
  const { audio } = setUpAudio();
  audio.startAlarm("countdown");

  audio.stopAlarm();

  expect(getPlayers()[0].pause).toHaveBeenCalled();
});

test("removes a finished clip's player from the native registry", () => {
  const { audio } = setUpAudio();
  audio.playClip("bend_left");

  getPlayers()[0].addListener.mock.lastCall[1]({ didJustFinish: true });

  expect(getPlayers()[0].remove).toHaveBeenCalled();
});
