/** Returns the element that the layout always renders. */
export function getElement(id: string, root: Document = document): HTMLElement {
  const element = root.getElementById(id);
  if (!element) throw new Error(`No element has the id "${id}"`);
  return element;
}

/** Listens on the document, so that the handler also covers elements that a later poll adds. */
export function addClickHandler(
  selector: string,
  handler: (element: HTMLElement, event: MouseEvent) => void,
): void {
  document.addEventListener("click", (event) => {
    const element = event.target instanceof Element && event.target.closest<HTMLElement>(selector);
    if (element) handler(element, event);
  });
}
