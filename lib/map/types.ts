import type { ReactNode } from "react";

import type { LatLon } from "@/lib/geo/types";

/** Points of the map's frame that overlays cover. The camera centres on the rest. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The map moves whenever it receives a camera that is not the previous object. */
export type MapCamera =
  | { kind: "fit"; points: LatLon[] }
  | { kind: "center"; center: LatLon; zoom: number; headingDeg?: number };

export interface MapLine {
  id: string;
  points: LatLon[];
  color: string;
  width: number;
  onPress?: () => void;
}

/** `content` is centred on `position` and stays upright when the map turns. */
export interface MapMarker {
  id: string;
  position: LatLon;
  content: ReactNode;
  onPress?: () => void;
}

export interface MapProps {
  /** With {z}, {x} and {y} placeholders. */
  tileUrlTemplate: string;
  camera: MapCamera;
  padding: MapPadding;
  /** Drawn in order, the last on top. */
  lines: MapLine[];
  markers: MapMarker[];
  isInteractive: boolean;
  onLongPress?: (position: LatLon) => void;
  /** The rider dragged or pinched the map. */
  onGesture?: () => void;
}
