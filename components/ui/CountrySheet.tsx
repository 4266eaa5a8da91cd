import type { CountryCode } from "libphonenumber-js";
import { type ReactElement, useState } from "react";

import { formatCallingCode, getCountryName, searchCountries } from "@/lib/countries";

import { EmptyState } from "./EmptyState";
import { Field } from "./Field";
import { IconButton } from "./IconButton";
import { ListSheet } from "./ListSheet";
import { OptionRow } from "./OptionRow";

interface CountrySheetProps {
  selected: CountryCode;
  onSelect: (country: CountryCode) => void;
  onClose: () => void;
}

export function CountrySheet({ selected, onSelect, onClose }: CountrySheetProps): ReactElement {
  const [query, setQuery] = useState("");
  return (
    <ListSheet
      title="Country"
      action={<IconButton icon="close" label="Close countries" variant="plain" onPress={onClose} />}
      onClose={onClose}
      listRole="radiogroup"
      items={searchCountries(query, selected)}
      getKey={(country) => country}
      renderRow={(country) => (
        <OptionRow
          title={getCountryName(country)}
          value={formatCallingCode(country)}
          isSelected={country === selected}
          onPress={() => onSelect(country)}
        />
      )}
      searchField={
        <Field
          label="Search by name or code"
          icon="magnify"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      }
      emptyState={
        <EmptyState
          icon="earth"
          title="No country found"
          message="Try its English name, or its code, such as +44."
        />
      }
    />
  );
}
