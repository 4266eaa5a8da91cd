import { getElement } from "./dom";

const DURATIONS_MS = { success: 2000, error: 8000 };

let hideTimer: number | undefined;

export function showToast(message: string, kind: "success" | "error"): void {
  const toast = getElement("toast");
  // As a popover it enters the top layer, above an open dialog.
  toast.hidePopover();
  toast.showPopover();
  toast.textContent = message;
  toast.className = `toast ${kind === "error" ? "tone-alarm" : "tone-green"}`;
  clearTimeout(hideTimer);
  hideTimer = window.setTimeout(() => toast.hidePopover(), DURATIONS_MS[kind]);
}
