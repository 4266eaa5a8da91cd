{% extends "console/desk.html" %}

{% block workspace %}
  {% set rider = incident.rider %}
  {% set is_unresolved = incident.resolved_at is none %}
  {# Beside the calls, long notes would push "Log call" out of view. #}
  {% set notes = rider.medical_notes if details.shows_medical_data else none %}
  {% set has_long_notes = notes and (notes | length > 60 or "\n" in notes) %}
  {% set api_url = url_for("console_api.get_incident", incident_id=incident.id) %}
  <div class="incident" id="incident-{{ incident.id }}">
    <div class="column incident-overview" role="region" aria-label="Incident" tabindex="0">
      {% include "console/partials/incident_header.html" %}
      {% if has_long_notes %}
        <div class="card stack" id="medical-notes">
          <h2 class="kicker">Medical notes</h2>
          <p class="user-text">{{ notes }}</p>
        </div>
      {% endif %}
      {% include "console/partials/location.html" %}
      <div class="card-pair">
        {% include "console/partials/contacts.html" %}
        {% include "console/partials/timeline.html" %}
      </div>
    </div>
    <div class="incident-response">
      <div class="column">
        {% include "console/partials/rider.html" %}
        {% include "console/partials/movement.html" %}
        {% include "console/partials/calls.html" %}
      </div>
      {% include "console/partials/resolution.html" %}
    </div>
    {% include "console/partials/dialogs.html" %}
  </div>
{% endblock %}
