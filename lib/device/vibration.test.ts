import { Vibration } from "react-native";

import { vibration } from "./vibration";

test("repeats the alarm through React Native's Vibration, which works in the background", () => {
  const vibrate = jest.spyOn(Vibration, "vibrate");

  vibration.startAlarm();

  expect(vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});
