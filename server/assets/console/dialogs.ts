import { addClickHandler, getElement } from "./dom";

export function startDialogs(): void {
  addClickHandler("[data-open-dialog]", (button) => {
    const dialog = getElement(button.dataset.openDialog ?? "") as HTMLDialogElement;
    dialog.showModal();
  });
  addClickHandler("[data-close-dialog]", (button) => button.closest("dialog")?.close());
}
