import type { Page } from "@playwright/test";

import { getOperatorEmail, getStack, receiveCode } from "./stack";

export const DESK_SIZE = { width: 1440, height: 900 };

export async function openConsole(page: Page) {
  const email = getOperatorEmail();
  await page.goto(`${getStack().apiUrl}/console`);
  const code = await receiveCode(email, async () => {
    await page.getByLabel("Email").fill(email);
    await page.getByRole("button", { name: "Send code" }).click();
  });
  await page.getByLabel("Code").fill(code);
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("navigation", { name: "Open incidents" }).waitFor();
}
