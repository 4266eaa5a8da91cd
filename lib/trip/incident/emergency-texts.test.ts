import { fillPermissions } from "@/dev/devices/phone-state";
import { getContactsQuery } from "@/lib/api/queries";
import {
  OUTSIDE_COVERAGE,
  startTestRide,
  type TestServicesOptions,
} from "@/test/helpers/test-services";

const WITHOUT_SILENT_TEXTS = {
  permissions: { ...fillPermissions("granted"), sms: "unavailable" as const },
};

async function crashOffline(options?: TestServicesOptions) {
  const app = await startTestRide(options);
  app.fakeApi.setOnline(false);
  await app.crash();
  return app;
}

test("texts every contact after 60 s without an acknowledgement, and not before", async () => {
  const app = await crashOffline();

  await app.advanceSeconds(58);
  expect(app.getPhoneState().textMessages).toEqual([]);
  await app.advanceSeconds(3);

  expect(app.getPhoneState().textMessages).toMatchObject(
    app.contacts.map(({ phone_e164 }) => ({ phoneNumbers: [phone_e164], isSilent: true })),
  );
});

test("gives the rider's name, the coordinates and a map link", async () => {
  const app = await crashOffline({ rider: { display_name: "Zoë O'Brien" } });

  await app.advanceSeconds(61);

  const { lat, lon } = app.getState().incident!.position;
  const { body } = app.getPhoneState().textMessages[0]!;
  expect(body).toContain("Zoë O'Brien may have crashed");
  expect(body).toContain(`${lat.toFixed(5)}, ${lon.toFixed(5)}`);
  expect(body).toContain(`mlat=${lat.toFixed(5)}&mlon=${lon.toFixed(5)}`);
});

test("includes a contact whose trip sharing is off", async () => {
  const app = await crashOffline();
  const contact = { ...app.contacts[0]!, share_enabled: false };
  app.services.queryClient.setQueryData(getContactsQuery(app.services.api).queryKey, [contact]);

  await app.advanceSeconds(61);

  expect(app.getPhoneState().textMessages).toMatchObject([{ phoneNumbers: [contact.phone_e164] }]);
});

test("sends nothing when the server has the incident", async () => {
  const app = await startTestRide();
  await app.crash();
  app.fakeApi.setOnline(false);

  await app.advanceSeconds(120);

  expect(app.getPhoneState().textMessages).toEqual([]);
});

test("sends nothing after a cancel", async () => {
  const app = await crashOffline();

  await app.trip.cancelIncident();
  await app.advanceSeconds(120);

  expect(app.getPhoneState().textMessages).toEqual([]);
});

test("texts 10 s after an unacknowledged request for help", async () => {
  const app = await crashOffline();

  await app.trip.escalateIncident();
  await app.advanceSeconds(11);

  expect(app.getPhoneState().textMessages).toHaveLength(2);
});

test("texts when the session has expired", async () => {
  const app = await startTestRide();
  app.fakeApi.revokeSessions();
  await app.crash();

  await app.advanceSeconds(61);

  expect(app.getPhoneState().textMessages).toHaveLength(2);
});

test("retries each text until it is sent, and then stops", async () => {
  const app = await crashOffline({ settings: { smsResult: "failed" } });
  await app.advanceSeconds(90);

  app.phone.store.setState({ smsResult: "sent" });
  await app.advanceSeconds(120);

  const sentTexts = app.getPhoneState().textMessages.filter(({ result }) => result === "sent");
  expect(sentTexts).toHaveLength(2);
});

test("stops retrying after a cancel", async () => {
  const app = await crashOffline({ settings: { smsResult: "failed" } });
  await app.advanceSeconds(61);

  await app.trip.cancelIncident();
  await app.advanceSeconds(120);

  expect(app.getPhoneState().textMessages).toHaveLength(2);
  expect(app.getState().incident?.contactTexts).toEqual([]);
});

test("opens one composer for all contacts when silent texts are unavailable", async () => {
  const app = await crashOffline({ settings: WITHOUT_SILENT_TEXTS });

  await app.advanceSeconds(61);

  expect(app.getPhoneState().textMessages).toMatchObject([
    { phoneNumbers: app.contacts.map(({ phone_e164 }) => phone_e164), isSilent: false },
  ]);
});

test("shows a loud notification while the composer waits", async () => {
  const app = await crashOffline({
    settings: WITHOUT_SILENT_TEXTS,
    modifyAdapters: ({ sms }) => (sms.compose = () => new Promise(() => {})),
  });

  await app.advanceSeconds(61);

  expect(app.getPhoneState().alarmNotification?.title).toBe("Send the emergency text");
});

test("outside coverage, logs the incident and texts contacts after the countdown", async () => {
  const app = await startTestRide({ position: OUTSIDE_COVERAGE });
  await app.crash();

  await app.advanceSeconds(58);
  expect(app.getPhoneState().textMessages).toEqual([]);
  await app.advanceSeconds(3);

  expect(app.getServerIncident().value).toMatchObject({ status: "open", is_covered: false });
  expect(app.getPhoneState().textMessages[0]?.body).toContain("does not cover this area");
});

test("sends the cancellation text to the contacts who were texted", async () => {
  const app = await crashOffline();
  await app.advanceSeconds(61);
  await app.trip.cancelIncident();

  await app.trip.sendCancellationText();

  const cancellations = app
    .getPhoneState()
    .textMessages.filter(({ body }) => body.includes("is OK"));
  expect(cancellations).toHaveLength(2);
  expect(app.getState().incident?.isCancellationTextSent).toBe(true);
});

test("rejects when the cancellation text fails", async () => {
  const app = await crashOffline();
  await app.advanceSeconds(61);
  await app.trip.cancelIncident();
  app.phone.store.setState({ smsResult: "failed" });

  await expect(app.trip.sendCancellationText()).rejects.toThrow("wasn't sent");
});

describe("a composer that does not report its result", () => {
  async function openComposer() {
    const app = await crashOffline({
      settings: { ...WITHOUT_SILENT_TEXTS, smsResult: "unconfirmed" },
    });
    await app.advanceSeconds(61);
    return app;
  }

  test("leaves the emergency texts unconfirmed", async () => {
    const app = await openComposer();

    expect(app.getState().incident?.contactTexts).toMatchObject([
      { status: "unconfirmed" },
      { status: "unconfirmed" },
    ]);
  });

  test("offers the cancellation text, and does not count it as sent", async () => {
    const app = await openComposer();
    await app.trip.cancelIncident();

    await app.trip.sendCancellationText();

    expect(app.getPhoneState().textMessages).toHaveLength(2);
    expect(app.getState().incident?.isCancellationTextSent).toBe(false);
  });
});
