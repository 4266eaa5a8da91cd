import { screen } from "@testing-library/react-native";

import { pressButton } from "@/test/screens/interactions";
import { createPlan, renderRide, ROAD } from "@/test/screens/render-ride";

async function endRide() {
  await pressButton("End ride");
  await pressButton("Yes, end ride");
}

async function renderArrival(options: Parameters<typeof renderRide>[0] = {}) {
  const app = await renderRide({
    plan: createPlan({ bend_score: 40 }),
    prepare: ({ fakeApi, rider }) => fakeApi.addContact(rider, { name: "Léa Moreau" }),
    ...options,
  });
  app.phone.motorcycle.rideRoad(ROAD, 54);
  await app.advanceClock(110_000);
  await endRide();
  return app;
}

describe("End sheet", () => {
  it("summarises a completed route", async () => {
    await renderArrival();

    expect(screen.getByRole("heading", { name: "You’ve arrived" })).toBeVisible();
    expect(screen.getByText("1.5 km")).toBeVisible();
    expect(screen.getByText("40 /100")).toBeVisible();
  });

  it("claims no arrival for a route that was abandoned", async () => {
    await renderRide({ plan: createPlan() });

    await endRide();

    expect(screen.getByRole("heading", { name: "Ride ended" })).toBeVisible();
  });

  it("says Protected all the way after an uninterrupted ride", async () => {
    await renderArrival();

    expect(screen.getByText("Protected all the way")).toBeVisible();
  });

  it("omits Protected all the way after detection stopped", async () => {
    await renderArrival({ settings: { sampleRateHz: 0 } });

    expect(screen.queryByText("Protected all the way")).toBeNull();
  });

  it("sends the arrival message", async () => {
    const { phone } = await renderArrival();

    await pressButton("Send arrival message");

    expect(phone.store.getState().textMessages[0]?.body).toMatch(/arrived safely at Cap-d’Ail/);
    expect(screen.getByText("Text sent")).toBeVisible();
  });

  it("offers Retry for a failed arrival message", async () => {
    await renderArrival({ settings: { smsResult: "failed" } });

    await pressButton("Send arrival message");

    expect(screen.getByRole("button", { name: "Retry the text to Léa Moreau" })).toBeVisible();
  });

  it("offers no message while sharing is off", async () => {
    await renderArrival({ rider: { share_default: false } });

    expect(screen.queryByText("Arrival message")).toBeNull();
  });

  it("returns to the Ride tab", async () => {
    const { getPathname } = await renderArrival();

    await pressButton("Finish without sending");

    expect(getPathname()).toBe("/");
  });
});
