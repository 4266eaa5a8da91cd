import { addClickHandler, getElement } from "./dom";
import { showToast } from "./toast";

/** A `data-copy` button copies the text of the element with that id. */
export function startClipboard(): void {
  addClickHandler("[data-copy]", async (button) => {
    const source = getElement(button.dataset.copy ?? "");
    try {
      await navigator.clipboard.writeText(source.innerText);
      showToast("Copied", "success");
    } catch {
      getSelection()?.selectAllChildren(source);
      showToast("Your browser blocked that. The text is selected: copy it yourself.", "error");
    }
  });
}
