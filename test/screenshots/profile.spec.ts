import { test } from "@/test/stack/fixtures";
import { createRider, openSignedInApp, SAMPLE_CONTACT, setOnline } from "@/test/stack/phone";
import { openTab, pressTopmostButton } from "@/test/stack/rider-steps";

import { capture, emulateSafeArea } from "./capture";
import { LONG_NAME } from "./sample-data";

test.beforeEach(({ phone }) => emulateSafeArea(phone));

const NOTES = "Allergic to penicillin. Asthma, inhaler in left pocket.";

test("profile and its screens", async ({ phone }) => {
  const profile = { blood_type: "O+", medical_notes: NOTES, consent_medical: true };
  await openSignedInApp(phone, (await createRider({ profile, contacts: [SAMPLE_CONTACT] })).email);
  await openTab(phone, "Profile");
  await capture(phone, "profile");

  for (const [button, name] of Object.entries({
    "Edit profile": "edit",
    Permissions: "permissions",
    "Message support": "support",
    "Map and data credits": "credits",
  })) {
    await pressTopmostButton(phone, button);
    await capture(phone, `profile-${name}`);
    await pressTopmostButton(phone, "Back");
  }

  await phone.getByRole("button", { name: "Sign out" }).scrollIntoViewIfNeeded();
  await capture(phone, "profile-end");
  await pressTopmostButton(phone, "Sign out");
  await capture(phone, "profile-sign-out");
  await pressTopmostButton(phone, "Stay signed in");

  await pressTopmostButton(phone, "Delete account");
  await capture(phone, "profile-delete-account");
  await pressTopmostButton(phone, "Delete my account");
  await capture(phone, "profile-delete-account-confirm");
  await pressTopmostButton(phone, "Delete forever");
  await phone.getByRole("heading", { name: "Sign in" }).waitFor();
  await capture(phone, "profile-deleted");
});

test("long text, a missing permission and no data link", async ({ phone }) => {
  const profile = {
    display_name: LONG_NAME,
    blood_type: "AB-",
    medical_notes: `${NOTES} `.repeat(5),
  };
  await openSignedInApp(phone, (await createRider({ profile })).email);
  await openTab(phone, "Profile");
  await phone.evaluate(() => window.simulator.setPermission("location", "foreground_only"));
  await capture(phone, "profile-long-text");
  await setOnline(phone, false);
  await capture(phone, "profile-offline");
  await phone.getByRole("switch", { name: "Bend warnings" }).click();
  await capture(phone, "profile-setting-failed");
});
