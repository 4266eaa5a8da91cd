import { Paths } from "expo-file-system";
import { Fragment, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker, Polyline, UrlTile, type LatLng } from "react-native-maps";

import type { LatLon } from "@/lib/geo/types";
import { getBounds, getMetresPerPoint, MAX_TILE_ZOOM } from "@/lib/map/projection";
import type { MapCamera, MapLine, MapMarker, MapProps } from "@/lib/map/types";

const TILE_SIZE_PX = 512;
const TILE_CACHE_MAX_AGE_S = 7 * 24 * 3600;
/** The interval between fixes, so that a following camera moves without a pause. */
const CAMERA_ANIMATION_MS = 1000;
const MAPKIT_FIELD_OF_VIEW_RAD = Math.PI / 6;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** The phone's map: Apple's or Google's map view, showing only the server's tiles. */
export function NativeMap(props: MapProps): ReactElement {
  const { tileUrlTemplate, camera, padding, lines, markers, isInteractive } = props;
  const mapRef = useRef<MapView>(null);
  const hasCameraRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);

  // Android ignores camera commands before onMapReady, and cannot fit before the first layout.
  useEffect(() => {
    if (!mapRef.current || !isReady || height === 0) return;
    moveCamera(mapRef.current, camera, height, hasCameraRef.current);
    hasCameraRef.current = true;
  }, [camera, isReady, height]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === "android" ? "none" : "standard"}
      mapPadding={padding}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // MapKit ignores the camera's heading while rotation is disabled.
      rotateEnabled={isInteractive}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        props.onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
      // Only Android reports isGesture. On iOS a drag or a pinch arrives as onPanDrag.
      onRegionChangeStart={(_region, { isGesture }) => isGesture && props.onGesture?.()}
      onPanDrag={() => props.onGesture?.()}
    >
      <Fragment key={tileUrlTemplate}>
        <UrlTile
          urlTemplate={tileUrlTemplate}
          tileSize={TILE_SIZE_PX}
          maximumNativeZ={MAX_TILE_ZOOM}
          tileCachePath={getTileCachePath(tileUrlTemplate)}
          tileCacheMaxAge={TILE_CACHE_MAX_AGE_S}
          shouldReplaceMapContent
          zIndex={0}
        />
        <Fragment key={getOverlayKey(lines, markers)}>
          {lines.map((line, index) => (
            <NativeLine key={line.id} line={line} zIndex={1 + index} />
          ))}
          {markers.map((marker, index) => (
            <Marker
              key={marker.id}
              coordinate={toLatLng(marker.position)}
              anchor={CENTER_ANCHOR}
              zIndex={1 + lines.length + index}
              onPress={marker.onPress}
            >
              {/* Android sizes the marker's bitmap from its first native child. */}
              <View collapsable={false}>{marker.content}</View>
            </Marker>
          ))}
        </Fragment>
      </Fragment>
    </MapView>
  );
}

function NativeLine({ line, zIndex }: { line: MapLine; zIndex: number }): ReactElement {
  const coordinates = useMemo(() => line.points.map(toLatLng), [line.points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.width}
      zIndex={zIndex}
      tappable={line.onPress !== undefined}
      onPress={line.onPress}
    />
  );
}

/**
 * A new key remounts every line and marker in order, which avoids two library faults: Android
 * loses track of a child when another is inserted before it (`safeAddFeature`), and iOS moves an
 * updated line to the top whatever its zIndex. Only the top line and markers update in place.
 */
function getOverlayKey(lines: MapLine[], markers: MapMarker[]): string {
  const lowerLines = lines
    .slice(0, -1)
    .map(({ id, color, width, points }) => [id, color, width, points.length, points[0]]);
  return JSON.stringify([lowerLines, lines.at(-1)?.id, markers.map((marker) => marker.id)]);
}

/** The library stores tiles as z/x/y, so each style needs its own directory. */
function getTileCachePath(tileUrlTemplate: string): string {
  return Paths.join(Paths.cache, "tiles", tileUrlTemplate.replace(/\W+/g, "-"));
}

function moveCamera(map: MapView, camera: MapCamera, height: number, isAnimated: boolean): void {
  if (camera.kind === "fit") {
    const { southWest, northEast } = getBounds(camera.points);
    // Both platforms add mapPadding to the fit's own edgePadding, which therefore stays 0.
    map.fitToCoordinates([toLatLng(southWest), toLatLng(northEast)], { animated: isAnimated });
    return;
  }

  // Google Maps reads `zoom` and MapKit reads `altitude`.
  const visibleHeightM = height * getMetresPerPoint(camera.center.lat, camera.zoom);
  const nativeCamera = {
    center: toLatLng(camera.center),
    heading: camera.headingDeg ?? 0,
    pitch: 0,
    zoom: camera.zoom,
    altitude: visibleHeightM / (2 * Math.tan(MAPKIT_FIELD_OF_VIEW_RAD / 2)),
  };
  if (isAnimated) {
    map.animateCamera(nativeCamera, { duration: CAMERA_ANIMATION_MS });
  } else {
    map.setCamera(nativeCamera);
  }
}

function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}
