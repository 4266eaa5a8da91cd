import { scenarios } from "@/dev/scenarios/catalog";
import { getDistanceM } from "@/lib/geo/distance";
import { captureWarnings, startTestRide, type TestServices } from "@/test/helpers/test-services";

afterEach(() => jest.restoreAllMocks());

async function openIncident(app: TestServices) {
  const { id } = await app.crash();
  await app.advanceSeconds(60);
  return id;
}

async function dispatchRescue(app: TestServices) {
  const id = await openIncident(app);
  app.fakeApi.operator.logCall(id, "answered");
  app.fakeApi.operator.dispatchRescue(id);
  await app.advanceSeconds(1);
}

describe("countdown", () => {
  test("sounds, vibrates and shows a notification with the OK action", async () => {
    const app = await startTestRide();

    await app.crash();

    expect(app.getPhoneState()).toMatchObject({
      alarm: "countdown",
      isVibrating: true,
      alarmNotification: { hasOkAction: true },
    });
  });

  test("reaches the server at once, at the resting position", async () => {
    const app = await startTestRide();

    await app.crash();

    const incident = app.getServerIncident().value;
    expect(incident).toMatchObject({ status: "countdown", trip_id: app.getState().trip?.id });
    expect(getDistanceM(incident, app.phone.motorcycle.getPosition())).toBeLessThan(5);
  });

  test("does not start for a pothole", async () => {
    const app = await startTestRide();

    app.phone.motorcycle.play(scenarios.pothole);
    await app.advanceSeconds(60);

    expect(app.getState().incident).toBeNull();
  });

  test("opens the incident after 60 s and not before", async () => {
    const app = await startTestRide();
    await app.crash();

    await app.advanceSeconds(58);
    expect(app.getState().incident?.status).toBe("countdown");
    await app.advanceSeconds(2);

    expect(app.getState().incident?.status).toBe("open");
    expect(app.fakeApi.operator.listQueue()).toHaveLength(1);
  });

  test("ends on sensor events when timers are suspended", async () => {
    const app = await startTestRide({
      modifyAdapters(adapters) {
        adapters.clock = { now: adapters.clock.now, schedule: () => () => {} };
      },
    });

    await openIncident(app);

    expect(app.fakeApi.getRequests("POST /incidents/{incident_id}/escalate")).toHaveLength(1);
  });

  test.each([-1, 1])("lasts 60 s on the server with a phone clock off by %d h", async (offsetH) => {
    const app = await startTestRide({ clockOffsetMs: offsetH * 3_600_000 });
    await app.crash();
    app.phone.kill();

    await app.advanceSeconds(58);
    expect(app.getServerIncident().value.status).toBe("countdown");
    await app.advanceSeconds(3);

    expect(app.getServerIncident().value.status).toBe("open");
  });

  test("opens at once when the rider asks for help", async () => {
    const app = await startTestRide();
    await app.crash();

    await app.trip.escalateIncident();
    await app.advanceSeconds(0);

    expect(app.getServerIncident().value.status).toBe("open");
  });
});

describe("cancelling", () => {
  test("stops every alarm and tells the server", async () => {
    const app = await startTestRide();
    await app.crash();

    await app.trip.cancelIncident();
    await app.advanceSeconds(0);

    expect(app.getPhoneState()).toMatchObject({
      alarm: null,
      isVibrating: false,
      alarmNotification: null,
    });
    expect(app.getServerIncident().value.status).toBe("cancelled_by_rider");
    expect(app.getState().incident?.isCancelPending).toBe(false);
  });

  test("works from the notification's action", async () => {
    const app = await startTestRide();
    await app.crash();

    app.phone.tapOkAction();
    await app.advanceSeconds(0);

    expect(app.getServerIncident().value.status).toBe("cancelled_by_rider");
  });

  test("after a dispatch informs the desk and keeps the status", async () => {
    const app = await startTestRide();
    await dispatchRescue(app);

    await app.trip.cancelIncident();
    await app.advanceSeconds(0);

    expect(app.getServerIncident().hasLateCancel).toBe(true);
    expect(app.getState().incident).toMatchObject({
      status: "rescue_sent",
      hasRiderCancelled: true,
    });
  });

  test("leaves detection armed for a second crash", async () => {
    const app = await startTestRide();
    await app.crash();
    await app.trip.cancelIncident();

    const secondIncident = await app.crash();

    expect(secondIncident.status).toBe("countdown");
    expect(app.fakeApi.state.incidents.size).toBe(2);
  });
});

describe("an open incident", () => {
  test("follows the desk's calls by event", async () => {
    const app = await startTestRide();
    const id = await openIncident(app);

    app.fakeApi.operator.logCall(id, "no_answer");
    await app.advanceSeconds(0);

    expect(app.getState().incident).toMatchObject({ status: "calling", calls: [{ n: 1 }] });
  });

  test("follows the desk within 5 s when the socket is silent", async () => {
    const app = await startTestRide();
    const id = await openIncident(app);
    app.fakeApi.setSocketSilent(true);

    app.fakeApi.operator.closeIncident(id);
    await app.advanceSeconds(5);

    expect(app.getState().incident?.status).toBe("closed_ok");
  });

  test("ignores a poll answer that an event has overtaken", async () => {
    const app = await startTestRide();
    const id = await openIncident(app);
    const body = { ...app.getServerIncident().value };
    app.fakeApi.setFault("GET /incidents/{incident_id}", { status: 200, body });
    app.fakeApi.setFault("POST /incidents/{incident_id}/positions", "stall");

    app.fakeApi.operator.logCall(id, "no_answer");
    await app.advanceSeconds(6);

    expect(app.getState().incident?.status).toBe("calling");
  });

  test("reports the position every 10 s", async () => {
    const app = await startTestRide();

    await openIncident(app);

    expect(app.getServerIncident().reports).toHaveLength(6);
  });

  test("is cancelled within 20 s of a 60 m move", async () => {
    const app = await startTestRide();
    await openIncident(app);

    app.phone.motorcycle.moveBy(60);
    await app.advanceSeconds(20);

    expect(app.getState().incident?.status).toBe("cancelled_movement");
  });

  test("prevents the end of the ride", async () => {
    const app = await startTestRide();
    await openIncident(app);

    await expect(app.trip.endTrip()).rejects.toThrow("Cancel the alert");
  });

  test("cannot be dismissed", async () => {
    const app = await startTestRide();
    await openIncident(app);

    app.trip.dismissIncident();

    expect(app.getState().incident?.status).toBe("open");
  });

  test("sends one push message for each status", async () => {
    const app = await startTestRide();
    const id = await openIncident(app);

    for (let callCount = 0; callCount < 3; callCount++)
      app.fakeApi.operator.logCall(id, "no_answer");
    app.fakeApi.operator.dispatchRescue(id);
    await app.advanceSeconds(15);

    expect(app.getPhoneState().pushMessages).toMatchObject([
      { riderId: app.rider.id, title: "Help is being contacted" },
      { title: "The rescue desk is calling you" },
      { title: "Rescue is on its way" },
    ]);
  });

  test("continues when a push message fails", async () => {
    const warn = captureWarnings();
    const app = await startTestRide({ settings: { isPushFailing: true } });

    await dispatchRescue(app);

    expect(app.getState().incident?.status).toBe("rescue_sent");
    expect(warn).toHaveBeenCalledWith(expect.stringContaining("Sending a push message failed"));
  });
});
