{% macro notice(tone, icon_name, title) %}
  <div class="notice tone-{{ tone }}" role="status">
    {{ ui.icon(icon_name) }}
    <p><strong>{{ title }}</strong> {{ caller() }}</p>
  </div>
{% endmacro %}

<div class="incident-header">
  <div class="stack">
    <p class="kicker text-red">
      Crash detected {{ ui.local_time(incident.detected_at) }} · Impact
      {{ "%.1f" | format(incident.peak_g) }} <span class="unit">g</span>
    </p>
    <h1>{{ ui.rider_name(rider) }}</h1>
  </div>
  <div class="badges">
    {{ ui.status_badge(incident.status, **{"data-testid": "incident-status"}) }}
    {% if incident.is_covered %}
      <span class="badge tone-green">{{ ui.icon("shield") }} Covered area</span>
    {% else %}
      <span class="badge tone-amber">{{ ui.icon("warning") }} Outside covered area</span>
    {% endif %}
  </div>
</div>

<div class="notices">
  {% if is_unresolved or (incident.needs_acknowledgement and not incident.operator) %}
    {% set is_mine = incident.operator_id == operator.id %}
    <div class="notice {{ 'tone-neutral' if incident.operator else 'tone-red' }}" id="ownership">
      {{ ui.icon("operator" if incident.operator else "alarm") }}
      <p>
        {% if is_mine %}
          <strong>You have this incident.</strong>
        {% elif incident.operator %}
          <strong>{{ incident.operator.name }} has this incident.</strong>
        {% else %}
          <strong>Nobody has this incident.</strong> The alarm sounds until someone takes it.
        {% endif %}
      </p>
      <button type="button" id="ownership-button" class="chip {{ 'tone-alarm' if not incident.operator }}"
        data-post="{{ api_url }}/{{ 'release' if is_mine else 'take' }}"
        {% if not is_mine %}data-shortcut="KeyT" aria-keyshortcuts="Alt+T"{% endif %}>
        {{ "Release" if is_mine else "Take over" if incident.operator else "Take incident" }}
      </button>
    </div>
  {% endif %}
  {% if is_unresolved and not incident.is_covered %}
    {% call notice("amber", "warning", "No rescue was promised here.") %}
      You can still call and dispatch.
    {% endcall %}
  {% elif incident.needs_acknowledgement and incident.status == "rescue_sent" %}
    {% call notice("amber", "warning", "The phone has moved since the dispatch." if details.has_moved
      else "The alert was cancelled on the phone after the dispatch.") %}
      Rescue stays sent. Call the rider, and pass what you learn to the emergency service.
    {% endcall %}
  {% elif incident.needs_acknowledgement %}
    {% call notice("amber", "warning", "Cancelled because the phone moved." if details.has_moved
      else "Cancelled on the phone.") %}
      A passer-by may have the phone, or may have driven the rider away. Call before you acknowledge.
    {% endcall %}
  {% endif %}
</div>
