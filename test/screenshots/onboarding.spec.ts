import type { Page } from "@playwright/test";

import { test } from "@/test/stack/fixtures";
import { openApp } from "@/test/stack/phone";
import { fillField, pressTopmostButton } from "@/test/stack/rider-steps";
import { createEmail, receiveCode } from "@/test/stack/stack";

import { capture, emulateSafeArea } from "./capture";

test.beforeEach(({ phone }) => emulateSafeArea(phone));

async function openOnboarding(phone: Page) {
  const email = createEmail();
  await openApp(phone);
  await fillField(phone, "Email", email);
  await fillField(
    phone,
    "6-digit code",
    await receiveCode(email, () => pressTopmostButton(phone, "Send my code")),
  );
  await phone.getByText("Step 1 of 3").waitFor();
}

test("refused permissions", async ({ phone }) => {
  await openOnboarding(phone);
  await phone.evaluate(() => {
    window.simulator.setPermission("location", "blocked");
    window.simulator.setPermission("motion", "unavailable");
    window.simulator.setPermission("notifications", "denied");
  });
  await capture(phone, "onboarding-permissions-refused");
});

test("unanswered permission prompt", async ({ phone }) => {
  await openOnboarding(phone);
  await phone.evaluate(() => {
    window.simulator.phone.adapters.permissions.request = () => new Promise(() => {});
  });
  await pressTopmostButton(phone, "Allow location");
  await capture(phone, "onboarding-permissions-asking");
});

test("the three steps", async ({ phone }) => {
  await openOnboarding(phone);
  await capture(phone, "onboarding-permissions");
  for (const kind of ["location", "motion", "notifications"])
    await pressTopmostButton(phone, `Allow ${kind}`);
  await capture(phone, "onboarding-permissions-granted");

  await pressTopmostButton(phone, "Continue");
  await capture(phone, "onboarding-profile");
  await fillField(phone, "Mobile number", "0639");
  await pressTopmostButton(phone, "Continue");
  await capture(phone, "onboarding-profile-invalid");
  await pressTopmostButton(phone, /^Country/);
  await capture(phone, "onboarding-country");
  await fillField(phone, "Search by name or code", "qq");
  await capture(phone, "onboarding-country-no-match");
  await fillField(phone, "Search by name or code", "fr");
  await phone.getByRole("radio", { name: "France" }).click();

  await fillField(phone, "Name", "Camille Roux");
  await fillField(phone, "Mobile number", "0639981248");
  await phone.getByRole("radio", { name: "O+" }).click();
  await fillField(phone, "Medical notes (optional)", "Allergic to penicillin.");
  await pressTopmostButton(phone, "Continue");
  await capture(phone, "onboarding-medical-consent");
  await pressTopmostButton(phone, "Yes, show it");

  await phone.getByText("Step 3 of 3").waitFor();
  await capture(phone, "onboarding-contacts");
  await phone.evaluate(() => window.simulator.setPermission("sms", "unavailable"));
  await capture(phone, "onboarding-contacts-iphone");
  await pressTopmostButton(phone, "Skip for now");
  await phone.getByRole("tab", { name: "Profile" }).waitFor();
});
