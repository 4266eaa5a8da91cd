import { createStep } from "@/dev/scenarios/synthetic-route";

import {
  getAdvanceText,
  getArrivalText,
  getInstructionText,
  getSequenceText,
} from "./instructions";

test.each([
  [{ type: "depart", bearing_after: 90, name: "Rue Grimaldi" }, "Head east on Rue Grimaldi"],
  [{ modifier: "right", name: "Avenue d'Ostende" }, "Turn right onto Avenue d'Ostende"],
  [{ modifier: "left", ref: "CG-2" }, "Turn left onto CG-2"],
  [{ type: "fork", modifier: "slight left" }, "Keep left at the fork"],
  [
    { type: "on ramp", modifier: "right", destinations: "A8: Nice" },
    "Take the ramp on the right towards A8: Nice",
  ],
  [
    { type: "roundabout", modifier: "right", exit: 2 },
    "Enter the roundabout and take the 2nd exit",
  ],
  [
    { type: "roundabout", exit: 11, name: "Avenue Foch" },
    "Enter the roundabout and exit onto Avenue Foch",
  ],
  [{ type: "notification", is_ferry: true }, "Take the ferry"],
  [{ modifier: "left", name: "Via {modifier} $&" }, "Turn left onto Via {modifier} $&"],
  [{ type: "arrive" }, "Arrive at your destination"],
])("%j reads %p", (fields, expectedText) => {
  expect(getInstructionText(createStep(fields))).toBe(expectedText);
});

test("the arrival names the side of the road", () => {
  expect(getArrivalText(createStep({ type: "arrive", modifier: "left" }))).toBe(
    "You have arrived at your destination, on the left",
  );
});

test.each([
  [238, "In 250 metres, turn left"],
  [990, "In 1 kilometre, turn left"],
  [1180, "In 1.2 kilometres, turn left"],
])("%d m ahead reads %p", (distanceM, expectedText) => {
  expect(getAdvanceText(createStep({ modifier: "left" }), distanceM)).toBe(expectedText);
});

test("a sequence names the first road only", () => {
  const first = createStep({ modifier: "right", name: "Rue Grimaldi" });
  const second = createStep({ modifier: "left", name: "Rue Suffren" });
  expect(getSequenceText(first, [second])).toBe("Turn right onto Rue Grimaldi, then turn left");
});
