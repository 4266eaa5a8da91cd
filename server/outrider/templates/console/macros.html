{% set STATUS_BADGES = {
  "open": ("Open", "red"),
  "calling": ("Calling", "amber"),
  "rescue_sent": ("Rescue sent", "red"),
  "cancelled_by_rider": ("Cancelled", "neutral"),
  "cancelled_movement": ("Movement", "blue"),
  "closed_ok": ("Rider OK", "green"),
} %}

{% macro icon(name) -%}
  <span data-icon="{{ name }}"></span>
{%- endmacro %}

{% macro brand() %}
  <div class="brand">
    <img src="{{ url_for('static', filename='logo-white.svg') }}" alt="Outrider" width="127" height="32" />
    <span class="kicker">Response desk</span>
  </div>
{% endmacro %}

{# The browser rewrites the text in the operator's time zone: see local-time.ts for the formats. #}
{% macro local_time(time, format="seconds") -%}
  <time datetime="{{ time.isoformat() }}" data-format="{{ format }}"></time>
{%- endmacro %}

{% macro status_badge(status) -%}
  {% set label, tone = STATUS_BADGES[status] %}
  <span class="badge tone-{{ tone }}"{{ kwargs | xmlattr }}>{{ label }}</span>
{%- endmacro %}

{% macro rider_name(rider) -%}
  {{ rider.display_name or "Unnamed rider" }}
{%- endmacro %}

{% macro coordinates(position) -%}
  {{ "%.5f, %.5f" | format(position.lat, position.lon) }}
{%- endmacro %}

{% macro dms_coordinates(position) -%}
  {{ position.lat | format_dms("NS") }} {{ position.lon | format_dms("EW") }}
{%- endmacro %}

{% macro accuracy(accuracy_m) -%}
  {{ "accuracy unknown" if accuracy_m >= UNKNOWN_ACCURACY_M else "within " ~ accuracy_m | format_distance }}
{%- endmacro %}

{% macro incident_url(incident) -%}
  {{ url_for("console.show_incident", incident_id=incident.id) }}
{%- endmacro %}

{% macro copy_button(source_id, label) %}
  <button type="button" class="text-button" data-copy="{{ source_id }}" aria-label="{{ label }}">
    {{ icon("copy") }}{{ caller() if caller }}
  </button>
{% endmacro %}

{% macro empty_state(icon_name, tone, title, text) %}
  <div class="empty-state">
    <span class="tile tile-large tone-{{ tone }}">{{ icon(icon_name) }}</span>
    <h2>{{ title }}</h2>
    <p class="muted">{{ text }}</p>
    {{ caller() if caller }}
  </div>
{% endmacro %}

{% macro pagination(page, endpoint) %}
  <div class="pagination">
    {% if request.args.cursor %}
      <a class="chip" href="{{ url_for(endpoint, **kwargs) }}">Back to newest</a>
    {% endif %}
    {% if page.next_cursor %}
      <a class="chip" href="{{ url_for(endpoint, cursor=page.next_cursor, **kwargs) }}">Older</a>
    {% endif %}
  </div>
{% endmacro %}
