import { screen } from "@testing-library/react-native";

import { applyChange, enterText, pressButton } from "@/test/screens/interactions";
import { renderLocatedApp } from "@/test/screens/render-ride";

const DEBOUNCE_MS = 200;

async function renderSearch() {
  const app = await renderLocatedApp();
  await pressButton("Where to?");
  return app;
}

async function searchFor(text: string, label = "Where to?") {
  await enterText(label, text);
  await applyChange(() => jest.advanceTimersByTimeAsync(DEBOUNCE_MS));
}

describe("SearchScreen", () => {
  it("opens the routes to the chosen place", async () => {
    await renderSearch();
    await searchFor("roque");

    await pressButton(/^Roquebrune/);

    expect(
      screen.getByRole("button", { name: "Destination: Roquebrune-Cap-Martin" }),
    ).toBeVisible();
  });

  it("sends one request for a burst of typing", async () => {
    const { fakeApi } = await renderSearch();
    await searchFor("mo");
    const requestCount = fakeApi.getRequests("GET /places").length;

    await enterText("Where to?", "mon");
    await searchFor("mona");

    expect(fakeApi.getRequests("GET /places")).toHaveLength(requestCount + 1);
  });

  it("marks a place without road data", async () => {
    await renderSearch();

    await searchFor("munchen");

    expect(screen.getByText("No road data")).toBeVisible();
  });

  it("says when nothing matches", async () => {
    await renderSearch();

    await searchFor("<script>");

    expect(screen.getByText(/Nothing matches “<script>”/)).toBeVisible();
  });

  it("lists a chosen destination as recent", async () => {
    await renderSearch();
    await searchFor("monaco");
    await pressButton(/^Monaco/);
    await pressButton("Back");

    await pressButton("Where to?");

    expect(screen.getByRole("button", { name: /^Monaco/ })).toBeVisible();
  });

  it("shows saved matches with a retry banner when offline", async () => {
    const { fakeApi } = await renderSearch();
    await searchFor("turbie");
    await applyChange(() => fakeApi.setOnline(false));

    await searchFor("LA TUR");

    expect(screen.getByRole("button", { name: /^La Turbie/ })).toBeVisible();
    expect(screen.getByRole("button", { name: "Retry" })).toBeVisible();
  });

  it("recovers from a failure on Try again", async () => {
    const { fakeApi } = await renderSearch();
    fakeApi.setFault("GET /places", { status: 500, body: null });
    await searchFor("monaco");
    fakeApi.setFault("GET /places", null);

    await pressButton("Try again");

    expect(screen.getByRole("button", { name: /^Monaco/ })).toBeVisible();
  });

  describe("for the start point", () => {
    async function chooseStartPoint() {
      await renderSearch();
      await searchFor("monaco");
      await pressButton(/^Monaco/);
      await pressButton(/^Start point/);
      await searchFor("turbie", "Start from");
      await pressButton(/^La Turbie/);
    }

    it("changes the start and keeps the destination", async () => {
      await chooseStartPoint();

      expect(screen.getByRole("button", { name: "Start point: La Turbie" })).toBeVisible();
      expect(screen.getByRole("button", { name: "Destination: Monaco" })).toBeVisible();
    });

    it("returns to the rider's position", async () => {
      await chooseStartPoint();
      await pressButton(/^Start point/);

      await pressButton("Your position");

      expect(
        screen.getByRole("button", { name: "Start point: Your position · Èze" }),
      ).toBeVisible();
    });
  });
});
