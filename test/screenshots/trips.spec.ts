import { randomUUID } from "node:crypto";

import { test } from "@/test/stack/fixtures";
import {
  callApi,
  createRider,
  openSignedInApp,
  SAMPLE_CONTACT,
  setOnline,
} from "@/test/stack/phone";
import { openTab, pressTopmostButton } from "@/test/stack/rider-steps";

import { failRequests, stallRequests } from "./api-stubs";
import { capture, emulateSafeArea } from "./capture";
import { createTrip, getCoastLine } from "./sample-data";

test.beforeEach(({ phone }) => emulateSafeArea(phone));

test("list and detail", async ({ phone }) => {
  const { email, token } = await createRider();
  const line = await getCoastLine(token);
  const tripId = await createTrip(token, line, 0);
  await createTrip(token, line.slice(80, 330).reverse(), 1);
  await createTrip(token, line.slice(-260), 3);
  await createTrip(token, (await getCoastLine(token, "fast")).reverse(), 6);
  await createTrip(token, [], 8);
  const contact = await callApi(token, "POST", "/contacts", SAMPLE_CONTACT);
  const message = { contact_id: contact.id, kind: "start", status: "sent" };
  await callApi(token, "PUT", `/trips/${tripId}/share-messages/${randomUUID()}`, message);

  await openSignedInApp(phone, email);
  await openTab(phone, "Trips");
  await phone.getByText("Time riding").waitFor();
  await capture(phone, "trips");
  await pressTopmostButton(phone, /^Èze to Roquebrune/);
  await capture(phone, "trips-detail");
  await pressTopmostButton(phone, "Delete trip");
  await capture(phone, "trips-delete");
  await pressTopmostButton(phone, "Delete");
  await pressTopmostButton(phone, /^Trip without GPS/);
  await capture(phone, "trips-detail-no-gps");
  await pressTopmostButton(phone, "Back");
  await setOnline(phone, false);
  await phone.getByText("You’re offline").scrollIntoViewIfNeeded();
  await capture(phone, "trips-offline");
});

test("failed next page", async ({ phone }) => {
  const { email, token } = await createRider();
  await createTrip(token, await getCoastLine(token), 0);
  const { items } = await callApi(token, "GET", "/trips");
  await openSignedInApp(phone, email);
  await failRequests(phone, "/trips");
  await phone.route(
    ({ pathname, searchParams }) => pathname === "/trips" && !searchParams.has("cursor"),
    (route) => route.fulfill({ json: { items, next_cursor: "next" } }),
  );
  await openTab(phone, "Trips");
  await phone.getByRole("button", { name: "Retry" }).waitFor();
  await capture(phone, "trips-next-page-error");
});

test("no trips", async ({ phone }) => {
  await openSignedInApp(phone, (await createRider()).email);
  await openTab(phone, "Trips");
  await capture(phone, "trips-empty");
});

test("failed load", async ({ phone }) => {
  await openSignedInApp(phone, (await createRider()).email);
  await failRequests(phone, "/trips");
  await openTab(phone, "Trips");
  await capture(phone, "trips-error");
  await stallRequests(phone, "/trips");
  await pressTopmostButton(phone, "Try again");
  await capture(phone, "trips-loading");
});
