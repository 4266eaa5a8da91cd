import { test } from "@/test/stack/fixtures";
import { createRider, openSignedInApp, setOnline } from "@/test/stack/phone";
import { fillField, openTab, pressTopmostButton } from "@/test/stack/rider-steps";

import { failRequests, stallRequests, stubResponse } from "./api-stubs";
import { capture, emulateSafeArea } from "./capture";
import { createTrip, getCoastLine, LONG_NAME } from "./sample-data";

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
  await pressTopmostButton(phone, "Back");
  await stubResponse(phone, RIDE_PATH, { code: "not_found", message: "Not found." }, 404);
  await cards.nth(1).click();
  await capture(phone, "rides-detail-removed");
  await pressTopmostButton(phone, "Go back");

  await pressTopmostButton(phone, "Region");
  await capture(phone, "rides-filter");
  await phone.getByRole("radio").last().click();
  await pressTopmostButton(phone, "Length");
  await phone.getByRole("radio", { name: "Over 100 km" }).click();
  await capture(phone, "rides-no-match");
  await pressTopmostButton(phone, "Clear filters");
  await setOnline(phone, false);
  await capture(phone, "rides-offline");
});

test("failed load", async ({ phone }) => {
  await openSignedInApp(phone, (await createRider()).email);
  await failRequests(phone, "/community-rides");
  await openTab(phone, "Rides");
  await capture(phone, "rides-error");
  await stallRequests(phone, "/community-rides");
  await pressTopmostButton(phone, "Try again");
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

  await pressTopmostButton(phone, "Publish");
  await capture(phone, "rides-choose-trip");
  await pressTopmostButton(phone, /\d m, /);
  await capture(phone, "rides-publish-too-short");
  await pressTopmostButton(phone, "Go back");
  await pressTopmostButton(phone, /^Èze to/);
  await phone.getByText("Publish your rides?").waitFor();
  await capture(phone, "rides-publish-consent");
  await pressTopmostButton(phone, "Allow publishing");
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
  await pressTopmostButton(phone, "Publish ride");
  await phone.getByText("Saved as a private ride").waitFor({ state: "visible" });
  await phone.getByText("Saved as a private ride").waitFor({ state: "hidden" });
  await capture(phone, "rides-detail-own-long-text");
  await pressTopmostButton(phone, "Edit ride");
  await capture(phone, "rides-edit");
  await pressTopmostButton(phone, "Back");
  await pressTopmostButton(phone, "Delete ride");
  await capture(phone, "rides-delete");
  await pressTopmostButton(phone, "Cancel");
  await pressTopmostButton(phone, "Back");
  await capture(phone, "rides-mine");
});
