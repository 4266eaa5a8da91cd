import { mdiAlert, mdiLinkVariantOff, mdiLockOutline, mdiPhone, mdiSignalOff } from "@mdi/js";

import { renderIcons } from "../shared/icons";
import type { PageState } from "./page-state";
import { formatAge, formatTime } from "./time-format";

const ICONS = {
  alert: mdiAlert,
  linkOff: mdiLinkVariantOff,
  lock: mdiLockOutline,
  noSignal: mdiSignalOff,
  phone: mdiPhone,
};
const TICK_INTERVAL_MS = 1_000;

export type Panel = { showState: (state: PageState) => void };

/** Shows the server-rendered panel, and fills in the parts that depend on the browser's clock. */
export function createPanel(container: HTMLElement): Panel {
  let html = "";
  let lastUpdateMs = 0;

  function renderLastUpdate(): void {
    const time = formatTime(new Date(lastUpdateMs));
    const texts = { time, ...formatAge((Date.now() - lastUpdateMs) / 1000) };
    for (const [name, text] of Object.entries(texts)) {
      const element = container.querySelector(`[data-last-update="${name}"]`);
      if (element) element.textContent = String(text);
    }
  }

  function showState(state: PageState): void {
    // Replacing identical markup would drop the focus and the text selection.
    if (state.panel_html !== html) {
      html = container.innerHTML = state.panel_html;
      renderIcons(container, ICONS);
      container.querySelectorAll("time").forEach((element) => {
        element.textContent = formatTime(new Date(element.dateTime));
      });
    }
    // The server sends an age, because the contact's clock may be wrong.
    lastUpdateMs = Date.now() - (state.last_update_age_s ?? 0) * 1000;
    renderLastUpdate();
  }

  window.setInterval(renderLastUpdate, TICK_INTERVAL_MS);
  return { showState };
}
