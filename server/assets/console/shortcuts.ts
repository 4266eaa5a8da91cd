/** The keyboard shortcuts. No shortcut logs a call, dispatches or closes. */
const SELECTION_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

export function startShortcuts(): void {
  document.addEventListener("keydown", (event) => {
    if (document.querySelector("dialog[open]")) return;
    if (event.target instanceof HTMLTextAreaElement) handleFieldKey(event, event.target);
    else if (event.altKey && !event.ctrlKey && !event.metaKey) handleAltKey(event);
  });
}

/** Alt shortcuts are off in a text field, where macOS uses that key for accents. */
function handleFieldKey(event: KeyboardEvent, field: HTMLTextAreaElement): void {
  if (event.key === "Escape") field.blur();
  if (event.key === "Enter" && (event.ctrlKey || event.metaKey)) {
    document.querySelector<HTMLElement>("[data-draft-submit]")?.click();
  }
}

function handleAltKey(event: KeyboardEvent): void {
  const step = SELECTION_STEPS[event.code];
  const target = step
    ? findQueueLink(step)
    : document.querySelector<HTMLElement>(`[data-shortcut="${event.code}"]`);
  if (!target) return;
  event.preventDefault();
  target.focus();
  if (target.matches("a, button") && !event.repeat) target.click();
}

function findQueueLink(step: number): HTMLElement | undefined {
  const links = Array.from(document.querySelectorAll<HTMLElement>("[data-queue-link]"));
  const selectedIndex = links.findIndex((link) => link.hasAttribute("aria-current"));
  return links[selectedIndex === -1 ? 0 : selectedIndex + step];
}
