import { test } from "@/test/stack/fixtures";
import { createRider, openSignedInApp, setOnline } from "@/test/stack/phone";

import {
  clickButton,
  createTrip,
  failRequests,
  fillField,
  getCoastLine,
  LONG_NAME,
  openTab,
  stallRequests,
  stubResponse,
} from "./account-helpers";
import { capture, emulateSafeArea } from "./capture";

test.beforeEach(({ phone }) => emulateSafeArea(phone));

const RIDE_PATH = /^\/community-rides\/[\da-f-]{36}$/;

test("list, filters and detail", async ({ phone }) => {
  await openSignedInApp(phone, (await createRider()).email);
  await openTab(phone, "Rides");
  const cards = phone.getByRole("button", { name: /bend score/ });
  await cards.first().waitFor();
  await capture(phone, "rides");
  await cards.first().click();
  await capture(phone, "rides-detail");
  await clickButton(phone, "Back");
  await stubResponse(phone, RIDE_PATH, { code: "not_found", message: "Not found." }, 404);
  await cards.nth(1).click();
  await capture(phone, "rides-detail-removed");
  await clickButton(phone, "Go back");

  await clickButton(phone, "Region");
  await capture(phone, "rides-filter");
  await phone.getByRole("radio").last().click();
  await clickButton(phone, "Length");
  await phone.getByRole("radio", { name: "Over 100 km" }).click();
  await capture(phone, "rides-no-match");
  await clickButton(phone, "Clear filters");
  await setOnline(phone, false);
  await capture(phone, "rides-offline");
});

test("failed load", async ({ phone }) => {
  await openSignedInApp(phone, (await createRider()).email);
  await failRequests(phone, "/community-rides");
  await openTab(phone, "Rides");
  await capture(phone, "rides-error");
  await stallRequests(phone, "/community-rides");
  await clickButton(phone, "Try again");
  await capture(phone, "rides-loading");
});

test("publish, edit and delete", async ({ phone }) => {
  const { email, token } = await createRider({ profile: { display_name: LONG_NAME } });
  const line = await getCoastLine(token);
  await createTrip(token, line, 0);
  await createTrip(token, line.slice(0, 30), 2);
  await openSignedInApp(phone, email);
  await openTab(phone, "Rides");
  await phone.getByRole("checkbox", { name: "Mine" }).click();
  await capture(phone, "rides-empty");

  await clickButton(phone, "Publish");
  await capture(phone, "rides-choose-trip");
  await clickButton(phone, /\d m, /);
  await capture(phone, "rides-publish-too-short");
  await clickButton(phone, "Go back");
  await clickButton(phone, /^Èze to/);
  await phone.getByText("Publish your rides?").waitFor();
  await capture(phone, "rides-publish-consent");
  await clickButton(phone, "Allow publishing");
  await capture(phone, "rides-publish");

  await fillField(
    phone,
    "Title",
    "Every corniche from Èze to Roquebrune, with all the hairpins above Cap-d’Ail",
  );
  await fillField(
    phone,
    "Description (optional)",
    "Watch for gravel in the third bend. ".repeat(20),
  );
  await phone.getByRole("radio", { name: "Private" }).click();
  await capture(phone, "rides-publish-filled");
  await clickButton(phone, "Publish ride");
  await phone.getByText("Saved as a private ride").waitFor({ state: "visible" });
  await phone.getByText("Saved as a private ride").waitFor({ state: "hidden" });
  await capture(phone, "rides-detail-own-long-text");
  await clickButton(phone, "Edit ride");
  await capture(phone, "rides-edit");
  await clickButton(phone, "Back");
  await clickButton(phone, "Delete ride");
  await capture(phone, "rides-delete");
  await clickButton(phone, "Cancel");
  await clickButton(phone, "Back");
  await capture(phone, "rides-mine");
});
