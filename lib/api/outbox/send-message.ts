import { getData, type ApiClient } from "../client";
import type { LiveConnection } from "../live-connection";
import type { Incident, IncidentCreateEvent, TrackPoint } from "../types";
import type { IncidentMessage, StoredPoint, TripMessage } from "./messages";

export interface Transport {
  api: ApiClient;
  connection: LiveConnection;
}

/** The values of an incident's creation that are computed anew at each attempt. */
export interface AttemptContext {
  getNowMs(): number;
  isCancelled(): boolean;
}

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function toTrackPoint([timeMs, lat, lon, accuracyM]: StoredPoint): TrackPoint {
  return { t: formatTime(timeMs), lat, lon, accuracy_m: accuracyM };
}

export async function sendIncidentMessage(
  { api, connection }: Transport,
  message: IncidentMessage,
  attempt: AttemptContext,
): Promise<Incident> {
  const params = { path: { incident_id: message.incidentId } };
  switch (message.kind) {
    case "incident_create": {
      const createBody = (): Omit<IncidentCreateEvent, "id"> => ({
        trip_id: message.tripId,
        lat: message.position.lat,
        lon: message.position.lon,
        accuracy_m: message.position.accuracyM,
        peak_g: message.peakG,
        elapsed_s: Math.max(0, attempt.getNowMs() - message.detectedAtMs) / 1000,
        is_cancelled: attempt.isCancelled(),
      });
      return connection.send("incident:create", { id: message.incidentId, ...createBody() }, () =>
        getData(api.PUT("/incidents/{incident_id}", { params, body: createBody() })),
      );
    }
    case "incident_position": {
      const { lat, lon, accuracyM } = message.position;
      const point = toTrackPoint([message.timeMs, lat, lon, accuracyM]);
      const body = { ...point, is_riding: message.isRiding };
      return connection.send("incident:position", { ...params.path, ...body }, () =>
        getData(api.POST("/incidents/{incident_id}/positions", { params, body })),
      );
    }
    case "incident_escalate":
      return getData(api.POST("/incidents/{incident_id}/escalate", { params }));
    case "incident_cancel":
      return getData(api.POST("/incidents/{incident_id}/cancel", { params }));
  }
}

export async function sendTripMessage(
  { api, connection }: Transport,
  message: TripMessage,
): Promise<unknown> {
  const params = { path: { trip_id: message.tripId } };
  switch (message.kind) {
    case "trip_update":
      return getData(api.PUT("/trips/{trip_id}", { params, body: message.body }));
    case "trip_points": {
      const body = { points: message.points.map(toTrackPoint) };
      return connection.send("trip:position", { ...params.path, ...body }, () =>
        getData(api.POST("/trips/{trip_id}/points", { params, body })),
      );
    }
    case "share_message":
      return getData(
        api.PUT("/trips/{trip_id}/share-messages/{message_id}", {
          params: { path: { ...params.path, message_id: message.messageId } },
          body: message.body,
        }),
      );
    case "trip_end": {
      const body = { ended_at: formatTime(message.endedAtMs), has_arrived: message.hasArrived };
      return getData(api.POST("/trips/{trip_id}/end", { params, body }));
    }
  }
}
