import type { Page } from "@playwright/test";

import { listViolations } from "@/test/stack/accessibility";
import { expect, test as baseTest } from "@/test/stack/fixtures";
import { createSharedTrip } from "@/test/stack/shared-trips";

const LA_TURBIE = { lat: 43.7455, lon: 7.401 };
const EZE = { lat: 43.728, lon: 7.3615 };
const NO_LONGER_SHARED = "This trip is no longer shared";

const test = baseTest.extend<{ trip: Awaited<ReturnType<typeof createSharedTrip>> }>({
  /** A shared trip in La Turbie, open in `phone`. */
  trip: async ({ phone }, provide) => {
    const trip = await createSharedTrip();
    await trip.uploadPoints([LA_TURBIE]);
    await phone.goto(trip.url);
    await phone.getByText("Near La Turbie").waitFor();
    await provide(trip);
  },
});

/** Reloads the page with its timers stopped, so that only an event can update it. */
async function stopPolling(page: Page) {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  const refetchOnConnect = page.waitForResponse("**/state");
  await page.reload();
  await refetchOnConnect;
}

test("a new position arrives by event", async ({ phone, trip }) => {
  await stopPolling(phone);

  await trip.uploadPoints([EZE]);

  await expect(phone.getByText("Near Èze")).toBeVisible();
});

test("a new position arrives by polling when the socket is silent", async ({ phone, trip }) => {
  await phone.routeWebSocket(/socket\.io/, () => {});
  await phone.reload();

  await trip.uploadPoints([EZE]);

  await expect(phone.getByText("Near Èze")).toBeVisible();
});

test("the page says when it is out of date, and catches up", async ({ phone, trip }) => {
  await phone.route("**/state", (route) => route.abort());
  await trip.uploadPoints([EZE]);
  await expect(phone.getByText("Connection lost")).toBeVisible();

  await phone.unroute("**/state");

  await expect(phone.getByText("Near Èze")).toBeVisible();
  await expect(phone.getByText("Connection lost")).toBeHidden();
});

test("a crash shows an alert until it is cancelled", async ({ phone, trip }) => {
  await trip.reportCrash(LA_TURBIE);
  await expect(phone.getByRole("alert")).toContainText("Camille Roux may have crashed");

  await trip.cancelAlert();

  await expect(phone.getByText("The crash alert was cancelled.")).toBeVisible();
  await expect(phone.getByRole("alert")).toBeHidden();
});

test("arriving removes the position from the page", async ({ phone, trip }) => {
  await trip.end(true);

  await expect(phone.getByText("Arrived", { exact: true })).toBeVisible();
  await expect(phone.locator(".leaflet-marker-icon, .leaflet-tile")).toHaveCount(0);
});

test("revoking the link removes the rider's name", async ({ phone, trip }) => {
  await trip.revokeLink();

  await expect(phone.getByRole("heading", { name: NO_LONGER_SHARED })).toBeVisible();
  await expect(phone.getByText("Camille")).toHaveCount(0);
});

test("a link opened before the server knows it goes live", async ({ phone, trip }) => {
  await trip.revokeLink();
  await phone.getByRole("heading", { name: NO_LONGER_SHARED }).waitFor();

  await trip.restoreLink();

  await expect(phone.getByText("Near La Turbie")).toBeVisible({ timeout: 40_000 });
  await expect(phone.locator(".map-marker")).toBeVisible();
});

test("markup in the rider's name stays text", async ({ phone }) => {
  const name = "</script><img src=x> 李雷";
  const trip = await createSharedTrip({ profile: { display_name: name } });

  await phone.goto(trip.url);

  await expect(phone.getByRole("heading", { name })).toBeVisible();
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds no violation in the ${colorScheme} scheme`, async ({ phone, trip }) => {
    await phone.emulateMedia({ colorScheme });
    await phone.reload();
    expect(await listViolations(phone)).toEqual([]);

    await trip.reportCrash(LA_TURBIE);
    await phone.getByRole("alert").waitFor();
    expect(await listViolations(phone)).toEqual([]);

    await trip.cancelAlert();
    await trip.end(false);
    await phone.getByRole("heading", { name: NO_LONGER_SHARED }).waitFor();
    expect(await listViolations(phone)).toEqual([]);
  });
}
