import { screen } from "@testing-library/react-native";

import { pressButton } from "@/test/screens/interactions";
import { renderRide } from "@/test/screens/render-ride";

async function renderSharedRide(options: Parameters<typeof renderRide>[0] = {}) {
  const app = await renderRide({
    prepare: ({ fakeApi, rider }) => fakeApi.addContact(rider, { name: "Léa Moreau" }),
    ...options,
  });
  await pressButton("Share this ride");
  await pressButton("Send link");
  await pressButton("Back to ride");
  return { ...app, getServerTrip: () => [...app.fakeApi.state.trips.values()][0]!.value };
}

describe("sharing during a ride", () => {
  it("can start after the ride has", async () => {
    const { getServerTrip } = await renderSharedRide();

    expect(screen.getByRole("button", { name: "Sharing status: Sharing" })).toBeVisible();
    expect(getServerTrip().share_token).toHaveLength(32);
  });

  it("retries a failed text", async () => {
    const { phone } = await renderSharedRide({ settings: { smsResult: "failed" } });
    phone.store.setState({ smsResult: "sent" });

    await pressButton("Retry the text to Léa Moreau");

    expect(screen.getByRole("button", { name: "Sharing status: Sharing" })).toBeVisible();
  });

  it("retries every failed text with one press", async () => {
    const { phone } = await renderSharedRide({
      settings: { smsResult: "failed" },
      prepare: ({ fakeApi, rider }) => {
        fakeApi.addContact(rider, { name: "Léa", phone_e164: "+33639984107" });
        fakeApi.addContact(rider, { name: "Hugo", phone_e164: "+33639987215" });
      },
    });
    phone.store.setState({ smsResult: "sent" });

    await pressButton("Retry the text to Léa, Hugo");

    expect(screen.getByRole("button", { name: "Sharing status: Sharing" })).toBeVisible();
  });

  it("revokes the link on Stop sharing", async () => {
    const { getServerTrip } = await renderSharedRide();
    await pressButton(/^Sharing status/);

    await pressButton("Stop sharing");

    expect(getServerTrip().share_token).toBeNull();
  });

  it("is not offered while sharing is off", async () => {
    await renderRide({ rider: { share_default: false } });

    expect(screen.queryByRole("button", { name: /shar/i })).toBeNull();
  });
});
