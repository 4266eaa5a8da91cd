import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { scenarios } from "@/dev/scenarios/catalog";
import { applyChange, enterText, pressButton } from "@/test/screens/interactions";
import { renderApp } from "@/test/screens/render-app";

type App = Awaited<ReturnType<typeof renderApp>>;

const OK_BUTTON_NAME = /^I.m OK/;

function FailingMap(): never {
  throw new Error("Simulated render error");
}

async function playCrash({ phone, advanceClock }: App) {
  phone.motorcycle.play(scenarios.impact);
  await advanceClock(scenarios.impact.durationS * 1000);
}

test("the countdown takes over from an open confirmation", async () => {
  const app = await renderApp();
  await applyChange(() => app.services.trip.startTrip(null));
  await applyChange(() => router.navigate("/contacts/new"));
  await enterText("Name", "Hugo");
  await pressButton("Back");

  await playCrash(app);

  expect(screen.getByRole("button", { name: OK_BUTTON_NAME })).toBeOnTheScreen();
  expect(screen.getByText("Keep editing", { includeHiddenElements: true })).not.toBeVisible();
});

test("the countdown still appears after a screen fails to render", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const app = await renderApp({ Map: FailingMap });
  await applyChange(() => app.services.trip.startTrip(null));
  expect(screen.getByText("Your ride and crash detection are still running.")).toBeOnTheScreen();

  await playCrash(app);

  expect(screen.getByRole("button", { name: OK_BUTTON_NAME })).toBeOnTheScreen();
});
