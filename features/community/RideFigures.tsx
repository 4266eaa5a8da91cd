import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { BendCells } from "@/components/ui/BendMeter";
import { Figure, FigureRow } from "@/components/ui/Figure";
import type { CommunityRidePreview } from "@/lib/api/types";
import { getDistanceParts, getDurationParts } from "@/lib/format";

const MIN_WINDOW_WIDTH_FOR_CELLS = 360;

export function RideFigures({ ride }: { ride: CommunityRidePreview }): ReactElement {
  const hasCells = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_CELLS;
  return (
    <FigureRow>
      <Figure variant="onLight" label="Distance" {...getDistanceParts(ride.distance_m)} />
      <Figure variant="onLight" label="Duration" {...getDurationParts(ride.duration_s)} />
      <Figure
        variant="onLight"
        label="Bend score"
        value={String(ride.bend_score)}
        unit={hasCells ? undefined : "/100"}
      >
        {hasCells && <BendCells score={ride.bend_score} />}
      </Figure>
    </FigureRow>
  );
}
