import { screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { fillPermissions } from "@/dev/devices/phone-state";
import { scenarios } from "@/dev/scenarios/catalog";
import { applyChange, pressButton } from "@/test/screens/interactions";
import { renderRide } from "@/test/screens/render-ride";

const COUNTDOWN_MS = 60_000;
const LONDON = { lat: 51.5072, lon: -0.1276 };

type Options = Parameters<typeof renderRide>[0] & { isOnline?: boolean };

const getHeading = (name: string) => screen.getByRole("heading", { name });

async function renderCountdown({ isOnline = true, ...options }: Options = {}) {
  const app = await renderRide({
    prepare: ({ fakeApi, rider }) => fakeApi.addContact(rider, { name: "Léa Moreau" }),
    ...options,
  });
  await applyChange(() => app.fakeApi.setOnline(isOnline));
  app.phone.motorcycle.play(scenarios.impact);
  await app.advanceClock(scenarios.impact.durationS * 1000);
  const { id } = app.services.trip.store.getState().incident!;
  return {
    ...app,
    id,
    getServerStatus: () => app.fakeApi.state.incidents.get(id)?.value.status,
    logCall: (outcome: "answered" | "no_answer") =>
      applyChange(() => app.fakeApi.operator.logCall(id, outcome)),
  };
}

async function renderOpenIncident(options: Options = {}) {
  const app = await renderCountdown(options);
  await app.advanceClock(COUNTDOWN_MS);
  return app;
}

async function renderRescueSent() {
  const app = await renderOpenIncident();
  await app.logCall("answered");
  await applyChange(() => app.fakeApi.operator.dispatchRescue(app.id));
  return app;
}

async function cancelAlert() {
  await pressButton("Cancel alert");
  await pressButton("Yes, I’m OK");
}

describe("countdown", () => {
  it("hides the ride's controls", async () => {
    await renderCountdown();

    expect(getHeading("Are you OK?")).toBeVisible();
    expect(screen.queryByRole("button", { name: "End ride" })).toBeNull();
  });

  it("shows the seconds left to the deadline", async () => {
    const { advanceClock, clock, services } = await renderCountdown();
    const { deadlineMs } = services.trip.store.getState().incident!;

    await advanceClock(deadlineMs - clock.now() - 41_500);

    expect(screen.getByRole("timer", { name: "42 seconds left" })).toBeVisible();
  });

  it("is cancelled by one tap on I’m OK", async () => {
    const { getServerStatus } = await renderCountdown();

    await pressButton("I’m OK");

    expect(getHeading("Glad you’re OK")).toBeVisible();
    expect(getServerStatus()).toBe("cancelled_by_rider");
  });

  it("returns to the ride 10 s after a cancel", async () => {
    const { advanceClock } = await renderCountdown();
    await pressButton("I’m OK");

    await advanceClock(10_000);

    expect(screen.getByRole("button", { name: "End ride" })).toBeVisible();
  });

  it("opens the incident on I need help now", async () => {
    const { getServerStatus } = await renderCountdown();

    await pressButton("I need help now");

    expect(getHeading("Help is being contacted")).toBeVisible();
    expect(getServerStatus()).toBe("open");
  });

  it("promises no rescue outside the covered area", async () => {
    await renderCountdown({ position: LONDON });

    expect(screen.getByText(/Rescue isn’t covered here/)).toBeVisible();
  });

  if (Platform.OS === "android") {
    it("consumes the back button and keeps counting", async () => {
      const addListener = jest.spyOn(BackHandler, "addEventListener");
      await renderCountdown();
      const [, newestListener] = addListener.mock.lastCall!;

      await applyChange(() =>
        expect(newestListener({ type: "hardwareBackPress", timeStamp: 0 })).toBe(true),
      );

      expect(getHeading("Are you OK?")).toBeVisible();
    });
  }
});

describe("open incident", () => {
  it("shows the place that the desk received", async () => {
    await renderOpenIncident();

    expect(getHeading("Help is being contacted")).toBeVisible();
    expect(screen.getByText("Moyenne Corniche, Èze, France")).toBeVisible();
  });

  it("follows the desk's calls", async () => {
    const { logCall } = await renderOpenIncident();

    await logCall("no_answer");
    await logCall("no_answer");

    expect(screen.getAllByText("No answer")).toHaveLength(2);
    expect(screen.getByText("Coming next")).toBeVisible();
  });

  it("announces no further call after an answered one", async () => {
    const { logCall } = await renderOpenIncident();

    await logCall("answered");

    expect(screen.getByText("Answered")).toBeVisible();
    expect(screen.queryByText("Coming next")).toBeNull();
  });

  it("dials 112", async () => {
    const { phone } = await renderOpenIncident();

    await pressButton("Call 112");

    expect(phone.store.getState().dialledNumbers).toEqual(["112"]);
  });

  it("stays open until the cancel is confirmed", async () => {
    const { getServerStatus } = await renderOpenIncident();

    await pressButton("Cancel alert");
    await pressButton("Keep the alert");

    expect(getServerStatus()).toBe("open");
  });

  it("is cancelled after the confirmation", async () => {
    const { getServerStatus } = await renderOpenIncident();

    await cancelAlert();

    expect(getServerStatus()).toBe("cancelled_by_rider");
  });

  it("says when the desk has not received the cancel", async () => {
    const { fakeApi } = await renderOpenIncident();
    await applyChange(() => fakeApi.setOnline(false));

    await cancelAlert();

    expect(screen.getByText(/The response desk doesn’t know yet/)).toBeVisible();
  });

  it("still offers 112 after a movement cancel", async () => {
    const { phone, advanceClock } = await renderOpenIncident();

    phone.motorcycle.moveBy(60);
    await advanceClock(40_000);

    expect(getHeading("You’re moving again")).toBeVisible();
    expect(screen.getByRole("button", { name: "Call 112" })).toBeVisible();
  });

  it("returns to the ride after the desk closes it", async () => {
    const { fakeApi, id } = await renderOpenIncident();
    await applyChange(() => fakeApi.operator.closeIncident(id));

    await pressButton("Back to ride");

    expect(screen.getByRole("button", { name: "End ride" })).toBeVisible();
  });

  it("promises no rescue outside the covered area", async () => {
    await renderOpenIncident({ position: LONDON });

    expect(screen.getByText(/can’t promise rescue/)).toBeVisible();
    expect(screen.queryByText(/we send rescue/)).toBeNull();
  });
});

describe("rescue sent", () => {
  it("says that rescue is on its way", async () => {
    await renderRescueSent();

    expect(getHeading("Rescue is on its way")).toBeVisible();
  });

  it("says that rescue may still arrive after a late cancel", async () => {
    await renderRescueSent();

    await pressButton("I’m safe now");
    await pressButton("Yes, I’m OK");

    expect(screen.getByText(/knows you’re OK. Rescue may still arrive/)).toBeVisible();
  });
});

describe("without a data link", () => {
  it("says that the alert has not been sent", async () => {
    await renderOpenIncident({ isOnline: false });

    expect(getHeading("Trying to reach help")).toBeVisible();
  });

  it("lists the texted contacts", async () => {
    await renderOpenIncident({ isOnline: false });

    expect(screen.getByText("Léa Moreau")).toBeVisible();
    expect(screen.getByText("Text sent")).toBeVisible();
  });

  it("asks for a press on Send when the phone cannot text by itself", async () => {
    const permissions = { ...fillPermissions("granted"), sms: "unavailable" } as const;

    await renderOpenIncident({ isOnline: false, settings: { permissions, smsResult: "failed" } });

    expect(screen.getByText("Press Send in Messages")).toBeVisible();
  });

  it("offers texted contacts a cancellation text", async () => {
    const { phone } = await renderOpenIncident({ isOnline: false });
    await cancelAlert();

    await pressButton("Text them I’m OK");

    expect(phone.store.getState().textMessages.at(-1)?.body).toMatch(/is OK/);
    expect(screen.getByText("Your contacts know you’re OK.")).toBeVisible();
  });
});
