import { expect, test } from "@/test/stack/fixtures";
import { getPhoneRecords, SAMPLE_CONTACT } from "@/test/stack/phone";
import { getButton, openTab, pressButton, rideFor } from "@/test/stack/rider-steps";
import { signInNewRider } from "@/test/stack/riders";

test("check 1: a rider without contacts is offered “Add contacts”, and can ride", async ({
  phone,
}) => {
  await signInNewRider(phone);

  await pressButton(phone, "Start protected ride");
  await expect(getButton(phone, "Add contacts")).toBeVisible();
  await pressButton(phone, "Ride without sharing");

  await expect(getButton(phone, "Protection status: Detection on")).toBeVisible();
});

test("check 2: the texted link shows the live position within 15 s", async ({
  phone,
  otherPhone,
}) => {
  const rider = await signInNewRider(phone, { contacts: [SAMPLE_CONTACT] });

  await pressButton(phone, "Start protected ride");
  await pressButton(phone, "Send link");
  await expect(async () => {
    expect((await rider.loadTrip()).share_messages).toMatchObject([
      { kind: "start", status: "sent" },
    ]);
  }).toPass();

  const [textMessage] = (await getPhoneRecords(phone)).textMessages;
  await otherPhone.goto(/http\S+/.exec(textMessage!.body)![0]);
  await expect(otherPhone.getByText(rider.name).first()).toBeVisible();
  await expect(otherPhone.getByText("Near Èze")).toBeVisible();

  await rideFor(phone, 180, 90);
  await expect(otherPhone.getByText(/^Near (?!Èze)/)).toBeVisible({ timeout: 15_000 });
});

test("check 3: with sharing off, no message is offered and the trip has no token", async ({
  phone,
}) => {
  const rider = await signInNewRider(phone, { contacts: [SAMPLE_CONTACT] });
  await openTab(phone, "Profile");
  await phone.getByRole("switch", { name: "Share trips by default" }).click();
  await expect.poll(() => rider.load("/me")).toMatchObject({ share_default: false });
  await openTab(phone, "Ride");

  await pressButton(phone, "Start protected ride");

  await expect(getButton(phone, "End ride")).toBeVisible();
  await expect(async () => expect((await rider.loadTrip()).share_token).toBeNull()).toPass();
  expect((await getPhoneRecords(phone)).textMessages).toEqual([]);
});
