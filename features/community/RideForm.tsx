import { zodResolver } from "@hookform/resolvers/zod";
import type { PropsWithChildren, ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";

import { FieldMessage } from "@/components/ui/Field";
import { FormField } from "@/components/ui/FormField";
import { FormScreen } from "@/components/ui/FormScreen";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { CommunityRideDetail } from "@/lib/api/types";
import { ROUTE_MODE_OPTIONS } from "@/lib/route-modes";

import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH, rideSchema, type RideValues } from "./schemas";

const VISIBILITY_OPTIONS = [
  { value: "public", label: "Public", icon: "earth" },
  { value: "private", label: "Private", icon: "lock-outline" },
] as const;

interface RideFormProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  initialValues: RideValues;
  save: (values: RideValues) => Promise<CommunityRideDetail>;
  onSaved: (ride: CommunityRideDetail) => void;
}

/** The form for publishing and for editing. `children` come before the fields. */
export function RideForm({ initialValues, children, ...screenProps }: RideFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(rideSchema), defaultValues: initialValues });
  return (
    <FormScreen form={form} {...screenProps}>
      {children}
      <FormField
        control={form.control}
        name="title"
        label="Title"
        characterLimit={MAX_TITLE_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("description")}
      />
      <Controller
        control={form.control}
        name="is_public"
        render={({ field }) => (
          <Section title="Who can see it">
            <SegmentedControl
              label="Who can see it"
              options={VISIBILITY_OPTIONS}
              value={field.value ? "public" : "private"}
              onChange={(visibility) => field.onChange(visibility === "public")}
            />
            <FieldMessage
              hint={field.value ? "Every rider, with your name." : "Only you, under “Mine”."}
            />
          </Section>
        )}
      />
      <FormField
        control={form.control}
        name="description"
        label="Description (optional)"
        placeholder="Road surface, views, where to stop"
        multiline
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      <Controller
        control={form.control}
        name="route_mode"
        render={({ field }) => (
          <Section title="Mode">
            <SegmentedControl
              label="Mode"
              options={ROUTE_MODE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Section>
        )}
      />
    </FormScreen>
  );
}
