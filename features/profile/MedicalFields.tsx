import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { FieldMessage } from "@/components/ui/Field";
import { FormField } from "@/components/ui/FormField";
import { Section } from "@/components/ui/Section";
import { spacing } from "@/lib/theme";

import {
  BLOOD_TYPES,
  MAX_MEDICAL_NOTES_LENGTH,
  type ProfileInput,
  type ProfileValues,
} from "./schemas";

interface MedicalFieldsProps {
  control: Control<ProfileInput, unknown, ProfileValues>;
}

export function MedicalFields({ control }: MedicalFieldsProps): ReactElement {
  const { field: bloodType } = useController({ control, name: "blood_type" });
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
    </>
  );
}

const styles = StyleSheet.create({
  bloodTypes: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  bloodType: { flexGrow: 1, flexBasis: "22%" },
});
