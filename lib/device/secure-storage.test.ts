import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secure-storage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after-first-unlock",
  setItemAsync: jest.fn(),
}));

test("stores an item so that a locked phone can read it", async () => {
  await secureStorage.setItem("session", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: "after-first-unlock",
  });
});
