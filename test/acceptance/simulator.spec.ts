import { fillPermissions } from "@/dev/devices/phone-state";
import { expect, test } from "@/test/stack/fixtures";
import { createRider, openApp } from "@/test/stack/phone";
import { pressButton } from "@/test/stack/rider-steps";
import { receiveCode } from "@/test/stack/stack";

test.use({ viewport: { width: 1440, height: 900 } });

test("the simulator panel crashes the phone beside it", async ({ phone: workbench }) => {
  const { email } = await createRider({ profile: { share_default: false } });
  await openApp(workbench, { permissions: fillPermissions("granted") });
  const app = workbench.frameLocator("iframe");
  await app.getByRole("textbox", { name: "Email" }).fill(email);
  const code = await receiveCode(email, () =>
    app.getByRole("button", { name: "Send my code" }).click(),
  );
  await app.getByRole("textbox", { name: "6-digit code" }).fill(code);
  await app.getByRole("button", { name: "Start protected ride" }).click();
  await app.getByRole("button", { name: "End ride" }).waitFor();

  await pressButton(workbench, "Crash: 6 g at 40 km/h");

  await expect(app.getByRole("heading", { name: "Are you OK?" })).toBeVisible();
  await expect(workbench.getByText("Alarm: countdown")).toBeVisible();
});
