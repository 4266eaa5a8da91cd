import type { Page } from "@playwright/test";

import type { CommunityRide } from "@/lib/api/types";
import { decodePolyline } from "@/lib/geo/polyline";
import { expect, test } from "@/test/stack/fixtures";
import {
  advanceClock,
  callApi,
  createRider,
  getPhoneRecords,
  getTripState,
  SAMPLE_CONTACT,
  submitSignIn,
} from "@/test/stack/phone";
import {
  endRide,
  expireSession,
  fillField,
  getButton,
  openRoutesTo,
  openTab,
  pressButton,
  pressTopmostButton,
  rideUntil,
  startFreeRide,
} from "@/test/stack/rider-steps";
import { signInNewRider } from "@/test/stack/riders";

async function signOut(phone: Page) {
  await openTab(phone, "Profile");
  await pressButton(phone, "Sign out");
  await pressButton(phone, "Yes, sign out");
}

test("a contact added from the start sheet gets the link", async ({ phone }) => {
  await signInNewRider(phone);
  await pressButton(phone, "Start protected ride");
  await pressButton(phone, "Add contacts");
  await pressButton(phone, "Add a contact");
  await fillField(phone, "Name", "Zoë O'Brien");
  await fillField(phone, "Mobile number", "06 39 98 41 07");
  await pressButton(phone, "Save contact");
  await phone.getByText("Contact saved").waitFor();
  await pressTopmostButton(phone, "Back");

  await pressButton(phone, "Send link");

  await expect
    .poll(async () => (await getPhoneRecords(phone)).textMessages)
    .toMatchObject([{ phoneNumbers: ["+33639984107"] }]);
});

test("a long press on the map plans a route to that point", async ({ phone }) => {
  await signInNewRider(phone);
  await getButton(phone, "Protection status: Protected").waitFor();

  await phone.mouse.click(280, 300, { button: "right" });

  await expect(getButton(phone, "Go")).toBeVisible();
});

test("a route planned from another start point is rerouted from the rider", async ({ phone }) => {
  await signInNewRider(phone);
  await openRoutesTo(phone, "Roquebrune-Cap-Martin");
  await pressButton(phone, /^Start point/);
  await phone.getByRole("searchbox").fill("La Turbie");
  await getButton(phone, /^La Turbie/)
    .first()
    .click();
  await pressButton(phone, "Go");
  await pressButton(phone, "Ride without sharing");
  await getButton(phone, "End ride").waitFor();

  await advanceClock(phone, 20);

  await expect(getButton(phone, /Show all steps$/)).toBeVisible();
});

test("a community ride is guided to its end", async ({ phone }) => {
  test.slow();
  const { items } = await callApi((await createRider()).token, "GET", "/community-rides");
  const { title, preview_polyline } = items.find((ride: CommunityRide) =>
    ride.title.startsWith("Beausoleil"),
  );
  const position = decodePolyline(preview_polyline)[0];
  await signInNewRider(phone, { profile: { share_default: false } }, { position });
  await openTab(phone, "Rides");
  await pressButton(phone, new RegExp(`^${title}`));
  await pressButton(phone, "Ride it");
  await pressButton(phone, "Go");
  await getButton(phone, "End ride").waitFor();

  await rideUntil(phone, 140, ({ guidance }) => guidance.progress?.hasArrived, 60);
  await endRide(phone);

  await expect(phone.getByRole("heading", { name: "You’ve arrived" })).toBeVisible();
});

test("a rider whose session expires signs in again without ending the ride", async ({ phone }) => {
  const { email } = await signInNewRider(phone);
  await startFreeRide(phone);
  const { trip } = await getTripState(phone);
  await expireSession(phone);

  await pressButton(phone, "Protection status: Signed out");
  await pressButton(phone, "Sign in again");
  await submitSignIn(phone, email);

  await expect(getButton(phone, "Protection status: Detection on")).toBeVisible();
  expect((await getTripState(phone)).trip?.id).toBe(trip?.id);
});

test("the next rider on a phone sees nothing of the previous one", async ({ phone }) => {
  await signInNewRider(phone, { contacts: [SAMPLE_CONTACT] });
  await openRoutesTo(phone, "La Turbie");
  await getButton(phone, "Go").waitFor();
  await pressTopmostButton(phone, "Back");
  await signOut(phone);

  await submitSignIn(phone, (await createRider()).email);

  await pressButton(phone, "Where to?");
  await expect(phone.getByText("Find your road")).toBeVisible();
  await pressTopmostButton(phone, "Back");
  await pressButton(phone, "Start protected ride");
  await expect(getButton(phone, "Add contacts")).toBeVisible();
});

test("a ride and its summary each survive a restart", async ({ phone }) => {
  await signInNewRider(phone, { contacts: [SAMPLE_CONTACT] });
  await startFreeRide(phone);

  await phone.reload();
  await endRide(phone);
  await getButton(phone, "Send arrival message").waitFor();
  await phone.reload();

  await expect(getButton(phone, "Send arrival message")).toBeVisible();
});

test("names display as typed in the app and on the contact's page", async ({
  phone,
  otherPhone,
}) => {
  const riderName = "<script>李雷</script>";
  const contactNames = ["Zoë O'Brien", "李雷", "<script>"];
  const contacts = contactNames.map((name, index) => ({ name, phone_e164: `+3363998410${index}` }));
  await signInNewRider(phone, { profile: { display_name: riderName }, contacts });

  await pressButton(phone, "Start protected ride");
  for (const name of contactNames) {
    await expect(phone.getByRole("checkbox", { name, exact: true })).toBeVisible();
  }
  await pressButton(phone, "Send link");
  await getButton(phone, "Sharing status: Sharing").waitFor();
  await advanceClock(phone, 6);
  await otherPhone.goto((await getTripState(phone)).trip!.shareUrl!);

  await expect(otherPhone.getByRole("heading", { name: riderName })).toBeVisible();
});
