import { z } from "zod";

export const CODE_LENGTH = 6;

/** Checks only the structure, in any script. The server does the full validation. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, "Enter your email address.")
    .pipe(
      z.email({
        pattern: EMAIL_PATTERN,
        error: "Enter an address like name@example.com.",
      }),
    ),
});

/** Returns the code in typed or pasted `text`, such as "123 456" or a whole sentence. */
export function extractCode(text: string): string {
  const completeCode = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0];
  return (completeCode ?? text).replace(/\D/g, "").slice(0, CODE_LENGTH);
}
