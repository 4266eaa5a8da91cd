import { useState, type ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { OptionRow } from "@/components/ui/OptionRow";
import { Sheet } from "@/components/ui/Sheet";
import type { RouteMode } from "@/lib/api/types";
import { ROUTE_MODE_OPTIONS, ROUTE_MODES } from "@/lib/route-modes";

interface ModeMenuProps {
  mode: RouteMode;
  onChange: (mode: RouteMode) => void;
}

export function ModeMenu({ mode, onChange }: ModeMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, icon } = ROUTE_MODES[mode];

  function selectMode(selectedMode: RouteMode): void {
    setIsOpen(false);
    onChange(selectedMode);
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={`Route mode: ${label}`}
        icon={icon}
        tone="blue"
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Route mode" onClose={() => setIsOpen(false)}>
        <Card role="radiogroup" aria-label="Route mode" surface="page" padding="rows">
          {ROUTE_MODE_OPTIONS.map((option) => (
            <OptionRow
              key={option.value}
              title={option.label}
              detail={option.description}
              icon={option.icon}
              isSelected={option.value === mode}
              onPress={() => selectMode(option.value)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
