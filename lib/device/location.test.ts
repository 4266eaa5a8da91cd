import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { mockAppState } from "@/test/helpers/app-state";
import { createTestClock, TEST_START_MS } from "@/test/helpers/test-clock";

import { createLocation } from "./location";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

function createLocationObject(coords = {}, timestamp = 0) {
  return {
    timestamp,
    coords: { latitude: 43.7, longitude: 7.4, accuracy: 5, speed: 12, heading: 90, ...coords },
  };
}

async function startTracking() {
  const clock = createTestClock();
  const location = createLocation(clock);
  const listener = jest.fn();
  await location.startTracking(listener);
  const executeTask = jest.mocked(TaskManager.defineTask).mock.lastCall![1];
  const runTask = (...locations: unknown[]) =>
    executeTask({
      data: { locations },
      error: null,
      executionInfo: { eventId: "1", taskName: "" },
    });
  return { clock, location, listener, runTask };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
  mockAppState("active");
});

test("defines the task before any ride starts", () => {
  createLocation(createTestClock());

  expect(TaskManager.defineTask).toHaveBeenCalled();
});

test("asks for a fix every second, also at rest, from a foreground service", async () => {
  await startTracking();

  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    distanceInterval: 0,
    timeInterval: 1000,
    foregroundService: { killServiceOnDestroy: false },
  });
});

test("refuses to start while location services are off", async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);

  await expect(startTracking()).rejects.toThrow("Location services are off");
});

test("does not register the task when tracking stops during its start", async () => {
  const location = createLocation(createTestClock());

  await Promise.all([location.startTracking(jest.fn()), location.stopTracking()]);

  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

describe("a task that the system has restored", () => {
  beforeEach(() => {
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true);
  });

  test("is not restarted from the background", async () => {
    mockAppState("background");

    await startTracking();

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test("is restarted in the foreground", async () => {
    await startTracking();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test("is restarted when the app opens", async () => {
    const setAppState = mockAppState("background");
    const { clock } = await startTracking();

    setAppState("active");
    await clock.advance(1);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test("is not restarted when the app opens after the ride", async () => {
    const setAppState = mockAppState("background");
    const { clock, location } = await startTracking();
    await location.stopTracking();

    setAppState("active");
    await clock.advance(1);

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

test("keeps the spacing of fixes that arrive together", async () => {
  const { listener, runTask } = await startTracking();

  void runTask(createLocationObject({}, 1000), createLocationObject({}, 2000));

  expect(listener.mock.calls.map(([fix]) => fix.timeMs)).toEqual([
    TEST_START_MS - 1000,
    TEST_START_MS,
  ]);
});

test("reports a negative speed and heading as unknown", async () => {
  const { listener, runTask } = await startTracking();

  void runTask(createLocationObject({ speed: -1, heading: -1 }));

  expect(listener.mock.lastCall[0]).toMatchObject({ speedMps: null, headingDeg: null });
});

test("drops a position that the system marks as invalid", async () => {
  const { listener, runTask } = await startTracking();

  void runTask(createLocationObject({ accuracy: -1 }));

  expect(listener).not.toHaveBeenCalled();
});

test("unregisters the task when tracking stops", async () => {
  const { location } = await startTracking();
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(true);

  await location.stopTracking();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

if (Platform.OS === "android") {
  test("keeps one task event pending until tracking stops", async () => {
    const { clock, location, runTask } = await startTracking();
    const onFinished = jest.fn();
    const firstEvent = runTask(createLocationObject()).then(onFinished);

    await runTask(createLocationObject());
    await clock.advance(1000);
    expect(onFinished).not.toHaveBeenCalled();

    await location.stopTracking();
    await firstEvent;
    expect(onFinished).toHaveBeenCalled();
  });
}
