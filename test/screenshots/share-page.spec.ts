import { DESK_SIZE } from "@/test/stack/console";
import { test } from "@/test/stack/fixtures";
import { createSharedTrip } from "@/test/stack/shared-trips";

import { capture } from "./capture";

const LONG_NAME = "Maria-Auxiliadora de Albuquerque Vasconcelos Schwarzenberg";
const NO_SIGNAL_TIMEOUT_MS = 80_000;

test.describe.configure({ timeout: 300_000 });

test("contact page through a ride", async ({ phone }) => {
  const trip = await createSharedTrip();
  await phone.goto(trip.url);
  await capture(phone, "share-waiting");
  const position = await trip.uploadSampleRide();
  await phone.getByText(/^Near /).waitFor();
  await capture(phone, "share-riding");
  await phone.getByText("No signal since").waitFor({ timeout: NO_SIGNAL_TIMEOUT_MS });
  await capture(phone, "share-no-signal");
  await trip.reportCrash(position);
  await phone.getByRole("link", { name: "Call 112" }).waitFor();
  await capture(phone, "share-incident");
  await trip.cancelAlert();
  await phone.getByText("alert was cancelled").waitFor();
  await capture(phone, "share-alert-cancelled");
  await trip.end(true);
  await phone.getByText("Arrived", { exact: true }).waitFor();
  await capture(phone, "share-arrived");
  await phone.goto(`${trip.url}x`);
  await capture(phone, "share-unavailable");
});

test("contact page in the dark, with a long name, outside the region", async ({ phone }) => {
  const trip = await createSharedTrip({ profile: { display_name: LONG_NAME } });
  await trip.uploadPoints([{ lat: 47.14, lon: 9.52 }]);
  await phone.emulateMedia({ colorScheme: "dark" });
  await phone.goto(trip.url);
  await phone.route("**/state", (route) => route.abort());
  await phone.getByText("Connection lost").waitFor();
  await capture(phone, "share-dark-offline");
  await phone.unroute("**/state");
  await trip.reportCrash({ lat: 47.14, lon: 9.52 });
  await phone.getByRole("link", { name: "Call 112" }).waitFor();
  await capture(phone, "share-dark-uncovered-incident");
  await trip.cancelAlert();
  await trip.end(false);
  await phone.getByText("Ended", { exact: true }).waitFor();
  await capture(phone, "share-dark-ended");
});

test("contact page on a desktop", async ({ phone, viewport }) => {
  test.skip(viewport?.width !== 390, "One project is enough for a size of its own");
  const trip = await createSharedTrip();
  const position = await trip.uploadSampleRide();
  await phone.setViewportSize(DESK_SIZE);
  await phone.goto(trip.url);
  await capture(phone, "share-riding");
  await trip.reportCrash(position);
  await phone.getByRole("link", { name: "Call 112" }).waitFor();
  await capture(phone, "share-incident");
  await trip.cancelAlert();
});
