import * as L from "leaflet";
import { useEffect, useState, type ReactElement } from "react";
import { createPortal } from "react-dom";

import type { LatLon } from "@/lib/geo/types";
import type { MapLine, MapMarker } from "@/lib/map/types";

export function toLatLng({ lat, lon }: LatLon): L.LatLngTuple {
  return [lat, lon];
}

/** At a fractional zoom it shrinks the next level's tiles, where Leaflet would enlarge labels. */
export function BrowserTiles({ map, urlTemplate }: { map: L.Map; urlTemplate: string }): null {
  const [tileZoom, setTileZoom] = useState(() => Math.ceil(map.getZoom()));

  useEffect(() => {
    const updateTileZoom = (): void => setTileZoom(Math.ceil(map.getZoom()));
    map.on("zoomend", updateTileZoom);
    return () => void map.off("zoomend", updateTileZoom);
  }, [map]);

  useEffect(() => {
    // The zoom limits stop the old layer from loading a wide area before its replacement.
    const layer = L.tileLayer(urlTemplate, {
      minNativeZoom: tileZoom,
      maxNativeZoom: tileZoom,
      minZoom: tileZoom - 1,
      maxZoom: tileZoom,
    }).addTo(map);
    return () => void layer.remove();
  }, [map, urlTemplate, tileZoom]);
  return null;
}

export function BrowserLines({ map, lines }: { map: L.Map; lines: MapLine[] }): null {
  useEffect(() => {
    const polylines = lines.map(({ points, color, width, onPress }) =>
      L.polyline(points.map(toLatLng), { color, weight: width, interactive: Boolean(onPress) })
        .on("click", () => onPress?.())
        .addTo(map),
    );
    return () => polylines.forEach((polyline) => polyline.remove());
  }, [map, lines]);
  return null;
}

interface BrowserMarkerProps {
  map: L.Map;
  marker: MapMarker;
  /** The map's rotation, which the content undoes to stay upright. */
  rotationDeg: number;
}

export function BrowserMarker({ map, marker, rotationDeg }: BrowserMarkerProps): ReactElement {
  const [element] = useState(() => document.createElement("div"));
  const { lat, lon } = marker.position;

  useEffect(() => {
    const icon = L.divIcon({ html: element, className: "", iconSize: [0, 0] });
    const leafletMarker = L.marker([lat, lon], { icon, keyboard: false }).addTo(map);
    return () => void leafletMarker.remove();
  }, [map, element, lat, lon]);

  return createPortal(
    <div
      onClick={marker.onPress}
      style={{
        position: "absolute",
        width: "max-content",
        transform: `translate(-50%, -50%) rotate(${rotationDeg}deg)`,
      }}
    >
      {marker.content}
    </div>,
    element,
  );
}
