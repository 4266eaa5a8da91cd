import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { MONACO } from "@/test/fake-api/sample-map";
import { applyChange, pressButton, pressControl } from "@/test/screens/interactions";
import { getMapProps, renderLocatedApp } from "@/test/screens/render-ride";

const PREVIEW_URL = `/route-preview?toLat=${MONACO.lat}&toLon=${MONACO.lon}&toName=Monaco`;

function renderPreview(options: Parameters<typeof renderLocatedApp>[0] = {}) {
  return renderLocatedApp({ url: PREVIEW_URL, rider: { share_default: false }, ...options });
}

const getSelectedOption = () => screen.getByRole("radio", { checked: true });

describe("RoutePreviewScreen", () => {
  it("lists each option with its duration, distance and bend score", async () => {
    await renderPreview();

    expect(
      screen.getAllByRole("radio", { name: /\d min, [\d.]+ km, bend score \d+$/ }),
    ).toHaveLength(3);
  });

  it("selects the best route of a new mode", async () => {
    await renderPreview();
    await pressControl("radio", /^Grande Corniche/);

    await pressButton("Route mode: Fun");
    await pressControl("radio", /^Fast/);

    expect(getSelectedOption()).toHaveAccessibleName(/^Moyenne Corniche/);
  });

  it("selects a route by its label on the map", async () => {
    await renderPreview();

    await applyChange(() => getMapProps().markers.at(-1)!.onPress!());

    expect(getSelectedOption()).toHaveAccessibleName(/^Moyenne Corniche/);
  });

  it("starts the ride on the selected route", async () => {
    const { services } = await renderPreview();
    await pressControl("radio", /^Grande Corniche/);

    await pressButton("Go");

    expect(services.trip.store.getState().trip?.plan).toMatchObject({
      mode: "fun",
      destination: { name: "Monaco" },
      route: { name: "Grande Corniche" },
    });
  });

  it("does not reload while the rider moves", async () => {
    const { fakeApi, phone, advanceClock } = await renderPreview();

    phone.motorcycle.moveBy(500);
    await advanceClock(5000);

    expect(fakeApi.getRequests("GET /routes")).toHaveLength(1);
  });

  it.each([
    ["no_road_data", "No road data here"],
    ["no_route", "No road connects these places"],
    ["same_endpoints", "You’re already there"],
    ["too_far", "Too far for one route"],
  ])("explains the error %s", async (code, title) => {
    const fault = { status: 422, body: { code, message: "Refused." } };
    await renderPreview({ prepare: ({ fakeApi }) => fakeApi.setFault("GET /routes", fault) });

    expect(screen.getByText(title)).toBeVisible();
  });

  it.each([
    ["from", "Change start"],
    ["to", "Change destination"],
  ])("offers to change the end that has no road data: %s", async (end, buttonName) => {
    const body = { code: "no_road_data", message: "Refused.", fields: { [end]: "Refused." } };
    await renderPreview({
      prepare: ({ fakeApi }) => fakeApi.setFault("GET /routes", { status: 422, body }),
    });

    expect(screen.getByRole("button", { name: buttonName })).toBeVisible();
  });

  it("offers a ride without a route when maps are unavailable", async () => {
    const fault = { status: 503, body: { code: "maps_unavailable", message: "Maps are down." } };
    const { getPathname } = await renderPreview({
      prepare: ({ fakeApi }) => fakeApi.setFault("GET /routes", fault),
    });

    await pressButton("Ride without a route");

    expect(getPathname()).toBe("/active-trip");
  });

  it("keeps saved routes, with a retry banner, when a refresh fails", async () => {
    const { fakeApi, services } = await renderPreview();
    await applyChange(() => fakeApi.setOnline(false));

    await applyChange(() => services.queryClient.invalidateQueries());

    expect(screen.getByRole("button", { name: "Retry" })).toBeVisible();
    expect(screen.getByRole("button", { name: "Go" })).toBeVisible();
  });

  it("offers a start point while there is no position", async () => {
    await renderPreview({ settings: { hasGps: false } });

    expect(screen.getByRole("button", { name: "Choose a start point" })).toBeVisible();
  });

  it("opens the search for a link with malformed coordinates", async () => {
    const { getPathname } = await renderPreview({ url: "/route-preview?toLat=91&toLon=x" });

    expect(getPathname()).toBe("/search");
  });

  it("starts a community ride on its published line", async () => {
    const { fakeApi, rider, services } = await renderPreview({ url: "/" });
    const { id, title } = fakeApi.addCommunityRide(rider);
    await applyChange(() => router.push(`/route-preview?communityRideId=${id}`));

    await pressButton("Go");

    expect(services.trip.store.getState().trip?.plan).toMatchObject({
      communityRideId: id,
      destination: { name: title },
    });
  });
});
