import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Accelerometer } from "expo-sensors";
import { PermissionsAndroid, Platform } from "react-native";

import { permissions } from "./permissions";

jest.mock("expo-notifications", () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("expo-sensors", () => ({ Accelerometer: { isAvailableAsync: jest.fn() } }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
}));

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const DENIED = { status: "denied", granted: false, canAskAgain: true };

function setLocationResponses(foreground: object, background: object) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(foreground as never);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(foreground as never);
  jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue(background as never);
}

beforeEach(() => jest.resetAllMocks());

test.each([
  ["granted", GRANTED, GRANTED],
  ["foreground_only", GRANTED, DENIED],
  ["approximate", { ...GRANTED, ios: { accuracy: "reduced" } }, GRANTED],
  ["approximate", { ...GRANTED, android: { accuracy: "coarse" } }, GRANTED],
  ["denied", DENIED, DENIED],
  ["blocked", { ...DENIED, canAskAgain: false }, DENIED],
])("reports location as %s", async (expectedStatus, foreground, background) => {
  setLocationResponses(foreground, background);

  expect(await permissions.getStatus("location")).toBe(expectedStatus);
});

test.each([
  [GRANTED, 1],
  [DENIED, 0],
])("asks for background location only after a foreground grant (%#)", async (response, count) => {
  setLocationResponses(response, DENIED);

  await permissions.request("location");

  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(count);
});

test.each([
  [true, "granted"],
  [false, "unavailable"],
])("judges motion by the sensor's presence (%s)", async (isAvailable, expectedStatus) => {
  jest.mocked(Accelerometer.isAvailableAsync).mockResolvedValue(isAvailable);

  expect(await permissions.request("motion")).toBe(expectedStatus);
});

test("reports notifications as denied only after they were requested", async () => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(DENIED as never);
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValue(DENIED as never);
  expect(await permissions.getStatus("notifications")).toBe("undetermined");

  await permissions.request("notifications");

  expect(await permissions.getStatus("notifications")).toBe("denied");
});

if (Platform.OS === "android") {
  test("reports a final refusal of SMS as blocked", async () => {
    jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("never_ask_again");

    expect(await permissions.request("sms")).toBe("blocked");
  });
} else {
  test("reports silent SMS as unavailable", async () => {
    expect(await permissions.request("sms")).toBe("unavailable");
  });
}
