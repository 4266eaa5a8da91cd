const SVG_NAMESPACE = "http://www.w3.org/2000/svg";

/** Creates a decorative icon in the current text colour from an `@mdi/js` path. */
export function createIcon(pathData: string): SVGSVGElement {
  const icon = document.createElementNS(SVG_NAMESPACE, "svg");
  icon.setAttribute("class", "icon");
  icon.setAttribute("viewBox", "0 0 24 24");
  icon.setAttribute("aria-hidden", "true");
  const path = document.createElementNS(SVG_NAMESPACE, "path");
  path.setAttribute("d", pathData);
  icon.append(path);
  return icon;
}

/** Puts `icons[name]` into each element under `root` that has `data-icon="name"`. */
export function renderIcons(root: ParentNode, icons: Record<string, string>): void {
  for (const [name, pathData] of Object.entries(icons)) {
    root
      .querySelectorAll(`[data-icon="${name}"]`)
      .forEach((element) => element.replaceChildren(createIcon(pathData)));
  }
}
