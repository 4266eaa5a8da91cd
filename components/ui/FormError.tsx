import type { ReactElement } from "react";

import { getErrorMessage } from "@/lib/api/errors";

import { Notice } from "./Notice";

/** Says why a submission failed. Renders nothing while `error` is null. */
export function FormError({ error }: { error: Error | null }): ReactElement | null {
  return error && <Notice tone="red" message={getErrorMessage(error)} />;
}
