import { test as baseTest } from "@playwright/test";

import { test } from "@/test/stack/fixtures";
import { openTab } from "@/test/stack/rider-steps";

import { stubResponse } from "./api-stubs";
import { capture } from "./capture";
import { openRideTab } from "./ride-steps";

test("unknown link", async ({ phone }) => {
  await openRideTab(phone);
  await phone.goto(new URL("/unknown", phone.url()).href);
  await phone.getByRole("button", { name: "Back to Outrider" }).waitFor();
  await capture(phone, "shell-not-found");
});

// React logs a render error, which would fail the `phone` fixture.
baseTest("render error", async ({ page }) => {
  await openRideTab(page);
  await stubResponse(page, "/trips", { items: [null], next_cursor: null });
  await openTab(page, "Trips");
  await page.getByText("This screen stopped working").waitFor();
  await capture(page, "shell-render-error");
});
