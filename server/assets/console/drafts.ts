/** Keeps each unsent note or answer, by its field's id, until the tab closes or signs out. */
import { getElement } from "./dom";
import { addRenderListener } from "./page";

const KEY_PREFIX = "draft:v1:";

/** A page has at most one draft field. */
export function findDraftField(): HTMLTextAreaElement | null {
  return document.querySelector<HTMLTextAreaElement>("textarea[data-draft]");
}

/** Removes `sentText`, and keeps whatever was typed while it was being sent. */
export function clearDraft(field: HTMLTextAreaElement, sentText: string): void {
  if (field.value.startsWith(sentText)) field.value = field.value.slice(sentText.length);
  saveDraft(field);
}

export function startDrafts(): void {
  document.addEventListener("input", (event) => {
    if (event.target instanceof HTMLTextAreaElement) saveDraft(event.target);
  });
  getElement("sign-out-form").addEventListener("submit", () => sessionStorage.clear());
  addRenderListener(restoreDraft);
}

function saveDraft(field: HTMLTextAreaElement): void {
  sessionStorage.setItem(KEY_PREFIX + field.id, field.value);
}

function restoreDraft(): void {
  const field = findDraftField();
  if (field && field.value === "") {
    field.value = sessionStorage.getItem(KEY_PREFIX + field.id) ?? "";
  }
}
