import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, type ReactNode, useState } from "react";
import { Controller, useForm } from "react-hook-form";

import { FormField } from "@/components/ui/FormField";
import { FormScreen } from "@/components/ui/FormScreen";
import { PhoneField } from "@/components/ui/PhoneField";
import { ActionError } from "@/lib/api/errors";
import { createPhoneEntry } from "@/lib/phone-number";
import { useAdapters } from "@/lib/services-context";

import { MedicalConsentSheet } from "./MedicalConsentSheet";
import { MedicalFields } from "./MedicalFields";
import { needsMedicalConsent, profileSchema, type ProfileValues } from "./schemas";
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
    },
  });

  const [answerConsent, setAnswerConsent] = useState<((answer: boolean | null) => void) | null>(
    null,
  );

  /** Opens the sheet. Resolves with null when the rider closes it without an answer. */
  async function askConsent(): Promise<boolean | null> {
    const answer = await new Promise<boolean | null>((resolve) => setAnswerConsent(() => resolve));
    setAnswerConsent(null);
    return answer;
  }

  async function saveProfile(values: ProfileValues): Promise<unknown> {
    if (!needsMedicalConsent(values, rider)) return update.mutateAsync(values);
    const answer = await askConsent();
    if (answer === null)
      throw new ActionError("Not saved yet. Your medical information needs a yes or a no.");
    return update.mutateAsync({ ...values, consent_medical: answer });
  }

  return (
    <FormScreen form={form} save={saveProfile} {...props}>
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
      <MedicalConsentSheet
        isOpen={answerConsent !== null}
        onAnswer={(answer) => answerConsent?.(answer)}
        onClose={() => answerConsent?.(null)}
      />
    </FormScreen>
  );
}
