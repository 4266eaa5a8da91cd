/** Logs only the error's name and message: other properties could hold a fix or a token. */
export function logFailure(operation: string, error: unknown): void {
  const reason = error instanceof Error ? `${error.name}: ${error.message}` : "unknown error";
  console.warn(`${operation} failed. ${reason}`);
}

/**
 * Calls `action` at once. If it throws or rejects, logs the failure and resolves with undefined,
 * so that one failing adapter cannot interrupt a ride or an incident.
 */
export async function runSafely<Result>(
  operation: string,
  action: () => Result | Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await action();
  } catch (error) {
    logFailure(operation, error);
    return undefined;
  }
}
