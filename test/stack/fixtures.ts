import {
  test as baseTest,
  expect,
  type Browser,
  type Page,
  type ViewportSize,
} from "@playwright/test";

import { DESK_SIZE, openConsole } from "./console";

/** Chromium's own reports of refused requests, and react-native-web's of props that phones use. */
const IGNORED_MESSAGE = /^Failed to load resource|^props\.pointerEvents is deprecated/;

/** Runs `provide` on a page that may log no warning and request nothing from another host. */
async function watchPage(page: Page, provide: (page: Page) => Promise<void>) {
  const faults: string[] = [];
  page.on("pageerror", (error) => faults.push(error.message));
  page.on("console", (message) => {
    const isWarning = ["warning", "error"].includes(message.type());
    if (isWarning && !IGNORED_MESSAGE.test(message.text())) faults.push(message.text());
  });
  page.on("request", (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith("http") && hostname !== "localhost") faults.push(request.url());
  });
  await provide(page);
  expect(faults).toEqual([]);
}

async function watchNewPage(
  browser: Browser,
  viewport: ViewportSize | null,
  provide: (page: Page) => Promise<void>,
) {
  const context = await browser.newContext({ viewport });
  await watchPage(await context.newPage(), provide);
  await context.close();
}

interface Pages {
  /** The rider's phone. */
  phone: Page;
  /** A second phone: a contact's browser, or another rider's app. */
  otherPhone: Page;
  /** The console, with an operator signed in. */
  desk: Page;
}

export const test = baseTest.extend<Pages>({
  phone: ({ page }, provide) => watchPage(page, provide),
  otherPhone: ({ browser, viewport }, provide) => watchNewPage(browser, viewport, provide),
  desk: ({ browser }, provide) =>
    watchNewPage(browser, DESK_SIZE, async (page) => {
      await openConsole(page);
      await provide(page);
    }),
});

export { expect };
