import * as Location from "expo-location";
import { Accelerometer } from "expo-sensors";
import { PermissionsAndroid, Platform } from "react-native";

import { permissions } from "./permissions";

jest.mock("expo-notifications", () => ({}));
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
