import { screen, within } from "@testing-library/react-native";

import { fillPermissions, type PhoneSettings, setPermission } from "@/dev/devices/phone-state";
import { UNAVAILABLE } from "@/test/fake-api";
import { applyChange, enterText, pressButton, pressControl } from "@/test/screens/interactions";
import { renderApp } from "@/test/screens/render-app";

const NEW_RIDER = { display_name: null, phone_e164: null };
const NOTES_LABEL = "Medical notes (optional)";

function openPermissionsStep(answers: Partial<PhoneSettings["promptAnswers"]> = {}) {
  const promptAnswers = { ...fillPermissions("granted"), ...answers };
  return renderApp({
    rider: NEW_RIDER,
    settings: { permissions: fillPermissions("undetermined"), promptAnswers },
  });
}

async function fillProfileStep(settings: Partial<PhoneSettings> = {}) {
  const app = await renderApp({ rider: NEW_RIDER, settings });
  await pressButton("Continue");
  await enterText("Name", " Zoë O'Brien ");
  await enterText("Mobile number", "06 39 98 12 34");
  return app;
}

function getCard(title: string) {
  return within(screen.getByLabelText(title));
}

describe("the permissions step", () => {
  test("asks for location, motion and notifications in turn", async () => {
    const { phone } = await openPermissionsStep();

    await pressButton("Allow location");
    await pressButton("Allow motion");
    await pressButton("Allow notifications");

    expect(phone.store.getState().permissions).toEqual({
      ...fillPermissions("granted"),
      sms: "undetermined",
    });
    expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();
  });

  test("shows that it is asking while the system prompt is open", async () => {
    const { phone } = await openPermissionsStep();
    jest.spyOn(phone.adapters.permissions, "request").mockReturnValue(new Promise(() => {}));

    await pressButton("Allow location");

    expect(getCard("Location").getByText("Asking")).toBeOnTheScreen();
  });

  test.each([
    ["denied", /can’t start a protected ride/],
    ["foreground_only", /need “Always”/],
    ["approximate", /exact position/],
  ] as const)("explains the location answer %s", async (location, expected) => {
    await openPermissionsStep({ location });

    await pressButton("Allow location");

    expect(getCard("Location").getByText(expected)).toBeOnTheScreen();
  });

  test("asks again after a denial", async () => {
    const { phone } = await openPermissionsStep({ location: "denied" });
    await pressButton("Allow location");
    await applyChange(() => phone.store.setState({ promptAnswers: fillPermissions("granted") }));

    await pressButton("Allow location");

    expect(getCard("Location").getByText("Allowed")).toBeOnTheScreen();
  });

  test("links a blocked permission to the system settings", async () => {
    const { phone } = await openPermissionsStep({ location: "blocked" });
    await pressButton("Allow location");

    await pressButton("Open Settings for location");

    expect(phone.store.getState().settingsOpenCount).toBe(1);
  });

  test("follows a change made in the system settings", async () => {
    const { phone } = await openPermissionsStep();

    await applyChange(() => setPermission(phone.store, "motion", "granted"));

    expect(getCard("Motion").getByText("Allowed")).toBeOnTheScreen();
  });

  test("continues with every permission blocked", async () => {
    const settings = { permissions: fillPermissions("blocked") };
    const { getPathname } = await renderApp({ rider: NEW_RIDER, settings });

    await pressButton("Continue");

    expect(getPathname()).toBe("/onboarding/profile");
  });
});

describe("the profile step", () => {
  test("saves a trimmed name and an E.164 number", async () => {
    const { rider } = await fillProfileStep();

    await pressButton("Continue");

    expect(rider).toMatchObject({
      display_name: "Zoë O'Brien",
      phone_e164: "+33639981234",
      consent_medical: false,
    });
  });

  test("names each missing field", async () => {
    await renderApp({ rider: NEW_RIDER });
    await pressButton("Continue");

    await pressButton("Continue");

    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
    expect(screen.getByText("Enter a phone number.")).toBeOnTheScreen();
  });

  test("saves no medical data without an explicit yes or no", async () => {
    const { fakeApi } = await fillProfileStep();
    await pressControl("radio", "O+");

    await pressButton("Continue");

    expect(screen.getByText("Show it to the rescue desk if you crash?")).toBeOnTheScreen();
    expect(fakeApi.getRequests("PATCH /me")).toEqual([]);
  });

  test.each([
    ["Yes, show it", true],
    ["No, keep it private", false],
  ])("saves medical data with the answer %p", async (answer, expectedConsent) => {
    const { rider } = await fillProfileStep();
    await enterText(NOTES_LABEL, "Asthma");
    await pressButton("Continue");

    await pressButton(answer);

    expect(rider).toMatchObject({ medical_notes: "Asthma", consent_medical: expectedConsent });
  });

  test("refuses 301 characters of notes without truncating them", async () => {
    await fillProfileStep();
    await enterText(NOTES_LABEL, "a".repeat(301));

    await pressButton("Continue");

    expect(screen.getByText("Use 300 characters or fewer.")).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue("a".repeat(301));
  });

  test("keeps the input after a failed save", async () => {
    const { fakeApi } = await fillProfileStep();
    fakeApi.setFault("PATCH /me", UNAVAILABLE);

    await pressButton("Continue");

    expect(screen.getByRole("alert")).toHaveTextContent(UNAVAILABLE.body.message);
    expect(screen.getByLabelText("Mobile number")).toHaveDisplayValue("06 39 98 12 34");
  });
});

describe("the contacts step", () => {
  test("can be skipped", async () => {
    const { getPathname } = await fillProfileStep();
    await pressButton("Continue");

    await pressButton("Skip for now");

    expect(getPathname()).toBe("/");
  });

  test("lists a new contact before it finishes", async () => {
    await fillProfileStep();
    await pressButton("Continue");

    await pressButton("Add a contact");
    await enterText("Name", "Hugo Vasseur");
    await enterText("Mobile number", "+33 6 39 98 72 15");
    await pressButton("Save contact");

    expect(screen.getByText("Hugo Vasseur")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Finish setup" })).toBeOnTheScreen();
  });

  test("says that an iPhone cannot send a text by itself", async () => {
    await fillProfileStep({ permissions: { ...fillPermissions("granted"), sms: "unavailable" } });

    await pressButton("Continue");

    expect(screen.getByText(/^iPhones.*someone has to tap Send\.$/)).toBeOnTheScreen();
  });
});
