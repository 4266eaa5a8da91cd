import { screen } from "@testing-library/react-native";

import { fillPermissions } from "@/dev/devices/phone-state";
import type { Rider } from "@/lib/api/types";
import { UNAVAILABLE } from "@/test/fake-api";
import { enterText, pressButton, pressControl } from "@/test/screens/interactions";
import { renderApp } from "@/test/screens/render-app";

function openProfile(rider: Partial<Rider> = {}) {
  return renderApp({ url: "/profile", rider });
}

describe("the emergency profile", () => {
  test("shows the rider's personal and medical data", async () => {
    await openProfile({ display_name: "李雷", blood_type: "AB-", medical_notes: "<b>Asthma</b>" });

    for (const text of ["李雷", "+33 6 39 98 12 34", "AB-", "<b>Asthma</b>"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("warns when the rescue desk cannot see the medical data", async () => {
    await openProfile({ blood_type: "O+", consent_medical: false });

    expect(screen.getByText("Hidden from rescue desk")).toBeOnTheScreen();
  });

  test("shows an edit after it is saved", async () => {
    await openProfile({ blood_type: "O+" });
    await pressButton("Edit profile");
    await enterText("Name", "Camille Barral");

    await pressButton("Save profile");

    expect(screen.getByRole("heading", { name: "Camille Barral" })).toBeOnTheScreen();
  });

  test("asks for consent again when the medical data changes", async () => {
    const { rider } = await openProfile({ blood_type: "O+", consent_medical: true });
    await pressButton("Edit profile");
    await enterText("Medical notes (optional)", "Epilepsy");
    await pressButton("Save profile");

    await pressButton("No, keep it private");

    expect(rider).toMatchObject({ medical_notes: "Epilepsy", consent_medical: false });
  });

  test("clears the medical data", async () => {
    const { rider } = await openProfile({ blood_type: "O+", medical_notes: "Asthma" });
    await pressButton("Edit profile");
    await pressControl("radio", "O+");
    await enterText("Medical notes (optional)", " ");

    await pressButton("Save profile");

    expect(rider).toMatchObject({ blood_type: null, medical_notes: null });
  });
});

describe("a setting", () => {
  test.each([
    ["Share trips by default", "share_default", false],
    ["Bend warnings", "bend_alerts", false],
    ["Audio in the intercom", "audio_alerts", false],
    ["Allow publishing my rides", "consent_community", true],
    ["Show medical info to rescue", "consent_medical", true],
  ] as const)("%p saves %s as %p", async (name, field, expected) => {
    const { rider } = await openProfile();

    await pressControl("switch", name);

    expect(rider[field]).toBe(expected);
    expect(screen.getByRole("switch", { name, checked: expected })).toBeOnTheScreen();
  });

  test("changes before the server answers", async () => {
    const { fakeApi } = await openProfile();
    fakeApi.setFault("PATCH /me", "stall");

    await pressControl("switch", "Bend warnings");

    expect(screen.getByRole("switch", { name: "Bend warnings" })).not.toBeChecked();
  });

  test("returns to its stored value when the save fails", async () => {
    const { fakeApi } = await openProfile();
    fakeApi.setFault("PATCH /me", UNAVAILABLE);

    await pressControl("switch", "Bend warnings");

    expect(screen.getByRole("switch", { name: "Bend warnings" })).toBeChecked();
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });
});

test("a missing permission leads to its fix", async () => {
  const permissions = { ...fillPermissions("granted"), motion: "denied" } as const;
  const { phone } = await renderApp({ url: "/profile", settings: { permissions } });
  await pressButton("Review");

  await pressButton("Allow motion");

  expect(phone.store.getState().permissions.motion).toBe("granted");
});

describe("the support form", () => {
  async function fillSupportForm() {
    const app = await openProfile();
    await pressButton("Message support");
    await enterText("Subject", "Intercom");
    await enterText("Message", "No sound\nin my helmet");
    return app;
  }

  test("sends the subject and the message", async () => {
    const { fakeApi } = await fillSupportForm();

    await pressButton("Send message");

    expect(fakeApi.getRequests("POST /support-messages")).toMatchObject([
      { body: { subject: "Intercom", body: "No sound\nin my helmet" } },
    ]);
  });

  test("keeps the message when sending fails", async () => {
    const { fakeApi } = await fillSupportForm();
    fakeApi.setFault("POST /support-messages", UNAVAILABLE);

    await pressButton("Send message");

    expect(screen.getByRole("alert")).toHaveTextContent(UNAVAILABLE.body.message);
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("No sound in my helmet");
  });
});

test("the export offers the rider's data as a JSON file", async () => {
  const { phone, rider } = await openProfile();

  await pressButton("Export my data");

  const [file] = phone.store.getState().sharedFiles;
  expect(file?.fileName).toBe("outrider-data.json");
  expect(JSON.parse(file!.content).rider.email).toBe(rider.email);
});

test("the credits link to OpenStreetMap's licence", async () => {
  const { phone } = await openProfile();
  await pressButton("Map and data credits");

  await pressControl("link", /OpenStreetMap/);

  expect(phone.store.getState().openedUrls).toEqual(["https://www.openstreetmap.org/copyright"]);
});

test("signing out returns to the welcome screen", async () => {
  const { getPathname } = await openProfile();
  await pressButton("Sign out");

  await pressButton("Yes, sign out");

  expect(getPathname()).toBe("/welcome");
});

describe("deleting the account", () => {
  async function openConfirmation() {
    const app = await openProfile();
    await pressButton("Delete account");
    await pressButton("Delete my account");
    return app;
  }

  test("removes the rider from the server and the phone", async () => {
    const { fakeApi, phone, getPathname } = await openConfirmation();

    await pressButton("Delete forever");

    expect(fakeApi.state.riders.size).toBe(0);
    expect(await phone.adapters.storage.getAllKeys()).toEqual([]);
    expect(getPathname()).toBe("/welcome");
  });

  test("can be cancelled", async () => {
    const { fakeApi } = await openConfirmation();

    await pressButton("Keep my account");

    expect(fakeApi.getRequests("DELETE /me")).toEqual([]);
  });

  test("shows the server's refusal", async () => {
    const { fakeApi } = await openConfirmation();
    fakeApi.setFault("DELETE /me", UNAVAILABLE);

    await pressButton("Delete forever");

    expect(screen.getByRole("alert")).toHaveTextContent(UNAVAILABLE.body.message);
  });
});
