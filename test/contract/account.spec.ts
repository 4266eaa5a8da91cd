import { getData } from "@/lib/api/client";
import { createEmail } from "@/test/stack/stack";

import {
  createClient,
  describeContract,
  expect,
  expectRefusal,
  requestCode,
  test,
} from "./fixtures";

const CONTACT = { name: "Léa Moreau", phone_e164: "+33639984107" };

describeContract(() => {
  test("a code works once", async ({ backend }) => {
    const email = createEmail();
    const body = { email, code: await requestCode(backend, email) };
    const api = createClient(backend);
    await getData(api.POST("/auth/verify", { body }));

    await expectRefusal(api.POST("/auth/verify", { body }), 401, "invalid_code");
  });

  test("five wrong tries use up a code", async ({ backend }) => {
    const email = createEmail();
    const code = await requestCode(backend, email);
    const wrongCode = code === "000000" ? "111111" : "000000";
    const api = createClient(backend);
    for (let tryCount = 0; tryCount < 5; tryCount++) {
      await api.POST("/auth/verify", { body: { email, code: wrongCode } });
    }

    await expectRefusal(api.POST("/auth/verify", { body: { email, code } }), 401, "invalid_code");
  });

  test("an anonymous request is refused", async ({ backend }) => {
    await expectRefusal(createClient(backend).GET("/me"), 401, "unauthorized");
  });

  test("a renewal leaves both tokens valid", async ({ backend, rider }) => {
    const { token } = await getData(rider.api.POST("/auth/renew"));

    for (const api of [rider.api, createClient(backend, token)]) {
      expect((await getData(api.GET("/me"))).email).toBe(rider.email);
    }
  });

  test("signing out revokes the token", async ({ rider: { api } }) => {
    await getData(api.POST("/auth/sign-out"));

    await expectRefusal(api.GET("/me"), 401, "unauthorized");
  });

  test("deleting the account revokes the token", async ({ rider: { api } }) => {
    await getData(api.DELETE("/me"));

    await expectRefusal(api.GET("/me"), 401, "unauthorized");
  });

  test("a new rider has the toggles on and the consents off", async ({ rider: { api } }) => {
    expect(await getData(api.GET("/me"))).toMatchObject({
      display_name: null,
      phone_e164: null,
      share_default: true,
      bend_alerts: true,
      audio_alerts: true,
      consent_community: false,
      consent_medical: false,
    });
  });

  test("an update keeps the omitted fields", async ({ rider: { api } }) => {
    await api.PATCH("/me", { body: { display_name: "李雷", blood_type: "O-" } });

    const rider = await getData(api.PATCH("/me", { body: { bend_alerts: false } }));

    expect(rider).toMatchObject({ display_name: "李雷", blood_type: "O-", bend_alerts: false });
  });

  test("a validation error names its field", async ({ rider: { api } }) => {
    const { error } = await api.PATCH("/me", { body: { medical_notes: "x".repeat(301) } });

    expect(error).toMatchObject({
      code: "validation_error",
      fields: { medical_notes: expect.any(String) },
    });
  });

  test("a phone number is stored in E.164", async ({ rider: { api } }) => {
    const body = { ...CONTACT, phone_e164: "0033 6 39 98 41 07" };

    const contact = await getData(api.POST("/contacts", { body }));

    expect(contact).toMatchObject({ ...CONTACT, share_enabled: true });
  });

  test("a contact can be edited and deleted", async ({ rider: { api } }) => {
    const { id } = await getData(api.POST("/contacts", { body: CONTACT }));
    const params = { path: { contact_id: id } };

    await api.PATCH("/contacts/{contact_id}", { params, body: { share_enabled: false } });
    expect((await getData(api.GET("/contacts"))).items).toEqual([
      { id, ...CONTACT, share_enabled: false },
    ]);
    await api.DELETE("/contacts/{contact_id}", { params });

    expect((await getData(api.GET("/contacts"))).items).toEqual([]);
  });

  test("a sixth contact is refused", async ({ rider: { api } }) => {
    for (let count = 0; count < 5; count++) await api.POST("/contacts", { body: CONTACT });

    await expectRefusal(api.POST("/contacts", { body: CONTACT }), 409, "contact_limit");
  });

  test("the export holds a support message", async ({ rider: { api } }) => {
    const body = { subject: "Intercom", body: "Which models work?" };
    await api.POST("/support-messages", { body });

    expect((await getData(api.GET("/me/export"))).support_messages).toMatchObject([body]);
  });
});
