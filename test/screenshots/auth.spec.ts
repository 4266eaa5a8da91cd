import { test } from "@/test/stack/fixtures";
import { createRider, openApp, openSignedInApp } from "@/test/stack/phone";
import { fillField, pressTopmostButton } from "@/test/stack/rider-steps";
import { createEmail, receiveCode } from "@/test/stack/stack";

import { failRequests, stallRequests, stubResponse } from "./api-stubs";
import { capture, emulateSafeArea } from "./capture";

test.beforeEach(({ phone }) => emulateSafeArea(phone));

test("sign-in", async ({ phone }) => {
  await openApp(phone);
  await phone.getByRole("heading", { name: "Sign in" }).waitFor();
  await capture(phone, "auth-welcome");
  await fillField(phone, "Email", "camille@");
  await pressTopmostButton(phone, "Send my code");
  await capture(phone, "auth-welcome-invalid");

  const email = createEmail();
  await failRequests(phone, "/auth/request");
  await fillField(phone, "Email", email);
  await pressTopmostButton(phone, "Send my code");
  await capture(phone, "auth-welcome-unavailable");

  await phone.unrouteAll();
  const code = await receiveCode(email, () => pressTopmostButton(phone, "Try again"));
  await fillField(phone, "6-digit code", "481");
  await capture(phone, "auth-code");
  await fillField(phone, "6-digit code", code === "000000" ? "111111" : "000000");
  await capture(phone, "auth-code-wrong");

  await failRequests(phone, "/me");
  await fillField(phone, "6-digit code", code);
  await phone.getByText("Couldn’t load your account").waitFor();
  await capture(phone, "auth-account-error");
  await stallRequests(phone, "/me");
  await pressTopmostButton(phone, "Try again");
  await capture(phone, "auth-account-loading");
});

test("expired session", async ({ phone }) => {
  await openSignedInApp(phone, (await createRider()).email);
  await stubResponse(phone, "/me", { code: "unauthorized", message: "Sign in again." }, 401);
  await phone.reload();
  await phone.getByText("Your session has ended").waitFor();
  await capture(phone, "auth-session-expired");
});
