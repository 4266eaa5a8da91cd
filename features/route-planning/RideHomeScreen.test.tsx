import { screen } from "@testing-library/react-native";

import { fillPermissions } from "@/dev/devices/phone-state";
import type { PermissionKind, PermissionStatus } from "@/lib/adapters";
import { MONACO } from "@/test/fake-api/sample-map";
import { applyChange, pressButton, pressControl } from "@/test/screens/interactions";
import { getMapProps, renderLocatedApp } from "@/test/screens/render-ride";

const LONDON = { lat: 51.5072, lon: -0.1276 };

const getBadge = (label: string) =>
  screen.getByRole("button", { name: `Protection status: ${label}` });

function renderWithPermission(kind: PermissionKind, status: PermissionStatus) {
  const permissions = { ...fillPermissions("granted"), [kind]: status };
  return renderLocatedApp({ settings: { permissions } });
}

describe("coverage badge", () => {
  it("reads Protected in a covered country", async () => {
    await renderLocatedApp();

    expect(getBadge("Protected")).toBeVisible();
  });

  it("reads Outside covered area elsewhere", async () => {
    await renderLocatedApp({ position: LONDON });

    expect(getBadge("Outside covered area")).toBeVisible();
  });

  it("claims no protection before the first fix", async () => {
    await renderLocatedApp({ settings: { hasGps: false } });

    expect(getBadge("Finding you")).toBeVisible();
  });

  it("says that detection is unavailable without motion", async () => {
    await renderWithPermission("motion", "unavailable");

    expect(getBadge("Detection unavailable")).toBeVisible();
    expect(screen.getByRole("button", { name: "Ride without detection" })).toBeVisible();
  });

  it("opens the explanation of a problem", async () => {
    await renderLocatedApp({ position: LONDON });

    await pressButton(/Protection status/);

    expect(screen.getByText(/can’t promise rescue here/)).toBeVisible();
  });
});

describe("location permission", () => {
  it.each([
    ["denied", "Allow location to ride"],
    ["foreground_only", "Allow location all the time"],
    ["approximate", "Turn on precise location"],
  ] as const)("blocks the ride with the reason when it is %s", async (status, reason) => {
    await renderWithPermission("location", status);

    expect(screen.getByText(reason)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Start protected ride" })).toBeNull();
  });

  it("unblocks the ride once it is granted", async () => {
    await renderWithPermission("location", "denied");

    await pressButton("Allow location");

    expect(screen.getByRole("button", { name: "Start protected ride" })).toBeVisible();
  });

  it("opens the settings when the system no longer asks", async () => {
    const { phone } = await renderWithPermission("location", "blocked");

    await pressButton("Open Settings");

    expect(phone.store.getState().settingsOpenCount).toBe(1);
  });
});

describe("map", () => {
  it("stops following after a gesture", async () => {
    const { phone, advanceClock } = await renderLocatedApp();
    await applyChange(() => getMapProps().onGesture!());
    const { camera } = getMapProps();

    phone.motorcycle.moveBy(500);
    await advanceClock(2000);

    expect(getMapProps().camera).toBe(camera);
  });

  it("returns to a stationary rider on Recentre", async () => {
    await renderLocatedApp();
    await applyChange(() => getMapProps().onGesture!());
    const { camera } = getMapProps();

    await pressButton("Recentre");

    expect(getMapProps().camera).not.toBe(camera);
  });

  it("routes to a long press in the selected mode", async () => {
    await renderLocatedApp();
    await pressControl("radio", "Fast");

    await applyChange(() => getMapProps().onLongPress!(MONACO));

    expect(screen.getByRole("button", { name: "Route mode: Fast" })).toBeVisible();
    expect(screen.getByRole("button", { name: "Destination: Moyenne Corniche" })).toBeVisible();
  });
});
