import path from "node:path";

import type { Page } from "@playwright/test";

const TRANSITION_DURATION_MS = 900;

/** The status bar and home bar of the phone with each viewport width. */
const SAFE_AREAS: Record<number, { top: number; bottom: number }> = {
  390: { top: 47, bottom: 34 },
  320: { top: 20, bottom: 0 },
};

/** Call before the app opens. */
export async function emulateSafeArea(page: Page) {
  const session = await page.context().newCDPSession(page);
  const insets = SAFE_AREAS[page.viewportSize()!.width]!;
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

/** Saves `page` as DIR/WIDTHxHEIGHT/`name`.png, once transitions have ended and tiles are in. */
export async function capture(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.waitForFunction(() => Array.from(document.images).every((image) => image.complete));
  const { width, height } = page.viewportSize()!;
  const directory = path.join(process.env.SCREENSHOT_DIRECTORY!, `${width}x${height}`);
  await page.screenshot({ path: path.join(directory, `${name}.png`) });
}
