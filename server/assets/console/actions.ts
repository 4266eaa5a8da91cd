/** Sends each `data-post` button's request. `data-payload` names the body. */
import { addClickHandler } from "./dom";
import { clearDraft, findDraftField } from "./drafts";
import { postJson, RefusedRequestError } from "./http";
import { refreshPage } from "./page";
import { showToast } from "./toast";

const NETWORK_ERROR_MESSAGE =
  "The server didn’t confirm that. Your text is kept. Check the page, then try again.";

export function startActions(): void {
  const pendingUrls = new Set<string>();

  addClickHandler("button[data-post]", async (button, event) => {
    const url = button.dataset.post ?? "";
    // The second click of a double click would log the next call.
    if (pendingUrls.has(url) || event.detail > 1) return;
    pendingUrls.add(url);
    await runAction(url, button);
    pendingUrls.delete(url);
  });
  // So would a held key.
  document.addEventListener("keydown", (event) => {
    const isOnButton = event.target instanceof HTMLButtonElement;
    if (event.repeat && event.key === "Enter" && isOnButton) event.preventDefault();
  });
}

async function runAction(url: string, button: HTMLElement): Promise<void> {
  const field = button.dataset.payload ? findDraftField() : null;
  const text = field?.value ?? "";
  if ("draftSubmit" in button.dataset && !text.trim()) {
    field?.focus();
    return showToast("Write something first.", "error");
  }
  try {
    await postJson(url, buildBody(button, text));
    if (field) clearDraft(field, text);
    if (button.dataset.payload === "call") resetCallOutcome();
    button.closest("dialog")?.close();
  } catch (error) {
    showToast(
      error instanceof RefusedRequestError ? error.message : NETWORK_ERROR_MESSAGE,
      "error",
    );
  }
  // The monitor's banner reports a failed refresh.
  await refreshPage().catch(() => undefined);
}

function buildBody(button: HTMLElement, text: string): object {
  switch (button.dataset.payload) {
    case "call": {
      const choice = document.querySelector<HTMLInputElement>("[name=outcome]:checked")?.value;
      return {
        n: Number(button.dataset.attempt),
        outcome: choice === "no_answer" ? "no_answer" : "answered",
        is_rider_ok: choice === "rider_ok",
        note: text,
      };
    }
    case "note":
      return { note: text };
    case "answer":
      return { answer: text };
    default:
      return {};
  }
}

function resetCallOutcome(): void {
  document.querySelectorAll<HTMLInputElement>("[name=outcome]").forEach((radio) => {
    radio.checked = radio.defaultChecked;
  });
}
