import { zodResolver } from "@hookform/resolvers/zod";
import type { PropsWithChildren, ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";

import { goBack } from "@/components/ui/BackButton";
import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import { FormScreen } from "@/components/ui/FormScreen";
import { PhoneField } from "@/components/ui/PhoneField";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { showToast } from "@/components/ui/Toast";
import type { Contact } from "@/lib/api/types";
import { createPhoneEntry } from "@/lib/phone-number";
import { useAdapters } from "@/lib/services-context";

import { createContactSchema, type ContactValues } from "./schemas";
import { useContacts } from "./use-contacts";

interface ContactFormProps extends PropsWithChildren {
  title: string;
  /** The contact to edit. Omitted for a new one. */
  contact?: Contact;
  saveContact: (values: ContactValues) => Promise<unknown>;
  /** Lets the screen close without a question, as it does after a deletion. */
  isClosing?: boolean;
}

export function ContactForm({
  title,
  contact,
  saveContact,
  isClosing,
  children,
}: ContactFormProps): ReactElement {
  const { system } = useAdapters();
  const { data: contacts = [] } = useContacts();
  const otherContacts = contacts.filter(({ id }) => id !== contact?.id);
  const form = useForm({
    resolver: zodResolver(createContactSchema(otherContacts)),
    defaultValues: {
      name: contact?.name ?? "",
      phone_e164: createPhoneEntry(contact?.phone_e164 ?? null, system.getRegionCode()),
      share_enabled: contact?.share_enabled ?? true,
    },
  });

  function handleSaved(): void {
    showToast("Contact saved");
    goBack();
  }

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel="Save contact"
      save={saveContact}
      onSaved={handleSaved}
      isClosing={isClosing}
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("phone_e164")}
      />
      <Controller
        control={form.control}
        name="phone_e164"
        render={({ field, fieldState }) => (
          <PhoneField
            {...field}
            label="Mobile number"
            hint="Texts are sent from your own phone."
            autoComplete="off"
            error={fieldState.error?.message}
          />
        )}
      />
      <Card padding="rows">
        <Controller
          control={form.control}
          name="share_enabled"
          render={({ field }) => (
            <SwitchRow
              icon="access-point"
              title="Share my trips"
              detail="Suggest them for the live link when you set off."
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      {children}
    </FormScreen>
  );
}
