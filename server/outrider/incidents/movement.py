"""The rule that cancels an incident when the rider moves."""

from outrider.geometry import get_distance_m
from outrider.incidents.models import Incident
from outrider.incidents.schemas import IncidentPosition

MOVEMENT_RADIUS_M = 50
# A stationary phone with poor reception drifts past the radius within minutes.
MAX_TRUSTED_ACCURACY_M = 20


def is_trusted(incident_accuracy_m: float, report_accuracy_m: float) -> bool:
    return max(incident_accuracy_m, report_accuracy_m) <= MAX_TRUSTED_ACCURACY_M


def shows_movement(incident: Incident, report: IncidentPosition) -> bool:
    if report.is_riding:
        return True
    distance_m = get_distance_m((incident.lat, incident.lon), (report.lat, report.lon))
    return distance_m > MOVEMENT_RADIUS_M and is_trusted(incident.accuracy_m, report.accuracy_m)
