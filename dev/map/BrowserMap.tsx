import "leaflet/dist/leaflet.css";

import * as L from "leaflet";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getBounds, getFitZoom, MAX_TILE_ZOOM, type Size } from "@/lib/map/projection";
import type { MapCamera, MapPadding, MapProps } from "@/lib/map/types";

import { BrowserLines, BrowserMarker, BrowserTiles, toLatLng } from "./overlays";

const FOLLOW_ANIMATION_S = 1;

/** The browser's stand-in for the phone's map, on Leaflet. */
export function BrowserMap(props: MapProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size && <LeafletMap {...props} size={size} />}
    </View>
  );
}

function LeafletMap(props: MapProps & { size: Size }): ReactElement {
  const { tileUrlTemplate, camera, padding, lines, markers, isInteractive, size } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const [releasedCamera, setReleasedCamera] = useState<MapCamera | null>(null);

  // Leaflet cannot rotate, so CSS rotates its container. A gesture turns it back to north,
  // because Leaflet reads pointer movement on the screen's axes.
  const headingDeg = camera.kind === "center" ? camera.headingDeg : undefined;
  const rotationDeg = useContinuousAngle(camera === releasedCamera ? 0 : (headingDeg ?? 0));
  const containerBox = getContainerBox(size, padding, headingDeg !== undefined);

  const handleGesture = useEffectEvent(() => {
    setReleasedCamera(camera);
    props.onGesture?.();
  });
  const handleLongPress = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    props.onLongPress?.({ lat: latlng.lat, lon: latlng.lng }),
  );
  const applyCamera = useEffectEvent((target: L.Map) =>
    moveCamera(target, camera, {
      width: size.width - padding.left - padding.right,
      height: size.height - padding.top - padding.bottom,
    }),
  );

  useEffect(() => {
    const container = containerRef.current!;
    const createdMap = L.map(container, {
      attributionControl: false,
      zoomControl: false,
      keyboard: false,
      zoomSnap: 0,
      minZoom: 0,
      maxZoom: MAX_TILE_ZOOM,
      zoomAnimation: false,
      center: [0, 0],
      zoom: 0,
    });
    applyCamera(createdMap);
    // A right click is the desktop's long press.
    createdMap.on("contextmenu", (event) => handleLongPress(event));
    createdMap.on("dragstart dblclick", () => handleGesture());
    const handleWheel = (): void => handleGesture();
    container.addEventListener("wheel", handleWheel, { passive: true });
    setMap(createdMap);
    return () => {
      container.removeEventListener("wheel", handleWheel);
      createdMap.remove();
    };
  }, []);

  useEffect(() => {
    map?.invalidateSize({ animate: false });
  }, [map, containerBox.width, containerBox.height]);

  useEffect(() => {
    if (map) applyCamera(map);
  }, [map, camera, size.width, size.height]);

  return (
    <div
      ref={containerRef}
      style={{
        ...containerBox,
        position: "absolute",
        background: "transparent",
        pointerEvents: isInteractive ? "auto" : "none",
        transform: `rotate(${-rotationDeg}deg)`,
        transition: `transform ${FOLLOW_ANIMATION_S}s linear`,
      }}
    >
      {map && <BrowserTiles map={map} urlTemplate={tileUrlTemplate} />}
      {map && <BrowserLines map={map} lines={lines} />}
      {map &&
        markers.map((marker) => (
          <BrowserMarker key={marker.id} map={map} marker={marker} rotationDeg={rotationDeg} />
        ))}
    </div>
  );
}

/** Returns `angleDeg` plus whole turns, so that a transition from 359° to 1° turns by 2°. */
function useContinuousAngle(angleDeg: number): number {
  const [previousDeg, setPreviousDeg] = useState(angleDeg);
  const continuousDeg = angleDeg + 360 * Math.round((previousDeg - angleDeg) / 360);
  if (continuousDeg !== previousDeg) setPreviousDeg(continuousDeg);
  return continuousDeg;
}

/** A box centred on the unpadded area that covers the frame, at any angle if `canRotate`. */
function getContainerBox(
  size: Size,
  padding: MapPadding,
  canRotate: boolean,
): Size & { left: number; top: number } {
  const centerX = (size.width + padding.left - padding.right) / 2;
  const centerY = (size.height + padding.top - padding.bottom) / 2;
  const extentX = Math.max(centerX, size.width - centerX);
  const extentY = Math.max(centerY, size.height - centerY);
  const radius = Math.hypot(extentX, extentY);
  const width = 2 * Math.ceil(canRotate ? radius : extentX);
  const height = 2 * Math.ceil(canRotate ? radius : extentY);
  return { width, height, left: centerX - width / 2, top: centerY - height / 2 };
}

function moveCamera(map: L.Map, camera: MapCamera, visibleSize: Size): void {
  if (camera.kind === "center") {
    const pan = { duration: FOLLOW_ANIMATION_S, easeLinearity: 1 };
    map.setView(toLatLng(camera.center), camera.zoom, pan);
    return;
  }
  const bounds = getBounds(camera.points);
  const center = L.latLngBounds(toLatLng(bounds.southWest), toLatLng(bounds.northEast)).getCenter();
  map.setView(center, getFitZoom(bounds, visibleSize), { animate: false });
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, overflow: "hidden" },
});
