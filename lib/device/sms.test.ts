import * as SMS from "expo-sms";

import { rideMonitor } from "@/modules/ride-monitor";
import { mockAppState } from "@/test/helpers/app-state";

import { sms } from "./sms";

jest.mock("./permissions", () => ({}));
jest.mock("expo-sms", () => ({ sendSMSAsync: jest.fn() }));
jest.mock("@/modules/ride-monitor", () => ({ rideMonitor: { sendText: jest.fn() } }));

const PHONE_NUMBER = "+33639981234";
const sendText = jest.mocked(rideMonitor!.sendText);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockAppState("active");
});
afterEach(() => jest.useRealTimers());

test.each([
  ["sent", "sent"],
  ["unknown", "unconfirmed"],
  ["cancelled", "failed"],
] as const)("counts the composer's %s as %s", async (result, expectedResult) => {
  jest.mocked(SMS.sendSMSAsync).mockResolvedValue({ result });

  expect(await sms.compose([PHONE_NUMBER], "Text")).toBe(expectedResult);
});

test("opens the composer only once the app is in the foreground", async () => {
  const setAppState = mockAppState("background");
  jest.mocked(SMS.sendSMSAsync).mockResolvedValue({ result: "unknown" });

  const result = sms.compose([PHONE_NUMBER], "Text");
  await jest.advanceTimersByTimeAsync(60_000);
  expect(SMS.sendSMSAsync).not.toHaveBeenCalled();

  setAppState("active");
  expect(await result).toBe("unconfirmed");
});

test("counts a composer error as failed", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  jest.mocked(SMS.sendSMSAsync).mockRejectedValue(new Error("No SMS app"));

  expect(await sms.compose([PHONE_NUMBER], "Text")).toBe("failed");
});

test.each([
  [true, "sent"],
  [false, "failed"],
])("reports the radio's result %s as %s", async (isSent, expectedResult) => {
  sendText.mockResolvedValue(isSent);

  expect(await sms.sendSilently(PHONE_NUMBER, "Text")).toBe(expectedResult);
});

test("fails a silent text when the radio reports nothing for 30 s", async () => {
  sendText.mockReturnValue(new Promise(() => {}));

  const result = sms.sendSilently(PHONE_NUMBER, "Text");
  jest.advanceTimersByTime(30_000);

  expect(await result).toBe("failed");
});
