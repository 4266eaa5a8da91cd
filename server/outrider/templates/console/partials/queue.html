{% macro queue_card(item) %}
  {% set is_unresolved = item.resolved_at is none %}
  <a id="queue-{{ item.id }}" href="{{ ui.incident_url(item) }}" data-queue-link
    class="card queue-card {{ 'queue-card-new' if item.operator is none }}"
    {% if incident and incident.id == item.id %}aria-current="true"{% endif %}>
    <span class="row row-top">
      <span class="stack">
        <strong class="card-title truncate">{{ ui.rider_name(item.rider) }}</strong>
        <span class="caption truncate truncate-start"><bdi>{{ item.place_label or ui.coordinates(item) }}</bdi></span>
      </span>
      <span class="queue-timer">
        <strong>{{ item.opened_at | format_timer }}</strong>
        <span class="kicker">Waiting</span>
      </span>
    </span>
    <span class="row">
      {{ ui.status_badge(item.status) }}
      {% if is_unresolved %}
        <span class="call-meter caption">
          {% for n in range(1, MAX_CALL_ATTEMPTS + 1) %}<i {% if n <= item.attempts %}class="filled"{% endif %}></i>{% endfor %}
          {{ item.attempts }} of {{ MAX_CALL_ATTEMPTS }}
        </span>
      {% else %}
        <strong class="caption text-amber">{{ "New update" if item.status == "rescue_sent" else "Check on rider" }}</strong>
      {% endif %}
    </span>
    <span class="row caption">
      {% if item.operator is none %}
        <strong class="text-red">Not taken yet</strong>
      {% else %}
        <span class="truncate">With {{ "you" if item.operator.id == operator.id else item.operator.name }}</span>
      {% endif %}
      {% if not item.is_covered %}<strong class="text-amber nowrap">Not covered</strong>{% endif %}
    </span>
  </a>
{% endmacro %}

<div class="column" id="queue">
  <nav class="queue" aria-label="Open incidents">
    <div class="queue-heading">
      <h2>Open incidents</h2>
      <span class="count {{ 'tone-alarm' if queue else 'tone-neutral' }}">{{ queue | length }}</span>
      <span class="caption">Oldest first</span>
    </div>
    {% for item in queue %}
      {{ queue_card(item) }}
    {% else %}
      <p class="card muted">Nobody is waiting.</p>
    {% endfor %}
  </nav>
  <nav class="recent" aria-label="Last hour" {{ "hidden" if not recent_incidents }}>
    <h2 class="kicker">Last hour</h2>
    <div class="card">
      {% for item in recent_incidents %}
        <a id="recent-{{ item.id }}" class="row" href="{{ ui.incident_url(item) }}"
          {% if incident and incident.id == item.id %}aria-current="true"{% endif %}>
          <span class="stack">
            <strong class="truncate">{{ ui.rider_name(item.rider) }}</strong>
            <span class="caption">{{ ui.local_time(item.resolved_at, "minutes") }}</span>
          </span>
          {{ ui.status_badge(item.status) }}
        </a>
      {% endfor %}
    </div>
  </nav>
</div>
