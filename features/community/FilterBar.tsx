import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Skeleton } from "@/components/ui/Skeleton";
import { ROUTE_MODE_OPTIONS } from "@/lib/route-modes";
import { sizes, spacing } from "@/lib/theme";

import { FilterMenu } from "./FilterMenu";
import { LENGTH_RANGES, type RideFilters } from "./filters";
import { useRegions } from "./use-rides";

const LENGTH_OPTIONS = (["short", "medium", "long"] as const).map((value) => ({
  value,
  label: LENGTH_RANGES[value].label,
}));

interface FilterBarProps {
  filters: RideFilters;
  onChange: (filters: RideFilters) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const regions = useRegions();
  const regionOptions = (regions.data ?? []).map((region) => ({ value: region, label: region }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <FilterMenu
        name="Region"
        options={regionOptions}
        value={filters.region}
        onChange={(region) => onChange({ ...filters, region })}
      >
        {regions.isPending && <Skeleton label="Loading regions" heights={[sizes.row]} />}
        {regions.isLoadingError && (
          <Notice
            message="Couldn’t load the regions."
            action={{ label: "Retry", onPress: regions.refetch }}
          />
        )}
      </FilterMenu>
      <FilterMenu
        name="Length"
        options={LENGTH_OPTIONS}
        value={filters.length}
        onChange={(length) => onChange({ ...filters, length })}
      />
      <FilterMenu
        name="Mode"
        options={ROUTE_MODE_OPTIONS}
        value={filters.mode}
        onChange={(mode) => onChange({ ...filters, mode })}
      />
      <Chip
        role="checkbox"
        label="Mine"
        aria-checked={filters.mine ?? false}
        isSelected={filters.mine}
        onPress={() => onChange({ ...filters, mine: filters.mine ? undefined : true })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginBottom: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
