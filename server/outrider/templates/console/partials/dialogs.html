{% macro summary_line(label) -%}
  <div><span class="muted">{{ label }}:</span> {{ caller() }}</div>
{%- endmacro %}

{% macro outdated_notice() %}
  <p class="notice tone-amber" role="status" {{ "hidden" if is_unresolved or incident.status == "rescue_sent" }}>
    This incident has ended: {{ ui.status_badge(incident.status) }}
  </p>
{% endmacro %}

<dialog id="dispatch-dialog" class="dialog dialog-wide" aria-labelledby="dispatch-title">
  <div class="row">
    <h2 id="dispatch-title">{{ "Dispatch rescue" if is_unresolved else "Dispatch summary" }}</h2>
    {% call ui.copy_button("dispatch-summary", "Copy summary") %}Copy summary{% endcall %}
  </div>
  <p class="muted">
    {{ "Call the emergency service and give them this summary, then confirm. The rider is told that rescue is on its way."
      if is_unresolved else "For the emergency service." }}
  </p>
  {{ outdated_notice() }}
  <p class="notice tone-amber" {{ "hidden" if incident.is_covered }}>
    Outside the covered area: 112 may not reach the local emergency service.
  </p>
  <div class="summary" id="dispatch-summary" role="region" aria-label="Summary" tabindex="0">
    <div><strong>Motorcycle crash · Outrider reference {{ (incident.id | string)[:8] | upper }}</strong></div>
    {% call summary_line("Detected") %}
      {{ ui.local_time(incident.detected_at, "full") }}, impact {{ "%.1f" | format(incident.peak_g) }} g
    {% endcall %}
    {% if incident.place_label %}{% call summary_line("Place") %}{{ incident.place_label }}{% endcall %}{% endif %}
    {% call summary_line("Position") %}
      {{ ui.coordinates(incident) }} ({{ ui.dms_coordinates(incident) }}), {{ ui.accuracy(incident.accuracy_m) }}
    {% endcall %}
    {% if details.report and details.report.is_significant %}
      {% call summary_line("Phone’s latest position") %}
        {{ ui.coordinates(details.report) }}, {{ ui.accuracy(details.report.accuracy_m) }}, at
        {{ ui.local_time(details.report.received_at) }}
      {% endcall %}
    {% endif %}
    {% call summary_line("Rider") %}
      {{ ui.rider_name(rider) }}{{ ", " ~ rider.phone_e164 | format_phone_number if rider.phone_e164 and details.shows_phone_numbers }}
    {% endcall %}
    {% if incident.calls %}
      {% call summary_line("Calls") %}
        {% for call in incident.calls -%}
          {{ ui.local_time(call.at, "minutes") }} {{ "answered" if call.outcome == "answered" else "no answer" }}{{ ", " if not loop.last }}
        {%- endfor %}
      {% endcall %}
    {% endif %}
    {% if details.shows_medical_data and rider.blood_type %}
      {% call summary_line("Blood type") %}{{ rider.blood_type }}{% endcall %}
    {% endif %}
    {% if details.shows_medical_data and rider.medical_notes %}
      {% call summary_line("Medical notes") %}{{ rider.medical_notes }}{% endcall %}
    {% endif %}
  </div>
  <div class="dialog-actions">
    <button type="button" class="button button-centered" data-close-dialog>Back</button>
    <button type="button" class="button button-danger" data-post="{{ api_url }}/dispatch" data-payload="note"
      {{ "hidden" if not details.can_dispatch }}>Confirm dispatch {{ ui.icon("ambulance") }}</button>
  </div>
</dialog>

<dialog id="close-dialog" class="dialog" aria-labelledby="close-title">
  <h2 id="close-title">Is the rider OK?</h2>
  <p class="muted">
    Close only if you have spoken to <strong>{{ ui.rider_name(rider) }}</strong> and they need no help.
    No rescue will be sent, and this can’t be undone.
  </p>
  {{ outdated_notice() }}
  <div class="dialog-actions">
    <button type="button" class="button button-centered" data-close-dialog>Back</button>
    <button type="button" class="button button-primary" data-post="{{ api_url }}/close" data-payload="note"
      {{ "hidden" if not is_unresolved }}>Close incident {{ ui.icon("check") }}</button>
  </div>
</dialog>
