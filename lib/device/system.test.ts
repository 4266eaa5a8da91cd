import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { system } from "./system";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test("keeps the screen awake until every caller has released it", () => {
  const activeTags = new Set();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
  const releaseForRide = system.keepScreenAwake();
  const releaseForIncident = system.keepScreenAwake();

  releaseForIncident();
  expect(activeTags.size).toBe(1);

  releaseForRide();
  expect(activeTags.size).toBe(0);
});
