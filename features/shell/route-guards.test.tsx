import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { UNAVAILABLE } from "@/test/fake-api";
import { applyChange, enterText, pressButton, pressControl } from "@/test/screens/interactions";
import { renderApp } from "@/test/screens/render-app";

type App = Awaited<ReturnType<typeof renderApp>>;

async function expireSession({ fakeApi, services, advanceClock }: App) {
  fakeApi.revokeSessions();
  await applyChange(() => services.api.GET("/me"));
  // The protection status is evaluated once a second.
  await advanceClock(1000);
}

async function startRide() {
  const app = await renderApp();
  await applyChange(() => app.services.trip.startTrip(null));
  return app;
}

test.each(["/", "/profile", "/contacts", "/active-trip", "/verify"])(
  "a signed-out rider who opens %s sees the welcome screen",
  async (url) => {
    const { getPathname } = await renderApp({ url, isSignedIn: false });

    expect(getPathname()).toBe("/welcome");
  },
);

test("a rider without a phone number is sent to onboarding", async () => {
  const { getPathname } = await renderApp({ url: "/profile", rider: { phone_e164: null } });

  expect(getPathname()).toBe("/onboarding/permissions");
});

test("a failed first load of the account can be retried", async () => {
  const { fakeApi, getPathname } = await renderApp({
    prepare: ({ fakeApi }) => fakeApi.setFault("GET /me", UNAVAILABLE),
  });
  fakeApi.setFault("GET /me", null);

  await pressButton("Try again");

  expect(getPathname()).toBe("/");
});

test("an expired session is explained on the welcome screen", async () => {
  await expireSession(await renderApp({ url: "/profile" }));

  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});

test("a tab opens its screen and is marked as selected", async () => {
  const { getPathname } = await renderApp();

  await pressControl("tab", "Profile");

  expect(getPathname()).toBe("/profile");
  expect(screen.getByRole("tab", { name: "Profile" })).toBeSelected();
});

test("an unknown link leads back to the Ride tab", async () => {
  const { getPathname } = await renderApp({ url: "/unknown" });

  await pressButton("Back to Outrider");

  expect(getPathname()).toBe("/");
});

describe("during a ride", () => {
  test("the tabs are unreachable", async () => {
    const { getPathname } = await startRide();

    await applyChange(() => router.navigate("/profile"));

    expect(getPathname()).toBe("/active-trip");
  });

  test("going back from a deep link returns to the ride", async () => {
    const { getPathname } = await startRide();
    await applyChange(() => router.replace("/contacts"));

    await pressButton("Back");

    expect(getPathname()).toBe("/active-trip");
  });

  test("an expired session leaves the ride on screen", async () => {
    const app = await startRide();

    await expireSession(app);

    expect(app.getPathname()).toBe("/active-trip");
  });

  test("an expired session shows a banner that opens the sign-in form", async () => {
    const app = await startRide();
    await expireSession(app);

    await pressButton("Signed out. Sign in to restore rescue");

    expect(app.getPathname()).toBe("/welcome");
  });

  test("the sign-in form can be left without signing in", async () => {
    const app = await startRide();
    await expireSession(app);
    await applyChange(() => router.navigate("/welcome"));

    await pressButton("Back");

    expect(app.getPathname()).toBe("/active-trip");
  });

  test("signing in again returns to the ride", async () => {
    const app = await startRide();
    await expireSession(app);

    await pressButton(/^Protection status/);
    await pressButton("Sign in again");
    await enterText("Email", app.rider.email);
    await pressButton("Send my code");
    await enterText("6-digit code", app.fakeApi.getCode(app.rider.email));

    expect(app.getPathname()).toBe("/active-trip");
  });
});
