import { expect, type APIRequestContext } from "@playwright/test";

import type { Clock, NetworkAdapter } from "@/lib/adapters";
import { openSocket } from "@/lib/api/socket";
import type { CallAttempt } from "@/lib/api/types";
import { ApiError } from "@/lib/api/errors";
import { createFakeApi, FAKE_API_URL } from "@/test/fake-api";
import { getOperatorEmail, getStack, receiveCode } from "@/test/stack/stack";

export const realClock: Clock = {
  now: Date.now,
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Each action rejects with an ApiError when the desk refuses it. */
export interface Operator {
  logCall(incidentId: string, n: number, outcome: CallAttempt["outcome"]): Promise<void>;
  dispatchRescue(incidentId: string): Promise<void>;
  closeIncident(incidentId: string): Promise<void>;
}

/** What the suite needs from the fake and from the real server. */
export interface Backend {
  apiUrl: string;
  network: NetworkAdapter;
  receiveCode(email: string, requestCode: () => Promise<unknown>): Promise<string>;
  signInOperator(): Promise<Operator>;
}

export function createFakeBackend(): Backend {
  const { network, getCode, operator } = createFakeApi({ clock: realClock });
  return {
    apiUrl: FAKE_API_URL,
    network,
    async receiveCode(email, requestCode) {
      await requestCode();
      return getCode(email);
    },
    signInOperator: async () => ({
      logCall: async (incidentId, _n, outcome) => operator.logCall(incidentId, outcome),
      dispatchRescue: async (incidentId) => operator.dispatchRescue(incidentId),
      closeIncident: async (incidentId) => operator.closeIncident(incidentId),
    }),
  };
}

async function signInOperator(request: APIRequestContext): Promise<Operator> {
  const consoleUrl = `${getStack().apiUrl}/console`;
  const email = getOperatorEmail();

  async function getCsrfToken() {
    const html = await (await request.get(consoleUrl)).text();
    return /name="csrf-token" content="([^"]+)"/.exec(html)![1]!;
  }

  async function submitForm(path: string, fields: Record<string, string>) {
    const form = { csrf_token: await getCsrfToken(), ...fields };
    await expect(await request.post(consoleUrl + path, { form })).toBeOK();
  }

  const code = await receiveCode(email, () => submitForm("/sign-in", { email }));
  await submitForm("/verify", { code });
  const headers = { "X-CSRFToken": await getCsrfToken() };

  async function postAction(incidentId: string, action: string, data: object = {}) {
    const url = `${consoleUrl}/api/incidents/${incidentId}/${action}`;
    const response = await request.post(url, { headers, data });
    if (!response.ok()) throw new ApiError(response.status(), await response.json());
  }

  return {
    logCall: (incidentId, n, outcome) => postAction(incidentId, "calls", { n, outcome }),
    dispatchRescue: (incidentId) => postAction(incidentId, "dispatch"),
    closeIncident: (incidentId) => postAction(incidentId, "close"),
  };
}

export function createRealBackend(request: APIRequestContext): Backend {
  return {
    apiUrl: getStack().apiUrl,
    network: { subscribe: () => () => {}, fetch: (httpRequest) => fetch(httpRequest), openSocket },
    receiveCode,
    signInOperator: () => signInOperator(request),
  };
}
