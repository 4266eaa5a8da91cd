import * as SMS from "expo-sms";

import type { SmsAdapter, SmsResult } from "@/lib/adapters";
import { rideMonitor } from "@/modules/ride-monitor";

import { permissions } from "./permissions";

/** Some radios report nothing while they have no service. */
const RADIO_TIMEOUT_MS = 30_000;

function reportFailure(error: unknown): SmsResult {
  console.warn("Sending an SMS failed", error);
  return "failed";
}

export const sms: SmsAdapter = {
  // Android's composer always answers "unknown", which counts as sent.
  compose: (phoneNumbers, body) =>
    SMS.sendSMSAsync(phoneNumbers, body).then(
      ({ result }) => (result === "cancelled" ? "failed" : "sent"),
      reportFailure,
    ),
  canSendSilently: async () => (await permissions.getStatus("sms")) === "granted",
  sendSilently(phoneNumber, body) {
    const timeout = new Promise<false>((resolve) => setTimeout(resolve, RADIO_TIMEOUT_MS, false));
    return Promise.race([rideMonitor?.sendText(phoneNumber, body), timeout]).then(
      (isSent) => (isSent ? "sent" : "failed"),
      reportFailure,
    );
  },
};
