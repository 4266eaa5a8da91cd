import type { Page } from "@playwright/test";

import { getStack } from "@/test/stack/stack";

const UNAVAILABLE = {
  code: "unavailable",
  message: "Outrider is unavailable right now. Try again.",
};

function matchApiPath(pathname: string | RegExp) {
  return (url: URL) =>
    url.origin === getStack().apiUrl &&
    (typeof pathname === "string" ? url.pathname === pathname : pathname.test(url.pathname));
}

export function stubResponse(page: Page, pathname: string | RegExp, json: object, status = 200) {
  return page.route(matchApiPath(pathname), (route) => route.fulfill({ status, json }));
}

export function failRequests(page: Page, pathname: string | RegExp) {
  return stubResponse(page, pathname, UNAVAILABLE, 503);
}

export function stallRequests(page: Page, pathname: string | RegExp) {
  return page.route(matchApiPath(pathname), () => {});
}
