import { screen } from "@testing-library/react-native";

import { applyChange, pressButton, pressControl } from "@/test/screens/interactions";
import { renderApp } from "@/test/screens/render-app";

const RIDES = [
  {
    title: "Hairpins",
    region: "Côte d’Azur",
    route_mode: "fun",
    distance_m: 6900,
    description: "<b>Gravel</b>",
  },
  { title: "Lakes", region: "Ticino", route_mode: "compromise", distance_m: 25_000 },
  { title: "Transit", region: "Bavaria", route_mode: "fast", distance_m: 140_000 },
] as const;

function openRides() {
  return renderApp({
    url: "/rides",
    prepare({ fakeApi }) {
      const author = fakeApi.addRider({ email: "zoe@example.com", display_name: "Zoë O'Brien" });
      RIDES.forEach((ride) => fakeApi.addCommunityRide(author, ride));
    },
  });
}

function getListedTitles() {
  return RIDES.map(({ title }) => title).filter((title) => screen.queryByText(title));
}

async function selectFilter(name: string | RegExp, option: string | RegExp) {
  await pressButton(name);
  await pressControl("radio", option);
}

test("a card shows the title, distance, author, mode and bend score", async () => {
  await openRides();

  expect(
    screen.getByRole("button", { name: "Hairpins, 6.9 km, by Zoë O'Brien, Fun, bend score 35" }),
  ).toBeOnTheScreen();
});

test("an empty catalogue says so", async () => {
  await renderApp({ url: "/rides" });

  expect(screen.getByText("No rides here yet.")).toBeOnTheScreen();
});

test.each([
  ["Region", "Ticino", "Lakes"],
  ["Length", "Under 25 km", "Hairpins"],
  ["Length", "25 to 100 km", "Lakes"],
  ["Length", "Over 100 km", "Transit"],
  ["Mode", /^Fast/, "Transit"],
])("the filter %s: %s lists only %s", async (name, option, expected) => {
  await openRides();

  await selectFilter(name, option);

  expect(getListedTitles()).toEqual([expected]);
});

test("filters that match nothing can be cleared", async () => {
  await openRides();
  await selectFilter("Region", "Ticino");
  await selectFilter("Mode", /^Fast/);

  await pressButton("Clear filters");

  expect(getListedTitles()).toHaveLength(RIDES.length);
});

test("the list is current when its tab is opened again", async () => {
  const { fakeApi } = await openRides();
  await pressControl("tab", "Profile");
  fakeApi.state.rides.clear();

  await pressControl("tab", "Rides");

  expect(getListedTitles()).toEqual([]);
});

describe("another rider's ride", () => {
  test("shows its description as typed", async () => {
    await openRides();

    await pressButton(/^Hairpins/);

    expect(screen.getByText("<b>Gravel</b>")).toBeOnTheScreen();
  });

  test("cannot be edited or deleted", async () => {
    await openRides();

    await pressButton(/^Hairpins/);

    expect(screen.queryByRole("button", { name: /^(Edit|Delete) ride$/ })).toBeNull();
  });

  test("opens the route preview along its line", async () => {
    const { fakeApi, getPathname, advanceClock } = await openRides();
    await pressButton(/^Hairpins/);

    await pressButton("Ride it");
    await advanceClock(1000);

    expect(getPathname()).toBe("/route-preview");
    expect(fakeApi.getRequests("GET /community-rides/{ride_id}/route")).toHaveLength(1);
  });

  test("says when its author has removed it", async () => {
    const { fakeApi } = await openRides();
    await applyChange(() => fakeApi.state.rides.clear());

    await pressButton(/^Hairpins/);

    expect(screen.getByText("This ride is no longer available")).toBeOnTheScreen();
  });
});
