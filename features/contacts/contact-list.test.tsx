import { screen } from "@testing-library/react-native";

import { fillPermissions } from "@/dev/devices/phone-state";
import { UNAVAILABLE } from "@/test/fake-api";
import { applyChange, pressButton, pressControl } from "@/test/screens/interactions";
import { renderApp } from "@/test/screens/render-app";

const SWITCH_NAME = "Share my trips with Léa Moreau";

function openContacts(names = ["Léa Moreau"]) {
  return renderApp({
    url: "/contacts",
    prepare: ({ fakeApi, rider }) => names.forEach((name) => fakeApi.addContact(rider, { name })),
  });
}

test("invites the rider to add a first contact", async () => {
  await openContacts([]);

  expect(screen.getByText("Add someone who should know when you ride")).toBeOnTheScreen();
});

test.each(["Zoë O'Brien", "李雷", "<script>"])("shows the name %p as typed", async (name) => {
  await openContacts([name]);

  expect(screen.getByText(name)).toBeOnTheScreen();
});

test("offers no sixth contact", async () => {
  await openContacts(["A", "B", "C", "D", "E"]);

  expect(screen.getByText("5 of 5")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add a contact" })).toBeNull();
});

test("saves a contact's sharing switch", async () => {
  const { fakeApi } = await openContacts();

  await pressControl("switch", SWITCH_NAME);

  expect([...fakeApi.state.contacts.values()][0]?.value.share_enabled).toBe(false);
  expect(screen.getByRole("switch", { name: SWITCH_NAME })).not.toBeChecked();
});

test("restores the sharing switch when the save fails", async () => {
  const { fakeApi } = await openContacts();
  await applyChange(() => fakeApi.setOnline(false));

  await pressControl("switch", SWITCH_NAME);

  expect(screen.getByRole("switch", { name: SWITCH_NAME })).toBeChecked();
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
});

test("keeps the saved contacts visible offline", async () => {
  const { fakeApi } = await openContacts();

  await applyChange(() => fakeApi.setOnline(false));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText("Léa Moreau")).toBeOnTheScreen();
});

test("shows a skeleton while the contacts load", async () => {
  await renderApp({
    url: "/contacts",
    prepare: ({ fakeApi }) => fakeApi.setFault("GET /contacts", "stall"),
  });

  expect(screen.getByRole("progressbar", { name: "Loading contacts" })).toBeOnTheScreen();
});

test("retries a failed load", async () => {
  const { fakeApi } = await renderApp({
    url: "/contacts",
    prepare: ({ fakeApi }) => fakeApi.setFault("GET /contacts", UNAVAILABLE),
  });
  fakeApi.setFault("GET /contacts", null);

  await pressButton("Try again");

  expect(screen.getByText("0 of 5")).toBeOnTheScreen();
});

test("says that a crash text needs a tap when the SMS permission is denied", async () => {
  await renderApp({
    url: "/contacts",
    settings: { permissions: { ...fillPermissions("granted"), sms: "denied" } },
    prepare: ({ fakeApi, rider }) => fakeApi.addContact(rider),
  });

  expect(screen.getByText(/someone has to tap Send/)).toBeOnTheScreen();
});
