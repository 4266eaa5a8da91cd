import type { ReactElement } from "react";

import { colors } from "@/lib/theme";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";

interface OptionRowProps extends Pick<
  ListRowProps,
  "title" | "detail" | "value" | "icon" | "style"
> {
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a radio group. */
export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      trailing={
        <Icon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          size={24}
          color={isSelected ? colors.blue : colors.outline}
        />
      }
      {...rowProps}
    />
  );
}
