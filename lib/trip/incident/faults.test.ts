import type { Adapters } from "@/lib/adapters";
import { captureWarnings, startTestRide } from "@/test/helpers/test-services";

beforeEach(captureWarnings);

function throwError(): never {
  throw new Error("Injected fault");
}

describe("a failing adapter", () => {
  test.each<[string, (adapters: Adapters) => void]>([
    ["audio.startAlarm throws", ({ audio }) => (audio.startAlarm = throwError)],
    ["vibration.startAlarm throws", ({ vibration }) => (vibration.startAlarm = throwError)],
    [
      "showAlarm rejects",
      ({ notifications }) => (notifications.showAlarm = async () => throwError()),
    ],
    ["storage.setItem rejects", ({ storage }) => (storage.setItem = async () => throwError())],
    ["storage.getItem rejects", ({ storage }) => (storage.getItem = async () => throwError())],
    ["openSocket throws", ({ network }) => (network.openSocket = throwError)],
  ])("does not stop the incident when %s", async (_name, modifyAdapters) => {
    const app = await startTestRide({ modifyAdapters });

    await app.crash();
    await app.advanceSeconds(60);

    expect(app.getState().incident).toMatchObject({ status: "open", isDelivered: true });
  });

  test("does not stop the incident when storage writes never finish", async () => {
    const app = await startTestRide();
    app.phone.adapters.storage.setItem = () => new Promise(() => {});

    const incident = await app.crash();

    expect(incident.isDelivered).toBe(true);
  });

  test("still vibrates when the sound fails", async () => {
    const app = await startTestRide({
      modifyAdapters: ({ audio }) => (audio.startAlarm = throwError),
    });

    await app.crash();

    expect(app.getPhoneState().isVibrating).toBe(true);
  });

  test("texts the other contact when one text hangs", async () => {
    const app = await startTestRide();
    jest.spyOn(app.phone.adapters.sms, "sendSilently").mockReturnValueOnce(new Promise(() => {}));
    app.fakeApi.setOnline(false);
    await app.crash();

    await app.advanceSeconds(61);

    expect(app.getState().incident?.contactTexts).toContainEqual({
      contact: app.contacts[1],
      status: "sent",
    });
  });
});

describe("after the app is killed", () => {
  test("the countdown resumes with its alarm and its deadline", async () => {
    const app = await startTestRide();
    const { id, deadlineMs } = await app.crash();

    await app.restart(20);

    expect(app.getState().incident).toMatchObject({ id, deadlineMs, status: "countdown" });
    expect(app.getPhoneState().alarm).toBe("countdown");
  });

  test("a deadline that passed offline texts the stored contacts at once", async () => {
    const app = await startTestRide();
    app.fakeApi.setOnline(false);
    await app.crash();

    await app.restart(90);
    await app.advanceSeconds(1);

    expect(app.getPhoneState().textMessages).toHaveLength(2);
    expect(app.getPhoneState().alarm).toBe("bystander");
  });

  test("a countdown that ran out does not sound again", async () => {
    const startAlarm = jest.fn();
    const app = await startTestRide({
      modifyAdapters: ({ audio }) => (audio.startAlarm = startAlarm),
    });
    await app.crash();
    startAlarm.mockClear();

    await app.restart(90);

    expect(app.getState().incident?.status).toBe("open");
    expect(startAlarm).not.toHaveBeenCalled();
  });

  test("contacts are not texted twice", async () => {
    const app = await startTestRide();
    app.fakeApi.setOnline(false);
    await app.crash();
    await app.advanceSeconds(61);

    await app.restart();
    await app.advanceSeconds(60);

    expect(app.getPhoneState().textMessages).toEqual([]);
  });

  test("the desk's progress is loaded", async () => {
    const app = await startTestRide();
    const { id } = await app.crash();
    await app.advanceSeconds(60);
    app.fakeApi.setOnline(false);
    app.fakeApi.operator.logCall(id, "answered");
    app.fakeApi.operator.dispatchRescue(id);
    app.services.dispose();
    app.fakeApi.setOnline(true);

    await app.restart();

    expect(app.getState().incident?.status).toBe("rescue_sent");
  });

  test("an incident is delivered although its outbox row was lost", async () => {
    const app = await startTestRide();
    app.fakeApi.setOnline(false);
    await app.crash();
    app.storedItems.delete("outbox/incident/0");
    await app.restart();

    app.fakeApi.setOnline(true);
    await app.advanceSeconds(1);

    expect(app.getServerIncident().value.status).toBe("countdown");
  });

  test("a dismissed incident does not return", async () => {
    const app = await startTestRide();
    await app.crash();
    await app.trip.cancelIncident();
    app.trip.dismissIncident();

    await app.restart();

    expect(app.getState().incident).toBeNull();
  });
});
