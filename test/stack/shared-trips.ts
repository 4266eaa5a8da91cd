import { randomBytes, randomUUID } from "node:crypto";

import { decodePolyline } from "@/lib/geo/polyline";

import { callApi, createRider, type RiderOptions } from "./phone";
import { getStack } from "./stack";

type Position = { lat: number; lon: number };

/** Creates a rider and, through the API, an active shared trip without points. */
export async function createSharedTrip(riderOptions: RiderOptions = {}) {
  const { token } = await createRider(riderOptions);
  const tripId = randomUUID();
  const incidentId = randomUUID();
  const shareToken = randomBytes(16).toString("hex");
  const startedAt = new Date(Date.now() - 20 * 60_000).toISOString();
  const share = (value: string | null) =>
    callApi(token, "PUT", `/trips/${tripId}`, { started_at: startedAt, share_token: value });
  await share(shareToken);

  function uploadPoints(line: Position[]) {
    const points = line.map(({ lat, lon }, index) => ({
      t: new Date(Date.now() - (line.length - 1 - index) * 2_000).toISOString(),
      lat,
      lon,
      accuracy_m: 5,
    }));
    return callApi(token, "POST", `/trips/${tripId}/points`, { points });
  }

  /** Uploads a ride from Èze towards Cap-d'Ail, and returns its last position. */
  async function uploadSampleRide() {
    const query = "from=43.7295,7.3610&to=43.7236,7.4025&mode=fun";
    const { routes } = await callApi(token, "GET", `/routes?${query}`);
    const line = decodePolyline(routes[0].polyline).slice(-500);
    await uploadPoints(line);
    return line.at(-1)!;
  }

  return {
    url: `${getStack().apiUrl}/share/${shareToken}`,
    incidentUrl: `${getStack().apiUrl}/console/incidents/${incidentId}`,
    uploadPoints,
    uploadSampleRide,
    revokeLink: () => share(null),
    restoreLink: () => share(shareToken),
    end: (hasArrived: boolean) =>
      callApi(token, "POST", `/trips/${tripId}/end`, { has_arrived: hasArrived }),
    reportCrash: ({ lat, lon }: Position) =>
      callApi(token, "PUT", `/incidents/${incidentId}`, {
        trip_id: tripId,
        lat,
        lon,
        accuracy_m: 6,
        peak_g: 6.2,
        elapsed_s: 60,
      }),
    cancelAlert: () => callApi(token, "POST", `/incidents/${incidentId}/cancel`),
  };
}
