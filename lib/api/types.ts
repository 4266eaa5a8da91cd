import type { components } from "./schema";

type Schemas = components["schemas"];

export type Session = Schemas["Session"];
export type Rider = Schemas["Rider"];
export type BloodType = Schemas["BloodType"];
export type Contact = Schemas["Contact"];

export type RouteMode = Schemas["RouteMode"];
export type Trip = Schemas["Trip"];
export type TripDetail = Schemas["TripDetail"];
export type TripPage = Schemas["TripPage"];
export type TripTotals = Schemas["TripTotals"];
export type TrackPoint = Schemas["TrackPoint"];
export type ShareMessage = Schemas["ShareMessage"];

export type Incident = Schemas["Incident"];
export type IncidentStatus = Schemas["IncidentStatus"];
export type CallAttempt = Schemas["CallAttempt"];

export type TripPositionEvent = Schemas["TripPositionEvent"];
export type IncidentCreateEvent = Schemas["IncidentCreateEvent"];
export type IncidentPositionEvent = Schemas["IncidentPositionEvent"];

export type Place = Schemas["Place"];
export type PlaceDescription = Schemas["PlaceDescription"];
export type Route = Schemas["Route"];
export type Step = Schemas["Step"];
export type Bend = Schemas["Bend"];
export type LookaheadPath = Schemas["LookaheadPath"];

export type CommunityRide = Schemas["CommunityRide"];
export type CommunityRideDetail = Schemas["CommunityRideDetail"];
export type CommunityRidePage = Schemas["CommunityRidePage"];
export type CommunityRidePreview = Schemas["CommunityRidePreview"];
