import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "@/test/screens/interactions";
import { renderLocatedApp } from "@/test/screens/render-ride";

async function openStartSheet(options: Parameters<typeof renderLocatedApp>[0] = {}) {
  const app = await renderLocatedApp({
    prepare({ fakeApi, rider }) {
      fakeApi.addContact(rider, { name: "Léa Moreau", phone_e164: "+33639984107" });
      fakeApi.addContact(rider, { name: "李雷", phone_e164: "+33639987215", share_enabled: false });
    },
    ...options,
  });
  await pressButton("Start protected ride");
  return app;
}

describe("Trip start sheet", () => {
  it("checks the contacts whose sharing toggle is on", async () => {
    await openStartSheet();

    expect(screen.getByRole("checkbox", { name: "Léa Moreau" })).toBeChecked();
    expect(screen.getByRole("checkbox", { name: "李雷" })).not.toBeChecked();
  });

  it("texts the link to the checked contacts and starts the ride", async () => {
    const { phone, getPathname } = await openStartSheet();
    await pressControl("checkbox", "Léa Moreau");
    await pressControl("checkbox", "李雷");

    await pressButton("Send link");

    expect(phone.store.getState().textMessages).toMatchObject([
      { phoneNumbers: ["+33639987215"], body: expect.stringMatching(/\/share\/\w{32}$/) },
    ]);
    expect(getPathname()).toBe("/active-trip");
  });

  it("cannot send to nobody", async () => {
    await openStartSheet();

    await pressControl("checkbox", "Léa Moreau");

    expect(screen.getByRole("button", { name: "Send link" })).toBeDisabled();
  });

  it("creates no link on Ride without sharing", async () => {
    const { services } = await openStartSheet();

    await pressButton("Ride without sharing");

    expect(services.trip.store.getState().trip).toMatchObject({ shareUrl: null });
  });

  it("links to Contacts when there are none", async () => {
    const { getPathname } = await openStartSheet({ prepare: undefined });

    await pressButton("Add contacts");

    expect(getPathname()).toBe("/contacts");
  });

  it("reopens after a visit to Contacts", async () => {
    await openStartSheet({ prepare: undefined });
    await pressButton("Add contacts");

    await pressButton("Back");

    expect(screen.getByText("Share this ride live?")).toBeVisible();
  });

  it("starts the ride without any contact", async () => {
    const { getPathname } = await openStartSheet({ prepare: undefined });

    await pressButton("Ride without sharing");

    expect(getPathname()).toBe("/active-trip");
  });

  it("is skipped while sharing is off", async () => {
    const { services, getPathname } = await openStartSheet({ rider: { share_default: false } });

    expect(getPathname()).toBe("/active-trip");
    expect(services.trip.store.getState().trip).toMatchObject({ shareUrl: null });
  });
});
