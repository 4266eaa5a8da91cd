import { screen } from "@testing-library/react-native";

import { UNAVAILABLE } from "@/test/fake-api";
import { applyChange, enterText, pressButton } from "@/test/screens/interactions";
import { renderApp } from "@/test/screens/render-app";

const EMAIL = "camille@example.com";
const CODE_LABEL = "6-digit code";

async function openCodeEntry(email = EMAIL) {
  const app = await renderApp({ isSignedIn: false });
  await enterText("Email", email);
  await pressButton("Send my code");
  return app;
}

function getWrongCode(code: string) {
  return code === "000000" ? "111111" : "000000";
}

describe("the welcome screen", () => {
  test("sends the code to the address without its case and spaces", async () => {
    await openCodeEntry(" Camille@Example.com ");

    expect(screen.getByText(`We sent a 6-digit code to ${EMAIL}.`)).toBeOnTheScreen();
  });

  test("explains an incomplete address and sends nothing", async () => {
    const { fakeApi } = await openCodeEntry("camille@");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter an address like name@example.com.");
    expect(fakeApi.getRequests("POST /auth/request")).toEqual([]);
  });

  test("retries with the same address after a 503", async () => {
    const { fakeApi, getPathname } = await renderApp({ isSignedIn: false });
    fakeApi.setFault("POST /auth/request", UNAVAILABLE);
    await enterText("Email", EMAIL);
    await pressButton("Send my code");
    expect(screen.getByRole("alert")).toHaveTextContent(UNAVAILABLE.body.message);

    fakeApi.setFault("POST /auth/request", null);
    await pressButton("Try again");

    expect(getPathname()).toBe("/verify");
  });
});

describe("the code entry", () => {
  test("opens the Ride tab for a returning rider", async () => {
    const { fakeApi, getPathname } = await openCodeEntry();

    await enterText(CODE_LABEL, fakeApi.getCode(EMAIL));

    expect(getPathname()).toBe("/");
  });

  test("opens onboarding for a new rider", async () => {
    const { fakeApi, getPathname } = await openCodeEntry("new+moto@example.com");

    await enterText(CODE_LABEL, fakeApi.getCode("new+moto@example.com"));

    expect(getPathname()).toBe("/onboarding/permissions");
  });

  test("takes a code pasted with its sentence", async () => {
    const { fakeApi, getPathname } = await openCodeEntry();

    await enterText(CODE_LABEL, `Your code for 10 minutes: ${fakeApi.getCode(EMAIL)}.`);

    expect(getPathname()).toBe("/");
  });

  test("clears a wrong code and says why", async () => {
    const { fakeApi } = await openCodeEntry();

    await enterText(CODE_LABEL, getWrongCode(fakeApi.getCode(EMAIL)));

    expect(screen.getByRole("alert")).toHaveTextContent(/wrong/);
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue("");
  });

  test("refuses a code after 10 minutes", async () => {
    const { fakeApi, advanceClock } = await openCodeEntry();
    await advanceClock(601_000);

    await enterText(CODE_LABEL, fakeApi.getCode(EMAIL));

    expect(screen.getByRole("alert")).toHaveTextContent(/expired/);
  });

  test("keeps the code through a lost data link", async () => {
    const { fakeApi, getPathname } = await openCodeEntry();
    await applyChange(() => fakeApi.setOnline(false));
    await enterText(CODE_LABEL, fakeApi.getCode(EMAIL));

    await applyChange(() => fakeApi.setOnline(true));
    await pressButton("Sign in");

    expect(getPathname()).toBe("/");
  });

  test("holds back a new code for 30 s", async () => {
    const { advanceClock } = await openCodeEntry();

    await advanceClock(10_000);

    expect(screen.getByRole("button", { name: "Send a new code in 20 s" })).toBeDisabled();
  });

  test("sends a new code after the cooldown", async () => {
    const { fakeApi, advanceClock } = await openCodeEntry();
    await advanceClock(30_000);

    await pressButton("Send a new code");

    expect(fakeApi.getRequests("POST /auth/request")).toHaveLength(2);
    expect(screen.getByRole("button", { name: "Send a new code in 30 s" })).toBeDisabled();
  });
});
