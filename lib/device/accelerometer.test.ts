import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";

import { rideMonitor } from "@/modules/ride-monitor";
import { createTestClock, TEST_START_MS } from "@/test/helpers/test-clock";

import { createAccelerometer } from "./accelerometer";

const mockListeners = new Set<(event: unknown) => void>();

function mockSubscribe(listener: (event: unknown) => void) {
  mockListeners.add(listener);
  return { remove: () => mockListeners.delete(listener) };
}

jest.mock("expo-sensors", () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn(mockSubscribe) },
}));
jest.mock("@/modules/ride-monitor", () => ({
  rideMonitor:
    jest.requireActual("react-native").Platform.OS === "android"
      ? {
          start: jest.fn(),
          stop: jest.fn(),
          addListener: (_event: string, listener: () => void) => mockSubscribe(listener),
        }
      : null,
}));

/** Ten samples at 50 Hz, from 500 s after the phone's boot. */
function emitBatch() {
  const samples = Array.from({ length: 10 }, (_, index) => ({
    timestamp: 500 + index / 50,
    x: 0,
    y: 0,
    z: 1,
  }));
  const events = Platform.OS === "android" ? [{ samples }] : samples;
  events.forEach((event) => mockListeners.forEach((listener) => listener(event)));
}

async function startAccelerometer() {
  const accelerometer = createAccelerometer(createTestClock());
  const listener = jest.fn();
  await accelerometer.start(listener);
  return { accelerometer, listener };
}

beforeEach(() => {
  mockListeners.clear();
  jest.clearAllMocks();
});

test("converts sensor-clock seconds to the ride clock", async () => {
  const { listener } = await startAccelerometer();

  emitBatch();

  const [samples] = listener.mock.lastCall;
  expect(samples[0].timeMs).toBeCloseTo(TEST_START_MS - 180, 1);
  expect(samples[9].timeMs).toBeCloseTo(TEST_START_MS, 1);
});

test("delivers each sample once after a second start", async () => {
  const { accelerometer, listener } = await startAccelerometer();
  await accelerometer.start(listener);

  emitBatch();

  expect(listener).toHaveBeenCalledTimes(1);
});

test("delivers nothing after a stop", async () => {
  const { accelerometer, listener } = await startAccelerometer();
  await accelerometer.stop();

  emitBatch();

  expect(listener).not.toHaveBeenCalled();
});

if (Platform.OS === "android") {
  test("samples through the local module, because expo-sensors stops on a locked screen", async () => {
    await startAccelerometer();

    expect(rideMonitor?.start).toHaveBeenCalled();
    expect(Accelerometer.addListener).not.toHaveBeenCalled();
  });

  test("releases the module's wake lock on a stop", async () => {
    const { accelerometer } = await startAccelerometer();

    await accelerometer.stop();

    expect(rideMonitor?.stop).toHaveBeenCalled();
  });
} else {
  test("asks expo-sensors for 50 Hz", async () => {
    await startAccelerometer();

    expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(20);
  });
}
