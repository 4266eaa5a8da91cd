/** One for each Playwright worker, since a new sign-in code replaces an address's previous one. */
export const OPERATOR_EMAILS = Array.from(
  { length: 8 },
  (_, index) => `operator${index + 1}@example.com`,
);
