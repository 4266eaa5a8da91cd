import { PLACES } from "@/dev/simulator/places";
import { test } from "@/test/stack/fixtures";
import { callApi, setOnline } from "@/test/stack/phone";
import { openRoutesTo, pressButton } from "@/test/stack/rider-steps";

import { capture } from "./capture";
import { openRideTab } from "./ride-steps";

test("Ride tab to Trip start sheet", async ({ phone }) => {
  await openRideTab(phone);
  await capture(phone, "planning-home");
  await pressButton(phone, /^Protection status/);
  await capture(phone, "planning-protection");
  await pressButton(phone, "Done");

  await openRoutesTo(phone, "Roquebrune-Cap-Martin");
  await phone.getByRole("button", { name: "Go", exact: true }).waitFor();
  await capture(phone, "planning-routes");
  await pressButton(phone, /^Route mode/);
  await capture(phone, "planning-mode-menu");
  await phone.getByRole("radio", { name: /^Fun,/ }).click();

  await phone.emulateMedia({ colorScheme: "dark" });
  await capture(phone, "planning-routes-dark");
  await phone.emulateMedia({ colorScheme: "light" });
  await pressButton(phone, "Go");
  await capture(phone, "planning-start-sheet");
});

test("search and route errors", async ({ phone }) => {
  await openRideTab(phone);
  await pressButton(phone, "Where to?");
  await capture(phone, "planning-search-first-use");
  await phone.getByRole("searchbox").fill("zzqx");
  await phone.getByText("No places found").waitFor();
  await capture(phone, "planning-search-empty");
  await phone.getByRole("searchbox").fill("mon");
  await phone.getByText("No road data").first().waitFor();
  await capture(phone, "planning-search-results");

  await setOnline(phone, false);
  await phone.getByRole("searchbox").fill("mona");
  await capture(phone, "planning-search-offline");
  await phone
    .getByRole("button", { name: /^Monaco/ })
    .first()
    .click();
  await capture(phone, "planning-routes-offline");

  await setOnline(phone, true);
  await pressButton(phone, /^Start point/);
  await capture(phone, "planning-search-start-point");
  await phone.getByRole("searchbox").fill("Grenoble");
  await phone
    .getByRole("button", { name: /^Grenoble/ })
    .first()
    .click();
  await phone.getByText("No road data here").waitFor();
  await capture(phone, "planning-routes-no-road-data");

  await phone.route("**/routes?*", () => {});
  await pressButton(phone, /^Start point/);
  await phone.getByRole("searchbox").fill("Turbie");
  await phone
    .getByRole("button", { name: /^La Turbie/ })
    .first()
    .click();
  await capture(phone, "planning-routes-loading");
});

test("Ride tab without full protection", async ({ phone }) => {
  await openRideTab(phone, {}, { position: PLACES.london });
  await capture(phone, "planning-home-outside-coverage");
  await phone.evaluate(() => window.simulator.setPermission("motion", "blocked"));
  await capture(phone, "planning-home-no-motion");
  await pressButton(phone, /^Protection status/);
  await capture(phone, "planning-protection-problems");
  await pressButton(phone, "Done");

  await phone.evaluate(() => window.simulator.setPermission("location", "foreground_only"));
  await capture(phone, "planning-home-blocked");
  await phone.evaluate(() => window.simulator.setPermission("location", "granted"));
  await pressButton(phone, "Ride without detection");
  await capture(phone, "planning-start-sheet-no-contacts");
});

test("community ride preview", async ({ phone }) => {
  const { token } = await openRideTab(phone);
  const { items } = await callApi(token, "GET", "/community-rides");
  await phone.goto(new URL(`/route-preview?communityRideId=${items[0].id}`, phone.url()).href);
  await phone.getByRole("button", { name: "Go", exact: true }).waitFor();
  await capture(phone, "planning-routes-community");
});
