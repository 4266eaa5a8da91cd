import * as Notifications from "expo-notifications";

import { createNotifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { MAX: "max", HIGH: "high" },
  AndroidNotificationVisibility: { PUBLIC: "public" },
  AndroidAudioUsage: { ALARM: "alarm" },
  AndroidAudioContentType: { SONIFICATION: "sonification" },
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const mocks = jest.mocked(Notifications);

async function showAlarm(hasOkAction: boolean) {
  await createNotifications().showAlarm({ title: "Crash", body: "Are you OK?", hasOkAction });
  return mocks.scheduleNotificationAsync.mock.lastCall![0];
}

beforeEach(() => jest.resetAllMocks());

test("sounds the alarm on a lock-screen channel with alarm usage", async () => {
  const { trigger } = await showAlarm(true);

  const [channelId, channel] = mocks.setNotificationChannelAsync.mock.calls[0]!;
  expect(trigger).toEqual({ channelId });
  expect(channel).toMatchObject({
    lockscreenVisibility: "public",
    enableVibrate: true,
    audioAttributes: { usage: "alarm" },
  });
});

test("marks the alarm as time-sensitive", async () => {
  expect((await showAlarm(true)).content.interruptionLevel).toBe("timeSensitive");
});

test("offers the OK action without unlocking the phone", async () => {
  const { content } = await showAlarm(true);

  const [categoryId, [action]] = mocks.setNotificationCategoryAsync.mock.lastCall!;
  expect(content.categoryIdentifier).toBe(categoryId);
  expect(action?.options).toEqual({ opensAppToForeground: false, isAuthenticationRequired: false });
});

test("leaves the OK action off when hasOkAction is false", async () => {
  expect((await showAlarm(false)).content.categoryIdentifier).toBeUndefined();
});

test.each([
  ["rider-ok", 1],
  ["expo.modules.notifications.actions.DEFAULT", 0],
])("the action %s cancels the alarm %i times", (actionIdentifier, expectedCount) => {
  const listener = jest.fn();
  createNotifications().subscribeToOkAction(listener);

  mocks.addNotificationResponseReceivedListener.mock.lastCall![0]({ actionIdentifier } as never);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test("delivers an OK action from before the subscription, once", () => {
  mocks.getLastNotificationResponse.mockReturnValue({ actionIdentifier: "rider-ok" } as never);
  mocks.clearLastNotificationResponse.mockImplementation(() => {
    mocks.getLastNotificationResponse.mockReturnValue(null);
  });
  const notifications = createNotifications();
  const listener = jest.fn();

  notifications.subscribeToOkAction(listener);
  notifications.subscribeToOkAction(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("dismisses an alarm after showing it when both calls precede the registration", async () => {
  const notifications = createNotifications();

  await Promise.all([
    notifications.showAlarm({ title: "Crash", body: "Are you OK?", hasOkAction: true }),
    notifications.dismissAlarm(),
  ]);

  expect(mocks.dismissNotificationAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
    mocks.scheduleNotificationAsync.mock.invocationCallOrder[0]!,
  );
});
