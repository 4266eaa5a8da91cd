/** Ignores case, accents, hyphens and outer spaces, as the server's place search does. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/-/g, " ")
    .trim()
    .toLowerCase();
}
