import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";

import { mapColors } from "@/lib/theme";

const PALETTE = mapColors.dark;

const FOREST =
  "M-200-200H590V96C470 150 420 138 352 176 290 210 214 188 150 222 96 250 30 226-200 270Z";
const SEA =
  "M-200 372C-40 330 20 318 70 338 120 358 170 372 236 352 300 332 380 338 590 372V600H-200Z";
const CONTOURS = [
  "M-200 120C-20 70 60 96 150 52S330 30 400 70 520 90 590 60",
  "M-200 76C-20 26 60 56 146 14S336-10 408 28 520 50 590 20",
  "M-200 190C-30 150 40 178 130 150S300 120 380 140 520 140 590 110",
];
const MAIN_ROADS = [
  "M40-200C20-40 46 10 28 52S-8 100 2 146 -30 230-200 250",
  "M-200 300C-40 270 20 290 74 304S190 318 250 292 340 246 420 252 540 230 590 220",
];
const SIDE_ROADS = [
  "M298 212C322 222 330 240 328 258M328 226C350 216 372 222 400 200M366 217C362 198 372 180 394 172",
  "M214 305C212 284 232 262 262 258S300 250 310 240M262 258C262 268 268 276 274 281",
  "M340 134C356 150 350 170 372 186M20 288C22 268 12 252 22 232M52 298C48 316 34 322 16 320",
  "M300 268C312 288 340 292 350 312M336 293C356 282 378 286 402 276M240 296C246 312 270 316 286 328",
];

const ROUTE =
  "M96-200C84-20 78 30 82 56S112 78 146 62C160 56 164 68 152 76 124 96 96 104 62 104 48 104 48 118 62 119" +
  " 150 124 168 80 222 82S292 114 336 122C350 125 348 138 334 137 290 134 258 108 214 112S130 186 70 182" +
  "C56 181 54 195 68 197 136 204 156 150 200 150S262 176 292 186C305 191 300 203 287 200 250 192 226 176 192 182" +
  "S140 230 102 232C88 233 89 246 103 246 140 246 162 222 190 224 208 226 208 244 190 248 160 254 146 268 152 311";
const HAIRPINS = [
  "M146 62C160 56 164 68 152 76",
  "M62 104C48 104 48 118 62 119",
  "M336 122C350 125 348 138 334 137",
  "M70 182C56 181 54 195 68 197",
  "M292 186C305 191 300 203 287 200",
  "M102 232C88 233 89 246 103 246",
  "M190 224C208 226 208 244 190 248",
];

/** A low-discrepancy sequence scatters the village's buildings without randomness. */
const BUILDINGS = Array.from({ length: 90 }, (_, index) => ({
  x: 10 + ((index * 0.7549) % 1) * 390,
  y: 205 + ((index * 0.5698) % 1) * 120,
  width: 5 + (index % 4) * 2,
  height: 4 + (index % 3) * 2,
  angleDeg: -30 + (index % 5) * 12,
}));

interface PassIllustrationProps {
  /** The rectangle of the drawing to keep in view. The rest bleeds to the parent's edges. */
  viewBox: string;
}

/** A night map of an imaginary mountain pass. It fills its parent and needs no tile server. */
export function PassIllustration({ viewBox }: PassIllustrationProps): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMid slice">
        <Path d={FOREST} fill={PALETTE.forest} />
        <Path d={SEA} fill={PALETTE.water} />
        {BUILDINGS.map(({ angleDeg, ...building }, index) => (
          <Rect
            key={index}
            {...building}
            rx={1}
            fill={PALETTE.building}
            transform={`rotate(${angleDeg} ${building.x} ${building.y})`}
          />
        ))}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={CONTOURS.join("")}
            stroke={PALETTE.minorRoad}
            strokeOpacity={0.5}
            strokeWidth={1}
          />
          <Path d={SIDE_ROADS.join("")} stroke={PALETTE.minorRoad} strokeWidth={2} />
          <Path
            d={MAIN_ROADS.join("")}
            stroke={PALETTE.majorRoad}
            strokeOpacity={0.7}
            strokeWidth={6}
          />
          <Path d={ROUTE} stroke={PALETTE.routeEdge} strokeWidth={9} />
          <Path d={ROUTE} stroke={PALETTE.route} strokeWidth={5} />
          <Path d={HAIRPINS.join("")} stroke={PALETTE.bend} strokeWidth={5} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, backgroundColor: PALETTE.land },
});
