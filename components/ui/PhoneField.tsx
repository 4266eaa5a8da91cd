import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import MaskInput from "react-native-mask-input";

import { formatCallingCode, getCountryName } from "@/lib/countries";
import {
  changeCountry,
  getPhoneMask,
  getTypedCountry,
  isInternational,
  type PhoneEntry,
} from "@/lib/phone-number";
import { colors, spacing } from "@/lib/theme";

import { CountrySheet } from "./CountrySheet";
import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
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
              <Text color="textMuted">{formatCallingCode(country)}</Text>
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
      {isPickerOpen && (
        <CountrySheet
          selected={country}
          onSelect={selectCountry}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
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
});
