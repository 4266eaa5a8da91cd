import type { Page } from "@playwright/test";

import { test } from "@/test/stack/fixtures";
import { openApp } from "@/test/stack/phone";
import { createEmail, receiveCode } from "@/test/stack/stack";

import { clickButton, fillField } from "./account-helpers";
import { capture, emulateSafeArea } from "./capture";

test.beforeEach(({ phone }) => emulateSafeArea(phone));

async function openOnboarding(phone: Page) {
  const email = createEmail();
  await openApp(phone);
  await fillField(phone, "Email", email);
  await fillField(
    phone,
    "6-digit code",
    await receiveCode(email, () => clickButton(phone, "Send my code")),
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

test("the three steps", async ({ phone }) => {
  await openOnboarding(phone);
  await capture(phone, "onboarding-permissions");
  for (const kind of ["location", "motion", "notifications"])
    await clickButton(phone, `Allow ${kind}`);
  await capture(phone, "onboarding-permissions-granted");

  await clickButton(phone, "Continue");
  await capture(phone, "onboarding-profile");
  await fillField(phone, "Mobile number", "0639");
  await clickButton(phone, "Continue");
  await capture(phone, "onboarding-profile-invalid");
  await clickButton(phone, /^Country/);
  await capture(phone, "onboarding-country");
  await phone.getByRole("radio", { name: "France" }).click();

  await fillField(phone, "Name", "Camille Roux");
  await fillField(phone, "Mobile number", "0639981248");
  await phone.getByRole("radio", { name: "O+" }).click();
  await fillField(phone, "Medical notes (optional)", "Allergic to penicillin.");
  await clickButton(phone, "Continue");
  await capture(phone, "onboarding-medical-consent");
  await clickButton(phone, "Yes, show it");

  await phone.getByText("Step 3 of 3").waitFor();
  await capture(phone, "onboarding-contacts");
  await phone.evaluate(() => window.simulator.setPermission("sms", "unavailable"));
  await capture(phone, "onboarding-contacts-iphone");
  await clickButton(phone, "Skip for now");
  await phone.getByRole("tab", { name: "Profile" }).waitFor();
});
