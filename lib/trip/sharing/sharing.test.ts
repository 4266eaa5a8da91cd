import { startTestRide } from "@/test/helpers/test-services";

import { createShareToken } from "./share-token";

test("a ride has no token until the link is sent", async () => {
  const app = await startTestRide();

  expect(app.getState().trip?.shareUrl).toBeNull();
  expect(app.getServerTrip().value.share_token).toBeNull();
});

test("texts the link of the token that the server holds", async () => {
  const app = await startTestRide();

  await app.trip.shareTrip(app.contacts);
  await app.advanceSeconds(0);

  const token = app.getServerTrip().value.share_token;
  expect(token).toMatch(/^[A-Za-z0-9]{32}$/);
  expect(app.getPhoneState().textMessages).toMatchObject([
    { body: expect.stringContaining(`https://outrider.example/share/${token}`) },
  ]);
});

test("the server has the token while the composer is still open", async () => {
  const app = await startTestRide();
  app.phone.adapters.sms.compose = () => new Promise(() => {});

  void app.trip.shareTrip(app.contacts);
  await app.advanceSeconds(0);

  expect(app.getServerTrip().value.share_token).not.toBeNull();
});

test("records a sent message for each contact", async () => {
  const app = await startTestRide();

  await app.trip.shareTrip(app.contacts);
  await app.advanceSeconds(0);

  expect(app.getServerTrip().shareMessages).toMatchObject(
    app.contacts.map(({ id }) => ({ contact_id: id, kind: "start", status: "sent" })),
  );
});

test("a retry sends only the failed message, under the same id", async () => {
  const app = await startTestRide({ settings: { smsResult: "failed" } });
  await app.trip.shareTrip(app.contacts);
  const { id } = app.getState().trip!.shareMessages[0]!;
  app.phone.store.setState({ smsResult: "sent" });

  await app.trip.retryShareMessage(id);
  await app.advanceSeconds(0);

  expect(app.getServerTrip().shareMessages).toMatchObject([
    { id, status: "sent" },
    { status: "failed" },
  ]);
});

test("a message whose composer was open at a kill can be retried", async () => {
  const app = await startTestRide({ contactCount: 1 });
  app.phone.adapters.sms.compose = () => new Promise(() => {});
  void app.trip.shareTrip(app.contacts);

  await app.restart();

  expect(app.getState().trip?.shareMessages).toMatchObject([{ status: "failed" }]);
});

test("with sharing off there is no message and no token", async () => {
  const app = await startTestRide({ rider: { share_default: false } });

  await expect(app.trip.shareTrip(app.contacts)).rejects.toThrow("sharing is off");

  expect(app.getPhoneState().textMessages).toEqual([]);
  expect(app.getState().trip?.shareUrl).toBeNull();
});

test("stopping revokes the token", async () => {
  const app = await startTestRide();
  await app.trip.shareTrip(app.contacts);

  await app.trip.stopSharing();
  await app.advanceSeconds(0);

  expect(app.getServerTrip().value.share_token).toBeNull();
});

test("sharing again after a stop gives a new link", async () => {
  const app = await startTestRide();
  await app.trip.shareTrip(app.contacts);
  const firstUrl = app.getState().trip?.shareUrl;
  await app.trip.stopSharing();

  await app.trip.shareTrip(app.contacts);

  expect(app.getState().trip?.shareUrl).not.toBe(firstUrl);
});

test("the arrival message holds the same link", async () => {
  const app = await startTestRide({ contactCount: 1 });
  await app.trip.shareTrip(app.contacts);
  const { shareUrl } = app.getState().trip!;
  await app.trip.endTrip();

  await app.trip.sendArrivalMessage(app.contacts);
  await app.advanceSeconds(0);

  expect(app.getPhoneState().textMessages[1]?.body).toContain(shareUrl);
  expect(app.getServerTrip().shareMessages[1]).toMatchObject({ kind: "end", status: "sent" });
});

test("a token skips the bytes that would bias it", () => {
  const batches = [new Uint8Array(32).fill(248), new Uint8Array(32).fill(247)];

  const token = createShareToken({ createUuid: () => "", getBytes: () => batches.shift()! });

  expect(token).toBe("9".repeat(32));
});
