import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { listViolations } from "@/test/stack/accessibility";
import { expect, test as baseTest } from "@/test/stack/fixtures";
import { createOpenIncident, logUnansweredCalls } from "@/test/stack/incidents";
import { callApi, createRider } from "@/test/stack/phone";
import { getStack } from "@/test/stack/stack";

const test = baseTest.extend<{ incident: Awaited<ReturnType<typeof createOpenIncident>> }>({
  /** An open incident, selected in `desk`. */
  incident: async ({ desk }, provide) => {
    const incident = await createOpenIncident();
    await desk.goto(incident.url);
    await provide(incident);
    await incident.cancel();
  },
});

async function listSeriousViolations(page: Page) {
  const violations = await listViolations(page);
  return violations.filter(({ impact }) => impact === "serious" || impact === "critical");
}

/** Tests run in parallel on one queue, and the others' incidents would also sound the alarm. */
function filterQueue(desk: Page, incidentId: string) {
  return desk.route("**/console/api/queue", async (route) => {
    const { items } = await (await route.fetch()).json();
    await route.fulfill({
      json: { items: items.filter(({ id }: { id: string }) => id === incidentId) },
    });
  });
}

test.afterEach(({ desk }) => desk.unrouteAll({ behavior: "ignoreErrors" }));

test("a new incident appears by polling when the event channel is silent", async ({ desk }) => {
  await desk.routeWebSocket(/socket\.io/, () => {});
  await desk.reload();
  await expect(desk.getByText("Polling", { exact: true })).toBeVisible();
  const name = `Rider ${randomUUID().slice(0, 8)}`;

  const incident = await createOpenIncident({ profile: { display_name: name } });

  await expect(desk.getByRole("link", { name })).toBeVisible();
  await incident.cancel();
});

test("the alarm and the tab title last until the incident is taken", async ({ desk, incident }) => {
  await desk.addInitScript(() => {
    const { start, stop } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function () {
      document.documentElement.dataset.siren = "on";
      start.call(this);
    };
    OscillatorNode.prototype.stop = function () {
      document.documentElement.dataset.siren = "off";
      stop.call(this);
    };
  });
  await filterQueue(desk, incident.id);
  await desk.reload();
  await expect(desk).toHaveTitle(/^\(1\) New incident/);
  // The browser allows sound only after a gesture.
  await desk.getByRole("heading", { level: 1 }).click();
  await expect(desk.locator("html")).toHaveAttribute("data-siren", "on");

  await desk.getByRole("button", { name: "Take incident" }).click();

  await expect(desk).toHaveTitle("Outrider response desk");
  await expect(desk.locator("html")).toHaveAttribute("data-siren", "off");
});

test("a banner shows while the browser blocks the alarm", async ({ desk }) => {
  await desk.addInitScript(() => {
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        void this.suspend();
      }
    };
  });
  await desk.reload();

  await desk.getByRole("button", { name: "Turn sound on" }).click();

  await expect(desk.getByText("Your browser is blocking the alarm")).toBeHidden();
});

test("a half-typed note keeps its text and focus through changes", async ({ desk, incident }) => {
  await desk.getByLabel("Note").pressSequentially("Spoke to a wit");

  await incident.cancel();
  await expect(desk.getByTestId("incident-status")).toHaveText("Cancelled");
  await desk.keyboard.type("ness");

  await expect(desk.getByLabel("Note")).toHaveValue("Spoke to a witness");
});

test("a draft stays with its own incident", async ({ desk, incident }) => {
  const other = await createOpenIncident();
  await desk.getByLabel("Note").fill("First rider");

  await desk.locator(`a[href$="${other.id}"]`).click();
  await expect(desk.getByLabel("Note")).toHaveValue("");
  await desk.locator(`a[href$="${incident.id}"]`).click();

  await expect(desk.getByLabel("Note")).toHaveValue("First rider");
  await other.cancel();
});

test("a note that fails to save is kept", async ({ desk, incident }) => {
  await desk.route(`**/${incident.id}/notes`, (route) => route.abort());
  await desk.getByLabel("Note").fill("Witness on site");

  await desk.getByRole("button", { name: "Save note" }).click();

  await expect(desk.getByText("The server didn’t confirm that")).toBeVisible();
  await expect(desk.getByLabel("Note")).toHaveValue("Witness on site");
});

test("a double click logs one call", async ({ desk, incident }) => {
  await desk.getByRole("button", { name: "Log call" }).hover();

  await desk.mouse.down();
  await desk.mouse.up();
  await expect(desk.getByTestId("call-count")).toHaveText("1 of 3");
  await desk.getByRole("button", { name: "Log call" }).dispatchEvent("click", { detail: 2 });

  await desk.getByLabel("Note").fill("Later request");
  await desk.getByRole("button", { name: "Save note" }).click();
  await expect(desk.getByRole("listitem").getByText("Later request")).toBeVisible();
  expect((await incident.load()).attempts).toBe(1);
});

test("an answered call that needs help is dispatched by keyboard", async ({ desk, incident }) => {
  await desk.keyboard.press("Alt+T");
  await expect(desk.getByText("You have this incident")).toBeVisible();
  for (const key of ["Alt+C", "ArrowRight", "Tab", "Tab", "Tab", "Enter"]) {
    await desk.keyboard.press(key);
  }
  await expect(desk.getByRole("button", { name: "Dispatch rescue" })).toBeEnabled();

  for (const key of ["Tab", "Enter", "Tab", "Tab", "Tab", "Enter"]) await desk.keyboard.press(key);

  await expect(desk.getByTestId("incident-status")).toHaveText("Rescue sent");
  expect((await incident.load()).calls).toMatchObject([{ outcome: "answered" }]);
});

test("the dispatch summary is copied as text", async ({ desk, incident }) => {
  await desk.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await logUnansweredCalls(desk, 3);
  await desk.getByRole("button", { name: "Dispatch rescue" }).click();

  await desk.getByRole("button", { name: "Copy summary" }).click();

  await expect(desk.getByText("Copied")).toBeVisible();
  const summary = await desk.evaluate(() => navigator.clipboard.readText());
  expect(summary).toContain(incident.id.slice(0, 8).toUpperCase());
  expect(summary).toContain("\nPosition: 43.72522, 7.38182");
  expect(summary).toContain("\nRider: Camille Roux, +33 6 39 98 12 48");
});

test("an open dispatch dialog shows a cancellation", async ({ desk, incident }) => {
  await logUnansweredCalls(desk, 3);
  await desk.getByRole("button", { name: "Dispatch rescue" }).click();

  await incident.cancel();

  await expect(desk.getByRole("dialog").getByText("This incident has ended")).toBeVisible();
  await expect(desk.getByRole("button", { name: "Confirm dispatch" })).toBeHidden();
});

test("a failed poll shows a banner until the server answers again", async ({ desk }) => {
  await desk.route("**/console/api/queue", (route) => route.abort());
  await expect(desk.getByText("Connection lost.")).toBeVisible();

  await desk.unrouteAll();

  await expect(desk.getByText("Connection lost.")).toBeHidden();
});

test("a revoked session returns to sign-in", async ({ desk }) => {
  await desk.context().clearCookies();

  await expect(desk.getByRole("button", { name: "Send code" })).toBeVisible();
  expect(await listSeriousViolations(desk)).toEqual([]);
});

test("a support message is answered by email", async ({ desk }) => {
  const { token, email } = await createRider();
  const subject = `Intercom ${randomUUID().slice(0, 8)}`;
  await callApi(token, "POST", "/support-messages", { subject, body: "It is quiet." });
  await desk.getByRole("link", { name: /^Support/ }).click();
  await desk.getByRole("link", { name: subject }).click();
  await desk.getByLabel("Your answer").fill("Raise the media volume.");
  expect(await listSeriousViolations(desk)).toEqual([]);

  await desk.getByRole("button", { name: "Send answer" }).click();

  await expect(desk.getByRole("heading", { name: /^Answered/ })).toBeVisible();
  const messages = await (await fetch(`${getStack().mailUrl}/messages`)).json();
  expect(messages).toContainEqual(
    expect.objectContaining({ to: email, subject: `Re: ${subject}` }),
  );
});

test("axe finds no serious issue from a new incident to history", async ({ desk, incident }) => {
  await desk.emulateMedia({ reducedMotion: "reduce" });
  expect(await listSeriousViolations(desk)).toEqual([]);
  await logUnansweredCalls(desk, 3);
  await desk.getByRole("button", { name: "Dispatch rescue" }).click();
  expect(await listSeriousViolations(desk)).toEqual([]);
  await desk.getByRole("button", { name: "Confirm dispatch" }).click();
  await expect(desk.getByTestId("incident-status")).toHaveText("Rescue sent");
  await incident.reportPosition(0.001);
  await expect(desk.getByRole("button", { name: "Acknowledge" })).toBeVisible();
  expect(await listSeriousViolations(desk)).toEqual([]);
  await desk.getByRole("link", { name: "History" }).click();
  await expect(desk.getByRole("table")).toBeVisible();
  expect(await listSeriousViolations(desk)).toEqual([]);
});

for (const noteLength of [60, 300]) {
  test(`"Log call" needs no scroll with ${noteLength} characters of notes`, async ({ desk }) => {
    const notes = "Type 1 diabetes, insulin pump on the left hip. ".repeat(7).slice(0, noteLength);
    const incident = await createOpenIncident({
      profile: { consent_medical: true, blood_type: "O+", medical_notes: notes },
    });
    await desk.setViewportSize({ width: 1280, height: 640 });
    await desk.goto(incident.url);
    await logUnansweredCalls(desk, 2);

    await desk.reload();

    await expect(desk.getByRole("button", { name: "Log call" })).toBeInViewport({ ratio: 1 });
    await expect(desk.getByRole("paragraph").getByText(notes)).toBeInViewport({ ratio: 1 });
    await incident.cancel();
  });
}
