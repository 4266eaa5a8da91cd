{% set report = details.report if details.report and details.report.is_significant %}
<div class="map-frame" id="map-frame" data-map-state='{{ {
  "incident_id": incident.id,
  "crash_point": [incident.lat, incident.lon],
  "accuracy_m": incident.accuracy_m,
  "phone_point": [report.lat, report.lon] if report else none,
  "has_road_data": details.has_road_data,
  "is_covered": incident.is_covered,
  "radius_m": MOVEMENT_RADIUS_M,
  "trail_polyline": details.trail_polyline,
} | tojson }}'>
  <div id="map-slot" data-preserve></div>
  <div class="map-controls">
    <button type="button" class="icon-button" data-map-control="zoom-in" aria-label="Zoom in">{{ ui.icon("plus") }}</button>
    <button type="button" class="icon-button" data-map-control="zoom-out" aria-label="Zoom out">{{ ui.icon("minus") }}</button>
    <button type="button" class="icon-button" data-map-control="center" aria-label="Centre on the crash point">{{ ui.icon("center") }}</button>
  </div>
</div>

<div class="card place">
  <div class="stack">
    <h2 class="kicker">Place</h2>
    <strong class="place-name">{{ incident.place_label or "No place name: use the coordinates" }}</strong>
    <span class="muted">
      {{ ui.accuracy(incident.accuracy_m) | capitalize }} · fix taken {{ incident.detected_at | format_age }}
    </span>
  </div>
  <div class="stack">
    <h2 class="kicker">Coordinates</h2>
    <span class="row">
      <strong class="place-name" id="coordinates">{{ ui.coordinates(incident) }}</strong>
      {{ ui.copy_button("coordinates", "Copy the coordinates") }}
    </span>
    <span class="muted">{{ ui.dms_coordinates(incident) }}</span>
  </div>
</div>
