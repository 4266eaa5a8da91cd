import type { Page } from "@playwright/test";

import { decodePolyline } from "@/lib/geo/polyline";
import { DESK_SIZE } from "@/test/stack/console";
import { test } from "@/test/stack/fixtures";
import { CRASH_POINT, createOpenIncident, logUnansweredCalls } from "@/test/stack/incidents";
import { callApi, createRider, SAMPLE_CONTACT } from "@/test/stack/phone";
import { createEmail, getStack } from "@/test/stack/stack";

import { capture } from "./capture";

const SMALL_LAPTOP_SIZE = { width: 1280, height: 640 };
const LONG_NAME = "Maria-Auxiliadora de Albuquerque Vasconcelos Schwarzenberg-Hohenlohe";
const MEDICAL_PROFILE = {
  consent_medical: true,
  blood_type: "O+",
  medical_notes: "Allergic to penicillin. Asthma, inhaler in left pocket.",
};

async function captureSizes(page: Page, name: string) {
  for (const size of [SMALL_LAPTOP_SIZE, DESK_SIZE]) {
    await page.setViewportSize(size);
    await capture(page, `console-${name}`);
  }
}

async function uploadTrail(token: string, tripId: string) {
  const query = `from=43.7335,7.3905&to=${CRASH_POINT.lat},${CRASH_POINT.lon}&mode=fast`;
  const { routes } = await callApi(token, "GET", `/routes?${query}`);
  const line = decodePolyline(routes[0].polyline).slice(-500);
  const points = line.map(({ lat, lon }, index) => ({
    t: new Date(Date.now() - (line.length - index) * 1000).toISOString(),
    lat,
    lon,
    accuracy_m: 5,
  }));
  await callApi(token, "PUT", `/trips/${tripId}`, {});
  await callApi(token, "POST", `/trips/${tripId}/points`, { points });
}

test.describe.configure({ mode: "serial", timeout: 300_000 });

test("console sign-in", async ({ page }) => {
  await page.setViewportSize(DESK_SIZE);
  await page.goto(`${getStack().apiUrl}/console`);
  await capture(page, "console-sign-in");
  await page.getByLabel("Email").fill(createEmail());
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("Code").fill("123456");
  await page.getByRole("button", { name: "Sign in" }).click();
  await capture(page, "console-wrong-code");
});

test("console on a quiet day", async ({ desk }) => {
  await capture(desk, "console-quiet");
  await desk.getByRole("link", { name: "History" }).click();
  await capture(desk, "console-history-quiet");
  await desk.getByRole("button", { name: "Keyboard shortcuts" }).click();
  await capture(desk, "console-shortcuts");
});

test("console with five incidents", async ({ desk }) => {
  const first = await createOpenIncident({ profile: MEDICAL_PROFILE, contacts: [SAMPLE_CONTACT] });
  const longNamed = await createOpenIncident({
    profile: {
      ...MEDICAL_PROFILE,
      display_name: LONG_NAME,
      medical_notes: "Type 1 diabetes, insulin pump on the left hip. ".repeat(6),
    },
    contacts: [LONG_NAME, "李雷", "Zoë O'Brien", "<script>", "Papa"].map((name, index) => ({
      name,
      phone_e164: `+3363998410${index}`,
    })),
    fields: { lat: 51.5072, lon: -0.1276, accuracy_m: 400 },
  });
  const moved = await createOpenIncident({ profile: { display_name: "Théo Lambert" } });
  const closed = await createOpenIncident({
    profile: { display_name: "Jonas Albrecht" },
    fields: { lat: 49.4093, lon: 8.6937 },
  });
  await createOpenIncident({
    profile: { display_name: "Marta Queirós" },
    fields: { lat: 41.1496, lon: -8.611 },
  });
  await uploadTrail(first.token, first.tripId);

  await desk.goto(first.url);
  await captureSizes(desk, "new-incident");
  await logUnansweredCalls(desk, 2);
  await first.reportPosition(0.00003);
  await captureSizes(desk, "calling");
  await desk.getByLabel("Note").fill("Voicemail each time. Léa has not heard from her.");
  await desk.getByRole("button", { name: "Log call" }).click();
  await desk.getByRole("button", { name: "Dispatch rescue" }).click();
  await captureSizes(desk, "dispatch");
  await desk.getByRole("button", { name: "Confirm dispatch" }).click();
  await desk.getByTestId("incident-status").getByText("Rescue sent").waitFor();
  await first.cancel();
  await desk.getByRole("button", { name: "Acknowledge" }).waitFor();
  await capture(desk, "console-update-after-dispatch");
  await desk.getByRole("button", { name: "Acknowledge" }).click();

  await desk.goto(closed.url);
  await desk.getByRole("button", { name: "Close (rider OK)" }).click();
  await capture(desk, "console-close");
  await desk.getByRole("button", { name: "Close incident" }).click();

  await moved.reportPosition(0.0012);
  await desk.goto(moved.url);
  await captureSizes(desk, "movement");

  await desk.goto(longNamed.url);
  await captureSizes(desk, "long-name");
  await desk.setViewportSize({ width: 900, height: 1100 });
  await capture(desk, "console-long-name");
  await desk.setViewportSize(DESK_SIZE);

  await desk.getByRole("link", { name: "History" }).click();
  await capture(desk, "console-history");
  await desk.goto(first.url);
  await desk.route("**/console/**", (route) => route.abort());
  await desk.getByText("Connection lost.").waitFor();
  await capture(desk, "console-connection-lost");
});

test("console support inbox", async ({ desk }) => {
  const { token } = await createRider();
  await callApi(token, "POST", "/support-messages", {
    subject: "Bend warnings are quiet in my intercom",
    body: "Hello,\n\nMusic plays fine, but I can barely hear the warnings above 80 km/h. Is there a separate volume?\n\nCamille",
  });
  await desk.getByRole("link", { name: /^Support/ }).click();
  await capture(desk, "console-support");
  await desk
    .getByRole("link", { name: /Bend warnings are quiet/ })
    .first()
    .click();
  await desk.getByLabel("Your answer").fill("Warnings use the media volume of your phone.");
  await capture(desk, "console-support-message");
  await desk.getByRole("button", { name: "Send answer" }).click();
  await desk.getByRole("heading", { name: /^Answered/ }).waitFor();
  await capture(desk, "console-support-answered");
});
