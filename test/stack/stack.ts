import { randomUUID } from "node:crypto";

import { expect, test } from "@playwright/test";

import { fetchMail } from "@/dev/simulator/mail";

import { OPERATOR_EMAILS } from "./operators";

/** The addresses that `start-stack.ts` has published. */
export function getStack() {
  return {
    appUrl: process.env.TEST_APP_URL ?? "",
    apiUrl: process.env.TEST_API_URL ?? "",
    mailUrl: process.env.TEST_MAIL_URL ?? "",
  };
}

export function createEmail() {
  return `rider-${randomUUID().slice(0, 8)}@example.com`;
}

export function getOperatorEmail() {
  return OPERATOR_EMAILS[test.info().parallelIndex]!;
}

async function findNewestCode(email: string) {
  const messages = await fetchMail(getStack().mailUrl);
  return messages
    .filter(({ to }) => to === email)
    .map(({ text }) => /code\D*\b(\d{6})\b/i.exec(text)?.[1])
    .find(Boolean);
}

/** Runs `requestCode`, and returns the sign-in code that it causes to be mailed to `email`. */
export async function receiveCode(email: string, requestCode: () => Promise<unknown>) {
  const previousCode = await findNewestCode(email);
  await requestCode();
  await expect.poll(() => findNewestCode(email)).not.toBe(previousCode);
  return (await findNewestCode(email))!;
}
