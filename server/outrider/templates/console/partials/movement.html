{% set report = details.report %}
<div class="card movement">
  {% if details.has_moved %}
    <span class="tile tone-blue">{{ ui.icon("moving") }}</span>
  {% elif details.is_signal_lost %}
    <span class="tile tone-amber">{{ ui.icon("offline") }}</span>
  {% else %}
    <span class="tile tone-{{ 'red' if is_unresolved else 'neutral' }}">{{ ui.icon("still") }}</span>
  {% endif %}
  <div class="stack">
    <h2 class="kicker">Movement{% if report %} · updated {{ report.received_at | format_age }}{% endif %}</h2>
    <strong class="card-title">
      {% if not report %}
        No position since the crash
      {% elif details.has_moved %}
        Moved · {{ report.distance_m | format_distance }} away
      {% elif report.is_trusted %}
        None · {{ report.distance_m | format_distance }} from the crash point
      {% else %}
        Unclear · poor GPS, {{ report.distance_m | format_distance }} away
      {% endif %}
    </strong>
    <span class="caption {{ 'text-amber' if details.is_signal_lost }}">
      {{ "Phone silent. " if details.is_signal_lost }}Last signal {{ details.last_signal_at | format_age }}
    </span>
  </div>
</div>
