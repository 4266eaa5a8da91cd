import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement, ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";

import { FormField } from "@/components/ui/FormField";
import { FormScreen } from "@/components/ui/FormScreen";
import { PhoneField } from "@/components/ui/PhoneField";
import { createPhoneEntry } from "@/lib/phone-number";
import { useAdapters } from "@/lib/services-context";

import { MedicalFields } from "./MedicalFields";
import { hasMedicalData, profileSchema } from "./schemas";
import { useRider, useUpdateRider } from "./use-rider";

interface ProfileFormProps {
  title: string;
  topBar?: ReactNode;
  submitLabel: string;
  onSaved: () => void;
}

/** The emergency profile's form, for onboarding and for later edits. */
export function ProfileForm(props: ProfileFormProps): ReactElement {
  const { system } = useAdapters();
  const rider = useRider();
  const update = useUpdateRider();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      display_name: rider?.display_name ?? "",
      phone_e164: createPhoneEntry(rider?.phone_e164 ?? null, system.getRegionCode()),
      blood_type: rider?.blood_type ?? null,
      medical_notes: rider?.medical_notes ?? "",
      // Without medical data, the stored `false` is a default and not the rider's answer.
      consent_medical: rider && hasMedicalData(rider) ? rider.consent_medical : null,
    },
  });

  return (
    <FormScreen form={form} save={update.mutateAsync} {...props}>
      <FormField
        control={form.control}
        name="display_name"
        label="Name"
        hint="Shown on your live link and on rides you publish."
        autoCapitalize="words"
        autoComplete="name"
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
            hint="The rescue desk calls this number after a crash."
            autoComplete="tel"
            error={fieldState.error?.message}
          />
        )}
      />
      <MedicalFields control={form.control} />
    </FormScreen>
  );
}
