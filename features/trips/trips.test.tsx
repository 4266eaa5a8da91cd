import { fireEvent, screen } from "@testing-library/react-native";

import type { Trip } from "@/lib/api/types";
import { UNAVAILABLE } from "@/test/fake-api";
import { applyChange, pressButton, pressControl } from "@/test/screens/interactions";
import { renderApp } from "@/test/screens/render-app";

const PAGE_SIZE = 20;
const TRIP = { start_label: "Èze", end_label: "Roquebrune", distance_m: 16_500 };
const ROW_NAME = /^Èze to Roquebrune,/;

function openTrips(trips: Partial<Trip>[] = [TRIP]) {
  return renderApp({
    url: "/trips",
    prepare: ({ fakeApi, rider }) => trips.forEach((trip) => fakeApi.addTrip(rider, trip)),
  });
}

/** Opens a list of one page and one more trip, which is "Around Menton". */
function openTwoPages() {
  return openTrips([
    ...Array(PAGE_SIZE).fill(TRIP),
    { start_label: "Menton", end_label: "Menton" },
  ]);
}

async function scrollToEnd() {
  const row = screen.getAllByRole("button", { name: ROW_NAME })[0]!;
  await applyChange(() =>
    fireEvent.scroll(row, { nativeEvent: { contentOffset: { x: 0, y: 1300 } } }),
  );
}

describe("the list", () => {
  test("shows a trip's day, distance and duration", async () => {
    await openTrips();

    expect(screen.getByRole("button", { name: ROW_NAME })).toHaveAccessibleName(
      /(Today|Yesterday) · \d\d:\d\d, 16\.5 km, 30 min$/,
    );
  });

  test("totals the current month only", async () => {
    await openTrips([TRIP, TRIP, { ...TRIP, started_at: "2026-12-20T10:00:00Z" }]);

    expect(screen.getByText("January")).toBeOnTheScreen();
    expect(screen.getByText("33.0 km")).toBeOnTheScreen();
    expect(screen.getByText("60 min")).toBeOnTheScreen();
  });

  test("sends a rider without trips to the Ride tab", async () => {
    const { getPathname } = await openTrips([]);

    await pressButton("Go for a ride");

    expect(getPathname()).toBe("/");
  });

  test("loads the next page at its end", async () => {
    await openTwoPages();

    await scrollToEnd();

    expect(screen.getByText("Around Menton")).toBeOnTheScreen();
  });

  test("retries a next page that failed", async () => {
    const { fakeApi } = await openTwoPages();
    fakeApi.setFault("GET /trips", UNAVAILABLE);
    await scrollToEnd();
    fakeApi.setFault("GET /trips", null);

    await pressButton("Retry");

    expect(screen.getByText("Around Menton")).toBeOnTheScreen();
  });

  test("retries a failed first load", async () => {
    const { fakeApi } = await renderApp({
      url: "/trips",
      prepare: ({ fakeApi }) => fakeApi.setFault("GET /trips", UNAVAILABLE),
    });
    fakeApi.setFault("GET /trips", null);

    await pressButton("Try again");

    expect(screen.getByText("No trips yet")).toBeOnTheScreen();
  });

  test("keeps its trips offline", async () => {
    const { fakeApi } = await openTrips();
    await pressControl("tab", "Profile");
    await applyChange(() => fakeApi.setOnline(false));

    await pressControl("tab", "Trips");

    expect(screen.getByText(/This is what was last saved/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: ROW_NAME })).toBeOnTheScreen();
  });
});

describe("deleting a trip", () => {
  test("removes its row and its share of the totals", async () => {
    await openTrips([TRIP, { start_label: "Monaco", end_label: "Menton", distance_m: 9000 }]);
    await pressButton("Delete Èze to Roquebrune");

    await pressButton("Delete");

    expect(screen.queryByRole("button", { name: ROW_NAME })).toBeNull();
    expect(screen.queryByText("25.5 km")).toBeNull();
  });

  test("can be cancelled", async () => {
    const { fakeApi } = await openTrips();
    await pressButton("Delete Èze to Roquebrune");

    await pressButton("Cancel");

    expect(fakeApi.state.trips.size).toBe(1);
  });

  test("shows the server's refusal", async () => {
    const { fakeApi } = await openTrips();
    fakeApi.setFault("DELETE /trips/{trip_id}", UNAVAILABLE);
    await pressButton("Delete Èze to Roquebrune");

    await pressButton("Delete");

    expect(screen.getByRole("alert")).toHaveTextContent(UNAVAILABLE.body.message);
  });

  test("from its detail returns to the list", async () => {
    await openTrips();
    await pressButton(ROW_NAME);
    await pressButton("Delete trip");

    await pressButton("Delete");

    expect(screen.getByText("No trips yet")).toBeOnTheScreen();
  });
});

test("a trip without a fix cannot be published", async () => {
  await renderApp({
    url: "/trips",
    prepare: ({ fakeApi, rider }) => fakeApi.addTrip(rider, {}, []),
  });

  await pressButton(/^Trip without GPS,/);

  expect(screen.getByText(/there is no trail to show/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Publish as a ride" })).toBeNull();
});
