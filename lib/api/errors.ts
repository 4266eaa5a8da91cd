import { z } from "zod";

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

/** The code of an error response that did not come from the API, such as a proxy's page. */
export const UNEXPECTED_RESPONSE_CODE = "unexpected_response";

/** An error response. `fields` maps a request field's name to its message. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, body: unknown) {
    const { data } = errorBodySchema.safeParse(body);
    super(data?.message ?? `Unexpected response with HTTP status ${status}`);
    this.name = "ApiError";
    this.status = status;
    this.code = data?.code ?? UNEXPECTED_RESPONSE_CODE;
    this.fields = data?.fields ?? {};
  }
}

/** A request that received no response. */
export class ConnectionError extends Error {
  override name = "ConnectionError";
}

/** An action that the phone refused or could not complete. `message` is written for the rider. */
export class ActionError extends Error {
  override name = "ActionError";
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ConnectionError;
}

/** Returns the text to show the rider for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ActionError) return error.message;
  if (error instanceof ConnectionError) {
    return "Can't reach Outrider. Check your connection and try again.";
  }
  if (error instanceof ApiError) {
    const isExplained = error.status < 500 || error.status === 503;
    return isExplained && error.code !== UNEXPECTED_RESPONSE_CODE
      ? error.message
      : "Outrider is unavailable right now. Try again in a moment.";
  }
  return "Something went wrong. Try again.";
}
