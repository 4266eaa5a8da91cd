import { screen } from "@testing-library/react-native";

import { scenarios } from "@/dev/scenarios/catalog";
import { mockAppState } from "@/test/helpers/app-state";
import { applyChange } from "@/test/screens/interactions";
import { renderRide } from "@/test/screens/render-ride";

const queryCountdown = () => screen.queryByRole("heading", { name: "Are you OK?" });

async function crashInBackground() {
  const setAppState = mockAppState("active");
  const { advanceClock, phone, services } = await renderRide();
  await applyChange(() => setAppState("background"));
  phone.motorcycle.play(scenarios.impact);
  await advanceClock(scenarios.impact.durationS * 1000);
  return { services, setAppState };
}

test("detects a crash in the background without rendering it", async () => {
  const { services } = await crashInBackground();

  expect(services.trip.store.getState().incident?.status).toBe("countdown");
  expect(queryCountdown()).toBeNull();
});

test("shows the countdown as soon as the app returns to the foreground", async () => {
  const { setAppState } = await crashInBackground();

  await applyChange(() => setAppState("active"));

  expect(queryCountdown()).toBeVisible();
});
