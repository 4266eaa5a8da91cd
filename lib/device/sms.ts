import * as SMS from "expo-sms";

import type { SmsAdapter, SmsResult } from "@/lib/adapters";
import { rideMonitor } from "@/modules/ride-monitor";

import { waitForForeground } from "./foreground";
import { permissions } from "./permissions";

/** Some radios report nothing while they have no service. */
const RADIO_TIMEOUT_MS = 30_000;

/** Android's composer always answers "unknown". */
const COMPOSER_RESULTS = { sent: "sent", unknown: "unconfirmed", cancelled: "failed" } as const;

function reportFailure(error: unknown): SmsResult {
  console.warn("Sending an SMS failed", error);
  return "failed";
}

export const sms: SmsAdapter = {
  async compose(phoneNumbers, body) {
    // Android can block a composer opened from the background, and expo-sms does not notice.
    await waitForForeground();
    return SMS.sendSMSAsync(phoneNumbers, body).then(
      ({ result }) => COMPOSER_RESULTS[result],
      reportFailure,
    );
  },
  canSendSilently: async () => (await permissions.getStatus("sms")) === "granted",
  sendSilently(phoneNumber, body) {
    const timeout = new Promise<false>((resolve) => setTimeout(resolve, RADIO_TIMEOUT_MS, false));
    return Promise.race([rideMonitor?.sendText(phoneNumber, body), timeout]).then(
      (isSent) => (isSent ? "sent" : "failed"),
      reportFailure,
    );
  },
};
