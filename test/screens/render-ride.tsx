import { screen } from "@testing-library/react-native";
import { View } from "react-native";

import { START_POSITION } from "@/dev/devices/simulated-phone";
import type { Route } from "@/lib/api/types";
import { getDestinationPoint } from "@/lib/geo/distance";
import type { MapProps } from "@/lib/map/types";
import type { TripPlan } from "@/lib/trip/types";
import { createRoute } from "@/test/fake-api/sample-map";

import { applyChange } from "./interactions";
import { renderApp } from "./render-app";

type RenderOptions = Parameters<typeof renderApp>[0];

const CORNER = getDestinationPoint(START_POSITION, 1000, 90);
/** 1 km east, a right turn, then 500 m south. */
export const ROAD = [START_POSITION, CORNER, getDestinationPoint(CORNER, 500, 180)];

/** Long enough for a first fix and a measured sample rate. */
const WARM_UP_MS = 6000;

export function createPlan(routeChanges: Partial<Route> = {}): TripPlan {
  const destination = { ...ROAD.at(-1)!, name: "Cap-d’Ail" };
  return { mode: "fun", destination, route: createRoute(ROAD, routeChanges) };
}

/** A map that renders its markers, and whose props `getMapProps` returns. */
export function TestMap({ markers }: MapProps) {
  return markers.map(({ id, content }) => <View key={id}>{content}</View>);
}

/** The props of the topmost screen's map. */
export function getMapProps() {
  return screen.UNSAFE_getAllByType(TestMap).at(-1)!.props as MapProps;
}

/** Renders the app with `TestMap`, and waits for the first fix. */
export async function renderLocatedApp(options: RenderOptions = {}) {
  const app = await renderApp({ Map: TestMap, ...options });
  await app.advanceClock(2000);
  return app;
}

/** Renders the app during a ride, with the motorcycle at rest. */
export async function renderRide({ plan, ...options }: RenderOptions & { plan?: TripPlan } = {}) {
  const app = await renderApp({ Map: TestMap, ...options });
  await applyChange(() => app.services.trip.startTrip(plan ?? null));
  await app.advanceClock(WARM_UP_MS);
  return app;
}
