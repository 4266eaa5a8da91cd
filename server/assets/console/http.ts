const SIGN_IN_PATH = "/console/sign-in";
const READ_TIMEOUT_MS = 4000;
// Longer than the server's SMTP timeout, which an answer to a support message can reach.
const WRITE_TIMEOUT_MS = 20_000;

/** The server answered and refused. The message is fit to show to the operator. */
export class RefusedRequestError extends Error {}

export async function fetchJson<Body>(url: string): Promise<Body> {
  const response = await sendRequest(url, {}, READ_TIMEOUT_MS);
  await checkStatus(response);
  return response.json();
}

/** Returns the document at `url`, and its URL after redirects. */
export async function fetchPage(url: string): Promise<{ page: Document; url: string }> {
  const response = await sendRequest(url, {}, READ_TIMEOUT_MS);
  const page = new DOMParser().parseFromString(await response.text(), "text/html");
  return { page, url: response.url };
}

export async function postJson(url: string, body: object): Promise<void> {
  const csrfToken = document.querySelector<HTMLMetaElement>("meta[name=csrf-token]")?.content;
  const headers = { "Content-Type": "application/json", "X-CSRFToken": csrfToken ?? "" };
  const options = { method: "POST", headers, body: JSON.stringify(body) };
  await checkStatus(await sendRequest(url, options, WRITE_TIMEOUT_MS));
}

async function sendRequest(url: string, init: RequestInit, timeoutMs: number): Promise<Response> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) });
  if (response.status === 401 || new URL(response.url).pathname === SIGN_IN_PATH) {
    location.assign(SIGN_IN_PATH);
    throw new RefusedRequestError("You have been signed out.");
  }
  return response;
}

async function checkStatus(response: Response): Promise<void> {
  if (response.ok) return;
  const error: { message: string; fields?: Record<string, string> } = await response.json();
  throw new RefusedRequestError(Object.values(error.fields ?? {})[0] ?? error.message);
}
