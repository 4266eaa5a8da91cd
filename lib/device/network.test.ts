import NetInfo from "@react-native-community/netinfo";

import { createNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("turns off NetInfo's probe of an outside host", () => {
  createNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("reports isConnected %s as isOnline %s", (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as never);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
