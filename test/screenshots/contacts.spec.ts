import type { Page } from "@playwright/test";

import { test } from "@/test/stack/fixtures";
import { createRider, openSignedInApp, setOnline } from "@/test/stack/phone";
import { fillField, openTab, pressTopmostButton } from "@/test/stack/rider-steps";

import { failRequests, stallRequests } from "./api-stubs";
import { capture, emulateSafeArea } from "./capture";
import { LONG_NAME } from "./sample-data";

test.beforeEach(({ phone }) => emulateSafeArea(phone));

async function openContacts(phone: Page, names: string[] = []) {
  const contacts = names.map((name, index) => ({
    name,
    phone_e164: `+3363998410${index}`,
    share_enabled: index !== 2,
  }));
  await openSignedInApp(phone, (await createRider({ contacts })).email);
  await openTab(phone, "Profile");
  await pressTopmostButton(phone, /^Contacts/);
}

test("first contact", async ({ phone }) => {
  await openContacts(phone);
  await capture(phone, "contacts-empty");
  await pressTopmostButton(phone, "Add a contact");
  await fillField(phone, "Name", "Léa Moreau");
  await fillField(phone, "Mobile number", "+33639984107");
  await capture(phone, "contacts-new");
  await pressTopmostButton(phone, "Back");
  await capture(phone, "contacts-discard");
  await pressTopmostButton(phone, "Keep editing");
  await phone.evaluate(() => window.simulator.setPermission("sms", "denied"));
  await pressTopmostButton(phone, "Save contact");
  await capture(phone, "contacts-sms-denied");
});

test("five contacts", async ({ phone }) => {
  await openContacts(phone, ["Zoë O'Brien", LONG_NAME, "李雷", "<script>", "Hugo Vasseur"]);
  await capture(phone, "contacts-full");
  await setOnline(phone, false);
  await capture(phone, "contacts-offline");
  await pressTopmostButton(phone, `Edit ${LONG_NAME}`);
  await pressTopmostButton(phone, "Save contact");
  await capture(phone, "contacts-edit-failed");
  await pressTopmostButton(phone, "Delete contact");
  await capture(phone, "contacts-delete");
  await setOnline(phone, true);
  await pressTopmostButton(phone, "Delete");
  await phone.getByText("4 of 5").last().waitFor();
  await capture(phone, "contacts-deleted");
});

test("failed load", async ({ phone }) => {
  await failRequests(phone, "/contacts");
  await openContacts(phone);
  await capture(phone, "contacts-error");
  await stallRequests(phone, "/contacts");
  await pressTopmostButton(phone, "Try again");
  await capture(phone, "contacts-loading");
});
