import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { ApiError } from "@/lib/api/errors";

/** Trims text and limits its length in code points, which is how the server counts. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`);
}

/** Shows the server's field errors beside the form fields of the same name. */
export function setFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  if (!(error instanceof ApiError)) return;
  for (const [name, message] of Object.entries(error.fields)) {
    if (name in form.getValues()) form.setError(name as Path<Values>, { message });
  }
}

export const personNameSchema = createTextSchema(80).min(1, "Enter a name.");
