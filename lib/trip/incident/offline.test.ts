import { UNAVAILABLE } from "@/test/fake-api";
import { startTestRide, type TestServicesOptions } from "@/test/helpers/test-services";

const CREATE = "PUT /incidents/{incident_id}";

async function crashOffline(options?: TestServicesOptions) {
  const app = await startTestRide(options);
  app.fakeApi.setOnline(false);
  await app.crash();
  return app;
}

describe("creation", () => {
  test("is retried every 5 s with the time since detection", async () => {
    const app = await startTestRide();
    app.fakeApi.setFault(CREATE, UNAVAILABLE);
    await app.crash();

    await app.advanceSeconds(21);

    const attempts = app.fakeApi
      .getRequests(CREATE)
      .filter(({ transport }) => transport === "http");
    const elapsedTimesS = attempts.map(({ body }) => (body as { elapsed_s: number }).elapsed_s);
    expect(elapsedTimesS.map(Math.round)).toEqual([0, 5, 10, 15, 20]);
  });

  test("uses HTTP after 3 s without the socket's acknowledgement", async () => {
    const app = await startTestRide();
    app.fakeApi.setSocketSilent(true);
    await app.crash();

    await app.advanceSeconds(3);

    expect(app.fakeApi.getRequests(CREATE)).toMatchObject([{ transport: "http" }]);
  });

  test("does not wait for a stalled upload of points", async () => {
    const app = await startTestRide();
    app.fakeApi.setFault("POST /trips/{trip_id}/points", "stall");

    const incident = await app.crash();

    expect(incident.isDelivered).toBe(true);
  });

  test("is the first message after the link returns", async () => {
    const app = await crashOffline();
    const requestCount = app.fakeApi.getRequests().length;

    app.fakeApi.setOnline(true);
    await app.advanceSeconds(0);

    const names = app.fakeApi
      .getRequests()
      .slice(requestCount)
      .map(({ name }) => name);
    expect(names.filter((name) => !name.startsWith("GET"))[0]).toBe(CREATE);
  });

  test("does not postpone the server's deadline when it arrives late", async () => {
    const app = await crashOffline();
    await app.advanceSeconds(40);
    app.fakeApi.setOnline(true);
    await app.advanceSeconds(0);
    app.phone.kill();

    await app.advanceSeconds(21);

    expect(app.getServerIncident().value.status).toBe("open");
  });
});

describe("an undelivered incident", () => {
  test("sounds for bystanders after the countdown", async () => {
    const app = await crashOffline();

    await app.advanceSeconds(60);

    expect(app.getState().incident).toMatchObject({ status: "open", isDelivered: false });
    expect(app.getPhoneState().alarm).toBe("bystander");
  });

  test("stops sounding once the server has it", async () => {
    const app = await crashOffline();
    await app.advanceSeconds(60);

    app.fakeApi.setOnline(true);
    await app.advanceSeconds(1);

    expect(app.getPhoneState()).toMatchObject({ alarm: null, alarmNotification: null });
  });

  test("queues only its newest position report", async () => {
    const app = await crashOffline();
    await app.advanceSeconds(300);

    app.fakeApi.setOnline(true);
    await app.advanceSeconds(0);

    expect(app.getServerIncident().reports).toHaveLength(1);
  });
});

describe("a cancel made offline", () => {
  test("keeps the false alarm from the desk", async () => {
    const app = await crashOffline();
    await app.trip.cancelIncident();
    await app.advanceSeconds(120);

    app.fakeApi.setOnline(true);
    await app.advanceSeconds(1);

    expect(app.getServerIncident()).toMatchObject({
      wasOpened: false,
      value: { status: "cancelled_by_rider" },
    });
  });

  test("is delivered after the incident is dismissed and the ride has ended", async () => {
    const app = await startTestRide();
    await app.crash();
    app.fakeApi.setOnline(false);
    await app.trip.cancelIncident();
    app.trip.dismissIncident();
    await app.trip.endTrip();

    app.fakeApi.setOnline(true);
    await app.advanceSeconds(1);

    expect(app.getServerIncident().value.status).toBe("cancelled_by_rider");
    expect(app.getServerTrip().value.status).toBe("ended");
  });

  test("is not undone by the server's countdown ending meanwhile", async () => {
    const app = await startTestRide();
    await app.crash();
    app.fakeApi.setFault("POST /incidents/{incident_id}/cancel", UNAVAILABLE);

    await app.trip.cancelIncident();
    await app.advanceSeconds(70);

    expect(app.getState().incident).toMatchObject({
      status: "cancelled_by_rider",
      isCancelPending: true,
    });
  });

  test("gives way to a dispatch that happened meanwhile", async () => {
    const app = await startTestRide();
    const { id } = await app.crash();
    app.fakeApi.setOnline(false);
    await app.trip.cancelIncident();
    await app.advanceSeconds(70);
    app.fakeApi.operator.logCall(id, "answered");
    app.fakeApi.operator.dispatchRescue(id);

    app.fakeApi.setOnline(true);
    await app.advanceSeconds(1);

    expect(app.getState().incident).toMatchObject({
      status: "rescue_sent",
      isCancelPending: false,
    });
  });

  test("tells the rider once of a dispatch that followed the dismissal", async () => {
    const app = await startTestRide();
    const { id } = await app.crash();
    app.fakeApi.setOnline(false);
    await app.trip.cancelIncident();
    app.trip.dismissIncident();
    await app.advanceSeconds(70);
    app.fakeApi.operator.logCall(id, "answered");
    app.fakeApi.operator.dispatchRescue(id);

    app.fakeApi.setOnline(true);
    await app.advanceSeconds(10);

    expect(app.getPhoneState().pushMessages).toMatchObject([{ title: "Rescue was already sent" }]);
  });

  test("cancels an incident whose acknowledgement was lost", async () => {
    const app = await startTestRide();
    app.fakeApi.setFault(CREATE, "lose_response");
    await app.crash();

    await app.trip.cancelIncident();
    await app.advanceSeconds(5);

    expect(app.getServerIncident().value.status).toBe("cancelled_by_rider");
  });
});

describe("riding away offline", () => {
  test("ends the countdown on the phone", async () => {
    const app = await crashOffline();

    app.phone.motorcycle.setSpeed(40);
    await app.advanceSeconds(23);

    expect(app.getState().incident?.status).toBe("cancelled_movement");
    expect(app.getPhoneState().alarm).toBeNull();
  });

  test("during the countdown never reaches the desk", async () => {
    const app = await crashOffline();
    app.phone.motorcycle.setSpeed(40);
    await app.advanceSeconds(120);

    app.fakeApi.setOnline(true);
    await app.advanceSeconds(1);

    expect(app.getServerIncident().wasOpened).toBe(false);
    expect(app.getState().incident?.status).toBe("cancelled_movement");
  });

  test("after the countdown is shown to the desk", async () => {
    const app = await crashOffline();
    await app.advanceSeconds(60);
    app.phone.motorcycle.setSpeed(40);
    await app.advanceSeconds(60);

    app.fakeApi.setOnline(true);
    await app.advanceSeconds(1);

    expect(app.getServerIncident()).toMatchObject({
      wasOpened: true,
      value: { status: "cancelled_movement" },
    });
  });
});
