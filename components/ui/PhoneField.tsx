import { getCountryCallingCode } from "libphonenumber-js";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import MaskInput from "react-native-mask-input";

import { getCountryName, getCountryOptions } from "@/lib/countries";
import {
  changeCountry,
  getPhoneMask,
  getTypedCountry,
  isInternational,
  type PhoneEntry,
} from "@/lib/phone-number";
import { colors, spacing } from "@/lib/theme";

import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { OptionRow } from "./OptionRow";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PhoneFieldProps extends Omit<FieldProps, "value" | "onChange"> {
  value: PhoneEntry;
  onChange: (value: PhoneEntry) => void;
}

/** Takes a national number with a chosen country, or any international spelling. */
export function PhoneField({ value, onChange, ...fieldProps }: PhoneFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const country = getTypedCountry(value);

  function selectCountry(selected: PhoneEntry["country"]): void {
    setIsPickerOpen(false);
    onChange(changeCountry(value, selected));
  }

  return (
    <>
      <Field
        value={value.text}
        inputMode="tel"
        leading={
          <Touchable
            aria-label={`Country, ${getCountryName(country)}`}
            onPress={() => setIsPickerOpen(true)}
            style={styles.country}
          >
            <Text variant="bodyStrong">{country}</Text>
            {!isInternational(value.text) && (
              <Text color="textMuted">{`+${getCountryCallingCode(country)}`}</Text>
            )}
            <Icon name="chevron-down" size={18} color={colors.textMuted} />
          </Touchable>
        }
        renderInput={(inputProps) => (
          <MaskInput
            {...inputProps}
            placeholder=""
            mask={(text = "") => getPhoneMask({ ...value, text })}
            onChangeText={(text) => onChange({ ...value, text })}
          />
        )}
        {...fieldProps}
      />
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Country"
        description="For any other country, start the number with + and its code."
      >
        <View role="radiogroup" aria-label="Country" style={styles.options}>
          {getCountryOptions(country).map((option) => (
            <OptionRow
              key={option}
              title={getCountryName(option)}
              value={`+${getCountryCallingCode(option)}`}
              isSelected={option === country}
              onPress={() => selectCountry(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: spacing.xs,
    minWidth: 44,
  },
  options: { marginHorizontal: -spacing.lg },
});
