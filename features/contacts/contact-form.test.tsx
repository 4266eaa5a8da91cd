import { screen } from "@testing-library/react-native";

import { fillPermissions, type PhoneSettings } from "@/dev/devices/phone-state";
import type { FakeApi } from "@/test/fake-api";
import { enterText, pressButton, pressControl } from "@/test/screens/interactions";
import { renderApp } from "@/test/screens/render-app";

const PHONE_LABEL = "Mobile number";

async function fillNewContact(phoneText: string, settings: Partial<PhoneSettings> = {}) {
  const app = await renderApp({ url: "/contacts", settings });
  await pressButton("Add a contact");
  await enterText("Name", "Hugo Vasseur");
  await enterText(PHONE_LABEL, phoneText);
  return app;
}

function openListWithContact() {
  return renderApp({
    url: "/contacts",
    prepare: ({ fakeApi, rider }) =>
      fakeApi.addContact(rider, { name: "Léa Moreau", phone_e164: "+33639984107" }),
  });
}

function getStoredContacts(fakeApi: FakeApi) {
  return [...fakeApi.state.contacts.values()].map(({ value }) => value);
}

describe("a new contact", () => {
  test.each([
    ["+33 6 39 98 12 34", "+33639981234"],
    ["0033 6 39 98 12 34", "+33639981234"],
    ["+41 (0)79 123 45 67", "+41791234567"],
    ["06.39.98.12.34", "+33639981234"],
    ["Tel: (+33) 6-39-98-12-34", "+33639981234"],
  ])("with the number %p is stored as %s", async (phoneText, expected) => {
    const { fakeApi } = await fillNewContact(phoneText);

    await pressButton("Save contact");

    expect(getStoredContacts(fakeApi)).toMatchObject([{ phone_e164: expected }]);
  });

  test("takes a national number of a chosen country", async () => {
    const { fakeApi } = await fillNewContact("079 123 45 67");
    await pressButton("Country, France");
    await enterText("Search by name or code", "swi");
    await pressControl("radio", "Switzerland, +41");

    await pressButton("Save contact");

    expect(getStoredContacts(fakeApi)).toMatchObject([{ phone_e164: "+41791234567" }]);
  });

  test("is refused when its number lacks a digit", async () => {
    const { fakeApi } = await fillNewContact("06 39 98 12 3");

    await pressButton("Save contact");

    expect(screen.getByRole("alert")).toHaveTextContent(/isn’t a complete number/);
    expect(getStoredContacts(fakeApi)).toEqual([]);
  });

  test("is refused when another contact has its number", async () => {
    await openListWithContact();
    await pressButton("Add a contact");
    await enterText("Name", "Léa");
    await enterText(PHONE_LABEL, "0639984107");

    await pressButton("Save contact");

    expect(screen.getByRole("alert")).toHaveTextContent("Léa Moreau already has this number.");
  });

  test("shows the server's field error beside its field", async () => {
    const { fakeApi } = await fillNewContact("06 39 98 72 15");
    const body = {
      code: "validation_failed",
      message: "Check the form.",
      fields: { name: "Use another name." },
    };
    fakeApi.setFault("POST /contacts", { status: 422, body });

    await pressButton("Save contact");

    expect(screen.getByText("Use another name.")).toBeOnTheScreen();
  });

  test("is stored once when the first response is lost", async () => {
    const { fakeApi } = await fillNewContact("06 39 98 72 15");
    fakeApi.setFault("POST /contacts", "lose_response");
    await pressButton("Save contact");
    fakeApi.setFault("POST /contacts", null);

    await pressButton("Save contact");

    expect(getStoredContacts(fakeApi)).toHaveLength(1);
  });

  test("asks for the SMS permission when it is the first", async () => {
    const permissions = { ...fillPermissions("granted"), sms: "undetermined" } as const;
    const { phone } = await fillNewContact("06 39 98 72 15", { permissions });

    await pressButton("Save contact");

    expect(phone.store.getState().permissions.sms).toBe("granted");
  });
});

describe("going back with unsaved input", () => {
  test("keeps the input on 'Keep editing'", async () => {
    await fillNewContact("06 39");
    await pressButton("Back");

    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Hugo Vasseur");
  });

  test("returns to the list on 'Discard'", async () => {
    const { getPathname } = await fillNewContact("06 39");
    await pressButton("Back");

    await pressButton("Discard");

    expect(getPathname()).toBe("/contacts");
  });
});

describe("an existing contact", () => {
  test("closes without a question when nothing changed", async () => {
    const { getPathname } = await openListWithContact();
    await pressButton("Edit Léa Moreau");

    await pressButton("Back");

    expect(getPathname()).toBe("/contacts");
  });

  test("shows its new name in the list after a save", async () => {
    await openListWithContact();
    await pressButton("Edit Léa Moreau");
    await enterText("Name", "Léa Barral");

    await pressButton("Save contact");

    expect(screen.getByRole("button", { name: "Edit Léa Barral" })).toBeOnTheScreen();
  });

  test("is deleted only after a confirmation", async () => {
    const { fakeApi } = await openListWithContact();
    await pressButton("Edit Léa Moreau");
    await pressButton("Delete contact");
    expect(getStoredContacts(fakeApi)).toHaveLength(1);

    await pressButton("Delete");

    expect(getStoredContacts(fakeApi)).toEqual([]);
    expect(screen.getByText("0 of 5")).toBeOnTheScreen();
  });

  test("that no longer exists says so", async () => {
    await renderApp({ url: "/contacts/unknown" });

    expect(screen.getByText("This contact was deleted")).toBeOnTheScreen();
  });
});
