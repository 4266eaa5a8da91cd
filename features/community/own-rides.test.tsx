import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import type { Trip } from "@/lib/api/types";
import { type FakeApi, UNAVAILABLE } from "@/test/fake-api";
import { applyChange, enterText, pressButton, pressControl } from "@/test/screens/interactions";
import { renderApp } from "@/test/screens/render-app";

const DESCRIPTION_LABEL = "Description (optional)";

async function chooseTrip({ hasConsent = true, trip = {} as Partial<Trip> } = {}) {
  const app = await renderApp({
    url: "/rides",
    rider: { consent_community: hasConsent },
    prepare: ({ fakeApi, rider }) =>
      fakeApi.addTrip(rider, { start_label: "Èze", end_label: "Roquebrune", ...trip }),
  });
  await pressButton("Publish");
  await pressButton(/^Èze to Roquebrune,/);
  return app;
}

function openOwnRides() {
  return renderApp({
    url: "/rides",
    prepare: ({ fakeApi, rider }) => fakeApi.addCommunityRide(rider, { title: "Hairpins" }),
  });
}

function getStoredRides(fakeApi: FakeApi) {
  return [...fakeApi.state.rides.values()].map(({ value }) => value);
}

describe("publishing", () => {
  test("asks for consent before it shows the form", async () => {
    const { rider } = await chooseTrip({ hasConsent: false });
    expect(screen.queryByLabelText("Title")).toBeNull();

    await pressButton("Allow publishing");

    expect(rider.consent_community).toBe(true);
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Èze to Roquebrune");
  });

  test("previews the line without its first and last 500 m", async () => {
    const { fakeApi } = await chooseTrip();

    const [trip] = fakeApi.state.trips.values();
    const expectedKm = ((trip!.value.distance_m - 1000) / 1000).toFixed(1);
    expect(screen.getByText(`${expectedKm} km`)).toBeOnTheScreen();
  });

  test("stores the form's values", async () => {
    const { fakeApi } = await chooseTrip();
    await enterText("Title", " Corniches ");
    await enterText(DESCRIPTION_LABEL, "Sea views");
    await pressControl("radio", "Fast");
    await pressControl("radio", "Private");

    await pressButton("Publish ride");

    expect(getStoredRides(fakeApi)).toMatchObject([
      { title: "Corniches", description: "Sea views", route_mode: "fast", is_public: false },
    ]);
  });

  test("opens the new ride, with the list behind it", async () => {
    await chooseTrip();
    await enterText("Title", "Corniches");
    await pressButton("Publish ride");
    expect(screen.getByRole("heading", { name: "Corniches" })).toBeOnTheScreen();

    await pressButton("Back");

    expect(screen.getByRole("button", { name: /^Corniches, .* by you/ })).toBeOnTheScreen();
  });

  test.each([
    ["Title", "ab", "Enter a title of at least 3 characters."],
    ["Title", "a".repeat(81), "Use 80 characters or fewer."],
    [DESCRIPTION_LABEL, "a".repeat(1001), "Use 1000 characters or fewer."],
  ])("refuses a %s outside its limits (case %#)", async (label, text, expected) => {
    await chooseTrip();
    await enterText(label, text);

    await pressButton("Publish ride");

    expect(screen.getByRole("alert")).toHaveTextContent(expected);
  });

  test("explains a trip that is too short", async () => {
    await chooseTrip({ trip: { distance_m: 900 } });

    expect(screen.getByText(/too short to publish/)).toBeOnTheScreen();
  });

  test("keeps the text after a failure", async () => {
    const { fakeApi } = await chooseTrip();
    fakeApi.setFault("POST /community-rides", UNAVAILABLE);
    await enterText(DESCRIPTION_LABEL, "Sea views");

    await pressButton("Publish ride");

    expect(screen.getByRole("alert")).toHaveTextContent(UNAVAILABLE.body.message);
    expect(screen.getByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue("Sea views");
  });
});

describe("the rider's own ride", () => {
  test("shows its new title after an edit", async () => {
    await openOwnRides();
    await pressButton(/^Hairpins/);
    await pressButton("Edit ride");
    await enterText("Title", "Switchbacks");

    await pressButton("Save ride");

    expect(screen.getByRole("heading", { name: "Switchbacks" })).toBeOnTheScreen();
  });

  test("leaves the list when it is deleted", async () => {
    await openOwnRides();
    await pressButton(/^Hairpins/);
    await pressButton("Delete ride");

    await pressButton("Delete");

    expect(screen.getByText("No rides here yet.")).toBeOnTheScreen();
  });

  test("is marked as hidden under 'Mine' once the consent is withdrawn", async () => {
    await openOwnRides();
    await pressControl("tab", "Profile");
    await pressControl("switch", "Allow publishing my rides");
    await pressControl("tab", "Rides");

    await pressControl("checkbox", "Mine");

    expect(screen.getByText("Hidden")).toBeOnTheScreen();
  });
});

test("a link to edit another rider's ride opens its detail", async () => {
  const { fakeApi, getPathname } = await renderApp();
  const { id } = fakeApi.addCommunityRide(
    fakeApi.addRider({ email: "author@example.com", consent_community: true }),
  );

  await applyChange(() => router.navigate(`/rides/${id}/edit`));

  expect(getPathname()).toBe(`/rides/${id}`);
});
