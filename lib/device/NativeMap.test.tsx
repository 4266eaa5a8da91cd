import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import MapView, { Polyline, UrlTile } from "react-native-maps";

import type { MapLine, MapProps } from "@/lib/map/types";

import { NativeMap } from "./NativeMap";

jest.mock("react-native-maps", () => {
  const { Component } = jest.requireActual("react");
  class MockMapView extends Component {
    setCamera = jest.fn();
    animateCamera = jest.fn();
    fitToCoordinates = jest.fn();
    render() {
      return this.props.children;
    }
  }
  const createMockChild = () => class extends MockMapView {};
  return {
    __esModule: true,
    default: MockMapView,
    Marker: createMockChild(),
    Polyline: createMockChild(),
    UrlTile: createMockChild(),
  };
});

const EZE = { lat: 43.7278, lon: 7.3617 };
const MONACO = { lat: 43.7384, lon: 7.4246 };
const DEFAULT_PROPS: MapProps = {
  tileUrlTemplate: "https://example.com/tiles/light/{z}/{x}/{y}.png",
  camera: { kind: "center", center: EZE, zoom: 17, headingDeg: 90 },
  padding: { top: 0, right: 0, bottom: 0, left: 0 },
  lines: [],
  markers: [],
  isInteractive: true,
};

const createMap = (props: Partial<MapProps> = {}) => <NativeMap {...DEFAULT_PROPS} {...props} />;
const createLine = (id: string, points = [EZE]): MapLine => ({
  id,
  points,
  color: "red",
  width: 4,
});
const getMapView = () => screen.UNSAFE_getByType(MapView);
const getLineInstances = () => screen.UNSAFE_getAllByType(Polyline).map((line) => line.instance);

function renderReadyMap(props: Partial<MapProps> = {}) {
  render(createMap(props));
  fireEvent(getMapView(), "layout", { nativeEvent: { layout: { width: 390, height: 844 } } });
  fireEvent(getMapView(), "mapReady");
}

describe("tiles", () => {
  it("replace the platform's own map", () => {
    renderReadyMap();

    expect(getMapView().props.mapType).toBe(Platform.OS === "android" ? "none" : "standard");
    expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
      shouldReplaceMapContent: true,
      tileSize: 512,
    });
  });

  it("are cached in one directory for each style", () => {
    renderReadyMap();
    const lightPath = screen.UNSAFE_getByType(UrlTile).props.tileCachePath;

    screen.rerender(
      createMap({ tileUrlTemplate: "https://example.com/tiles/dark/{z}/{x}/{y}.png" }),
    );

    expect(screen.UNSAFE_getByType(UrlTile).props.tileCachePath).not.toBe(lightPath);
  });
});

describe("camera", () => {
  it("is not set before the map is ready", () => {
    render(createMap());
    fireEvent(getMapView(), "layout", { nativeEvent: { layout: { width: 390, height: 844 } } });

    expect(getMapView().instance.setCamera).not.toHaveBeenCalled();
  });

  it("has a zoom for Google Maps and the equivalent altitude for MapKit", () => {
    renderReadyMap();

    expect(getMapView().instance.setCamera).toHaveBeenCalledWith({
      center: { latitude: EZE.lat, longitude: EZE.lon },
      heading: 90,
      pitch: 0,
      zoom: 17,
      altitude: expect.closeTo(1359, -1),
    });
  });

  it("animates after the first position", () => {
    renderReadyMap();

    screen.rerender(createMap({ camera: { kind: "center", center: MONACO, zoom: 17 } }));

    expect(getMapView().instance.animateCamera).toHaveBeenCalledTimes(1);
  });

  it("does not move while the camera object is the same", () => {
    renderReadyMap();

    screen.rerender(createMap({ lines: [createLine("route")] }));

    expect(getMapView().instance.animateCamera).not.toHaveBeenCalled();
  });

  it("fits the bounds of the points", () => {
    renderReadyMap({ camera: { kind: "fit", points: [MONACO, EZE] } });

    expect(getMapView().instance.fitToCoordinates.mock.calls[0][0]).toEqual([
      { latitude: EZE.lat, longitude: EZE.lon },
      { latitude: MONACO.lat, longitude: MONACO.lon },
    ]);
  });
});

describe("lines", () => {
  it("all remount when one is inserted", () => {
    renderReadyMap({ lines: [createLine("route")] });
    const [routeInstance] = getLineInstances();

    screen.rerender(createMap({ lines: [createLine("alternative"), createLine("route")] }));

    expect(getLineInstances()).not.toContain(routeInstance);
  });

  it("all remount when a lower line changes", () => {
    renderReadyMap({ lines: [createLine("edge"), createLine("route")] });
    const [, routeInstance] = getLineInstances();

    screen.rerender(createMap({ lines: [createLine("edge", [MONACO]), createLine("route")] }));

    expect(getLineInstances()).not.toContain(routeInstance);
  });

  it("stay mounted when only the top line changes", () => {
    renderReadyMap({ lines: [createLine("route"), createLine("trail")] });
    const [routeInstance] = getLineInstances();

    screen.rerender(
      createMap({ lines: [createLine("route"), createLine("trail", [EZE, MONACO])] }),
    );

    expect(getLineInstances()).toContain(routeInstance);
  });
});

describe("events", () => {
  it("reports a drag as a gesture", () => {
    const onGesture = jest.fn();
    renderReadyMap({ onGesture });

    fireEvent(getMapView(), "panDrag");

    expect(onGesture).toHaveBeenCalled();
  });

  it("does not report a camera animation as a gesture", () => {
    const onGesture = jest.fn();
    renderReadyMap({ onGesture });

    fireEvent(getMapView(), "regionChangeStart", {}, { isGesture: false });

    expect(onGesture).not.toHaveBeenCalled();
  });

  it("reports the position of a long press", () => {
    const onLongPress = jest.fn();
    renderReadyMap({ onLongPress });

    const coordinate = { latitude: EZE.lat, longitude: EZE.lon };
    fireEvent(getMapView(), "longPress", { nativeEvent: { coordinate } });

    expect(onLongPress).toHaveBeenCalledWith(EZE);
  });
});
