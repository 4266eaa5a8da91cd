import type { Page } from "@playwright/test";

import type { SavedState } from "@/dev/simulator/saved-state";
import { advanceClock, createRider, openSignedInApp, type RiderOptions } from "@/test/stack/phone";

import { emulateSafeArea } from "./capture";

const SAMPLE_CONTACTS = [
  { name: "Léa Moreau", phone_e164: "+33639984107" },
  { name: "Hugo Vasseur", phone_e164: "+33639987215" },
  { name: "Inès Barral", phone_e164: "+33639983064", share_enabled: false },
];

export async function openRideTab(
  page: Page,
  rider: RiderOptions = { contacts: SAMPLE_CONTACTS },
  state: Partial<SavedState> = {},
) {
  await emulateSafeArea(page);
  const { email, token } = await createRider(rider);
  await openSignedInApp(page, email, state);
  await advanceClock(page, 2);
  return { token };
}
