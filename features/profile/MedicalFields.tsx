import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { FieldMessage } from "@/components/ui/Field";
import { FormField } from "@/components/ui/FormField";
import { OptionRow } from "@/components/ui/OptionRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/lib/theme";

import {
  BLOOD_TYPES,
  hasMedicalData,
  MAX_MEDICAL_NOTES_LENGTH,
  type ProfileInput,
  type ProfileValues,
} from "./schemas";

const CONSENT_QUESTION = "Show this to the rescue desk if you crash?";

interface MedicalFieldsProps {
  control: Control<ProfileInput, unknown, ProfileValues>;
}

export function MedicalFields({ control }: MedicalFieldsProps): ReactElement {
  const { field: bloodType } = useController({ control, name: "blood_type" });
  const notes = useWatch({ control, name: "medical_notes" });
  return (
    <>
      <Section title="Blood type (optional)">
        <View role="radiogroup" aria-label="Blood type" style={styles.bloodTypes}>
          {BLOOD_TYPES.map((type) => {
            const isSelected = type === bloodType.value;
            return (
              <Chip
                key={type}
                role="radio"
                aria-checked={isSelected}
                label={type}
                tone="neutral"
                isSelected={isSelected}
                onPress={() => bloodType.onChange(isSelected ? null : type)}
                style={styles.bloodType}
              />
            );
          })}
        </View>
        <FieldMessage hint="Leave it empty if you aren’t sure. Tap again to clear." />
      </Section>
      <FormField
        control={control}
        name="medical_notes"
        label="Medical notes (optional)"
        placeholder="Allergies, conditions, medication"
        multiline
        characterLimit={MAX_MEDICAL_NOTES_LENGTH}
      />
      {hasMedicalData({ blood_type: bloodType.value, medical_notes: notes }) && (
        <ConsentQuestion control={control} />
      )}
    </>
  );
}

function ConsentQuestion({ control }: MedicalFieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "consent_medical" });
  return (
    <Card padding="rows" role="radiogroup" aria-label={CONSENT_QUESTION}>
      <View style={styles.question}>
        <Text variant="cardTitle">{CONSENT_QUESTION}</Text>
        <FieldMessage
          error={fieldState.error?.message}
          hint="Operators see it only during an alert, and for 24 hours after sending rescue. Your contacts never do."
        />
      </View>
      <OptionRow
        title="Yes, show it"
        isSelected={field.value === true}
        onPress={() => field.onChange(true)}
      />
      <OptionRow
        title="No, keep it private"
        isSelected={field.value === false}
        onPress={() => field.onChange(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bloodTypes: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  bloodType: { flexGrow: 1, flexBasis: "22%" },
  question: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
