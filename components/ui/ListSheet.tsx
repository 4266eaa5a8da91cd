import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/lib/theme";

import { Heading } from "./Heading";
import type { SheetProps } from "./Sheet";
import { getDialogProps, SheetModal } from "./SheetModal";
import { useScreenPadding } from "./use-screen-padding";

interface ListSheetProps<Item> extends Omit<SheetProps, "isOpen" | "children"> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  listRole: "list" | "radiogroup";
  /** Shown below the heading. It makes the sheet full height, clear of the keyboard. */
  searchField?: ReactNode;
  emptyState?: ReactElement;
}

/** A sheet with a pinned heading and a virtualised list. It is open while it is mounted. */
export function ListSheet<Item>(props: ListSheetProps<Item>): ReactElement {
  const { items, getKey, renderRow, listRole, searchField, emptyState, onClose, ...heading } =
    props;
  const padding = useScreenPadding();
  return (
    <SheetModal height={searchField ? "100%" : "70%"} onClose={onClose}>
      <View {...getDialogProps(heading.title, onClose)} style={styles.dialog}>
        <View style={styles.header}>
          <Heading variant="sheetTitle" {...heading} />
          {searchField}
        </View>
        <BottomSheetFlatList
          role={listRole}
          aria-label={heading.title}
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => renderRow(item, index)}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={emptyState}
          contentContainerStyle={{ paddingBottom: padding.bottom }}
        />
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
