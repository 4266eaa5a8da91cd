import { setImmediate } from "node:timers/promises";

import { act, fireEvent, screen } from "@testing-library/react-native";

/** Enough for the longest chain of requests, renders and redirects, which is a sign-in. */
const SETTLE_ROUND_COUNT = 8;

type Name = string | RegExp;

/** Runs pending requests and the renders that follow them. The ride clock does not move. */
export async function settleApp() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
    await act(async () => {
      await setImmediate();
      await jest.advanceTimersByTimeAsync(1);
    });
  }
}

/** Applies a change from outside the screens, such as a lost data link, and renders its effects. */
export async function applyChange(change: () => unknown) {
  await act(async () => void (await change()));
  await settleApp();
}

export async function pressControl(role: string, name: Name) {
  const control = screen.getByRole(role, { name });
  await applyChange(() => fireEvent.press(control));
}

export function pressButton(name: Name) {
  return pressControl("button", name);
}

/** Replaces the text of the input named `label`, as a paste does. */
export async function enterText(label: Name, text: string) {
  const input = screen.getByLabelText(label);
  await applyChange(() => fireEvent.changeText(input, text));
}
