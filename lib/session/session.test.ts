import { getContactsQuery } from "@/lib/api/queries";
import { UNAVAILABLE } from "@/test/fake-api";
import {
  captureWarnings,
  createTestServices,
  startTestRide,
  type TestServices,
} from "@/test/helpers/test-services";

const DAY_MS = 24 * 3_600_000;

beforeEach(captureWarnings);

function getSessionState(app: TestServices) {
  return app.session.store.getState();
}

function getCachedContacts({ services }: TestServices) {
  return services.queryClient.getQueryData(getContactsQuery(services.api).queryKey);
}

/** Leaves an ended ride in the outbox, behind a session that the server has revoked. */
async function endRideWithExpiredSession() {
  const app = await startTestRide();
  app.fakeApi.revokeSessions();
  await app.advanceSeconds(20);
  await app.trip.endTrip();
  return app;
}

describe("signing in", () => {
  test("accepts an address with capitals and outer spaces", async () => {
    const app = await createTestServices({ isSignedIn: false });

    await app.signIn("  Camille@Example.com ");

    expect(getSessionState(app).status).toBe("signed_in");
  });

  test("rejects a wrong code without marking a session as expired", async () => {
    const app = await createTestServices({ isSignedIn: false });

    await expect(app.session.verifyCode(app.rider.email, "000000")).rejects.toThrow("wrong");

    expect(getSessionState(app)).toEqual({ status: "signed_out", isExpired: false });
  });

  test("keeps the token in secure storage only", async () => {
    const app = await createTestServices({ isSignedIn: false });

    await app.signIn(app.rider.email);

    const [token] = app.fakeApi.state.sessions.keys();
    expect(app.secureItems.get("session")).toContain(token);
    expect([...app.storedItems.values()].join()).not.toContain(token);
  });
});

describe("at launch", () => {
  test("renews the session", async () => {
    const app = await createTestServices();

    expect(app.fakeApi.getRequests("POST /auth/renew")).toHaveLength(1);
  });

  test("restores the session and the contacts offline", async () => {
    const app = await createTestServices();
    app.fakeApi.setOnline(false);

    await app.restart();

    expect(getSessionState(app).status).toBe("signed_in");
    expect(getCachedContacts(app)).toEqual(app.contacts);
  });

  test("stays signed in when the renewal fails", async () => {
    const app = await createTestServices();
    app.fakeApi.setFault("POST /auth/renew", UNAVAILABLE);

    await app.restart();

    expect(getSessionState(app).status).toBe("signed_in");
  });

  test("clears storage that was restored from another rider's backup", async () => {
    const app = await createTestServices();
    await app.fakeApi.signIn(
      app.phone.adapters.secureStorage,
      app.fakeApi.addRider({ email: "hugo@example.com" }),
    );
    app.fakeApi.setOnline(false);

    await app.restart();

    expect(getCachedContacts(app)).toBeUndefined();
  });
});

describe("an expired session", () => {
  test("does not stop a running ride", async () => {
    const app = await startTestRide();

    app.fakeApi.revokeSessions();
    await app.advanceSeconds(10);

    expect(getSessionState(app)).toEqual({ status: "signed_out", isExpired: true });
    expect(app.getState().protection.problems).toEqual(["session_expired"]);
    expect(app.getPhoneState().isSampling).toBe(true);
  });

  test("keeps the outbox for the same rider's next sign-in", async () => {
    const app = await endRideWithExpiredSession();
    await app.restart();

    await app.signIn(app.rider.email);

    expect(app.getServerTrip().value.status).toBe("ended");
    expect(app.getServerTrip().points.size).toBe(22);
  });

  test("leaves nothing to another rider", async () => {
    const app = await endRideWithExpiredSession();
    const requestCount = app.fakeApi.getRequests().length;

    await app.signIn("hugo@example.com");
    await app.advanceSeconds(10);

    const names = app.fakeApi
      .getRequests()
      .slice(requestCount)
      .map(({ name }) => name);
    expect(names.filter((name) => name.includes("/trips"))).toEqual([]);
    expect(getCachedContacts(app)).toEqual([]);
    expect(app.getState()).toMatchObject({ summary: null, hasUnsentData: false });
    expect([...app.storedItems.values()].join()).not.toContain(app.rider.email);
  });
});

describe("a session that ends within 48 h", () => {
  async function launchWithOldSession() {
    const options = { clockOffsetMs: 0 };
    const app = await createTestServices(options);
    options.clockOffsetMs = 89 * DAY_MS;
    return app;
  }

  test("is renewed before a ride", async () => {
    const app = await launchWithOldSession();

    await app.trip.startTrip(null);

    expect(app.fakeApi.getRequests("POST /auth/renew")).toHaveLength(2);
  });

  test("blocks a ride while it cannot be renewed", async () => {
    const app = await launchWithOldSession();
    app.fakeApi.setOnline(false);

    await expect(app.trip.startTrip(null)).rejects.toThrow("about to expire");
  });
});

describe("signing out", () => {
  test("revokes the session and clears the phone", async () => {
    const app = await createTestServices();

    await app.session.signOut();

    expect(app.fakeApi.getRequests("POST /auth/sign-out")).toHaveLength(1);
    expect(getSessionState(app)).toEqual({ status: "signed_out", isExpired: false });
    expect([...app.storedItems.keys(), ...app.secureItems.keys()]).toEqual([]);
  });

  test("first sends what is queued", async () => {
    const app = await startTestRide();
    await app.trip.endTrip();

    await app.session.signOut();

    expect(app.getServerTrip().value.status).toBe("ended");
  });

  test("clears the phone when the server does not answer", async () => {
    const app = await createTestServices();
    app.fakeApi.setFault("POST /auth/sign-out", "stall");

    await Promise.all([app.session.signOut(), app.advanceSeconds(5)]);

    expect(app.secureItems.size).toBe(0);
  });

  test("is refused during a ride", async () => {
    const app = await startTestRide();

    await expect(app.session.signOut()).rejects.toThrow("End your ride");
  });
});

describe("deleting the account", () => {
  test("clears the phone", async () => {
    const app = await createTestServices();

    await app.session.deleteAccount();

    expect(app.fakeApi.state.riders.size).toBe(0);
    expect([...app.storedItems.keys(), ...app.secureItems.keys()]).toEqual([]);
  });

  test("changes nothing when the server is unreachable", async () => {
    const app = await createTestServices();
    app.fakeApi.setOnline(false);

    await expect(app.session.deleteAccount()).rejects.toThrow();

    expect(getSessionState(app).status).toBe("signed_in");
    expect(getCachedContacts(app)).toEqual(app.contacts);
  });
});
