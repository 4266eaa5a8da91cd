/**
 * Loads server-rendered pages and merges them into the document. Nothing is reloaded, so a
 * half-typed note, the focus, an open dialog and the permission to play the alarm all survive.
 */
import morphdom from "morphdom";

import { addClickHandler, getElement } from "./dom";
import { fetchPage } from "./http";
import { renderConsoleIcons } from "./icons";
import { renderLocalTimes } from "./local-time";
import { showToast } from "./toast";

const MERGED_IDS = ["navigation", "content"];
const PRESERVED_SELECTOR = "textarea, input[type=radio], [data-preserve]";
const CSRF_SELECTOR = "meta[name=csrf-token], #sign-out-form [name=csrf_token]";

const renderListeners: (() => void)[] = [];
let latestRequestNumber = 0;
let mergedRequestNumber = 0;

export function decoratePage(page: Document): void {
  renderConsoleIcons(page);
  renderLocalTimes(page);
}

/** Calls `listener` now, and after each merge. */
export function addRenderListener(listener: () => void): void {
  renderListeners.push(listener);
  listener();
}

export async function refreshPage(): Promise<void> {
  const requestNumber = ++latestRequestNumber;
  const requestedUrl = location.href;
  const { page, url } = await fetchPage(requestedUrl);
  const isOutdated = requestNumber < mergedRequestNumber || requestedUrl !== location.href;
  if (isOutdated) return;
  mergedRequestNumber = requestNumber;
  mergePage(page);
  if (url !== location.href) history.replaceState(null, "", url);
}

export function startNavigation(): void {
  addClickHandler('a[href^="/console"]', (link, event) => {
    if (event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    history.pushState(null, "", link.getAttribute("href"));
    loadLocation();
  });
  window.addEventListener("popstate", loadLocation);
}

function loadLocation(): void {
  // After the browser's Back, an open dialog would confirm another incident.
  document.querySelector<HTMLDialogElement>("dialog[open]")?.close();
  refreshPage().catch(() => showToast("That page didn’t load. Retrying.", "error"));
}

function mergePage(page: Document): void {
  decoratePage(page);
  copyCsrfToken(page);
  const focusedId = document.activeElement?.id;
  for (const id of MERGED_IDS) {
    morphdom(getElement(id), getElement(id, page), { onBeforeElUpdated: prepareElementUpdate });
  }
  // A link loses the focus when it moves within the queue.
  if (focusedId && document.activeElement === document.body) {
    document.getElementById(focusedId)?.focus({ preventScroll: true });
  }
  renderListeners.forEach((listener) => listener());
}

/** Returns whether morphdom may update `current`. */
function prepareElementUpdate(current: HTMLElement, next: HTMLElement): boolean {
  if (current instanceof HTMLDialogElement) next.toggleAttribute("open", current.open);
  return !current.matches(PRESERVED_SELECTOR) && !current.isEqualNode(next);
}

/** A sign-in from another tab replaces the token. */
function copyCsrfToken(page: Document): void {
  const nextElements = page.querySelectorAll(CSRF_SELECTOR);
  document.querySelectorAll(CSRF_SELECTOR).forEach((element, index) => {
    element.replaceWith(nextElements[index] ?? element);
  });
}
