import {
  test as baseTest,
  expect,
  type Browser,
  type Page,
  type ViewportSize,
} from "@playwright/test";

import { DESK_SIZE, openConsole } from "./console";

const IGNORED_MESSAGES = [
  // Chromium reports each 4xx or 5xx response, which the screens handle.
  /^Failed to load resource/,
  // The browser builds of react-native and react-native-svg report props that are valid on phones.
  /^props\.pointerEvents is deprecated/,
  /^Invalid DOM property .* transform-origin/,
];

/** Runs `provide` on a page that may log no warning and request nothing from another host. */
async function watchPage(page: Page, provide: (page: Page) => Promise<void>) {
  const faults: string[] = [];
  page.on("pageerror", (error) => faults.push(error.message));
  page.on("console", (message) => {
    const isWarning = ["warning", "error"].includes(message.type());
    const isIgnored = IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (isWarning && !isIgnored) faults.push(message.text());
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
