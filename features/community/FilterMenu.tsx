import { type PropsWithChildren, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { OptionRow } from "@/components/ui/OptionRow";
import { Sheet } from "@/components/ui/Sheet";
import { spacing } from "@/lib/theme";

interface FilterMenuProps<Value> extends PropsWithChildren {
  name: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens its options in a sheet. `children` follow the options. */
export function FilterMenu<Value extends string>({
  name,
  options,
  value,
  onChange,
  children,
}: FilterMenuProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? value;

  function selectValue(selected: Value | undefined): void {
    setIsOpen(false);
    onChange(selected);
  }

  return (
    <>
      <Chip
        hasMenu
        label={valueLabel ?? name}
        aria-label={valueLabel ? `${name}, ${valueLabel}` : name}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      <Sheet isOpen={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={name} style={styles.options}>
          <OptionRow
            title={`Any ${name.toLowerCase()}`}
            isSelected={value === undefined}
            onPress={() => selectValue(undefined)}
          />
          {options.map((option) => (
            <OptionRow
              key={option.value}
              title={option.label}
              detail={option.description}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </View>
        {children}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 200 },
  options: { marginHorizontal: -spacing.lg },
});
