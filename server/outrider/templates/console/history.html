{% extends "console/layout.html" %}
{% set section = "history" %}

{% macro filter_link(value, label) %}
  <a id="filter-{{ value or 'all' }}" class="chip" href="{{ url_for('console.show_history', status=value) }}"
    {% if status == value %}aria-current="true"{% endif %}>{{ label }}</a>
{% endmacro %}

{% block content %}
  <div class="page" id="history">
    <div class="row row-wrap">
      <h1>History</h1>
      <nav class="chips" aria-label="Outcome">
        {{ filter_link(none, "All") }}
        {% for value in ("rescue_sent", "closed_ok", "cancelled_movement", "cancelled_by_rider") %}
          {{ filter_link(value, ui.STATUS_BADGES[value][0]) }}
        {% endfor %}
      </nav>
    </div>
    {% if page.items %}
      <div class="card">
        <table class="table">
          <thead class="kicker">
            <tr><th>Detected</th><th>Rider</th><th>Place</th><th>Outcome</th><th>Calls</th><th>Resolved in</th><th>Operator</th></tr>
          </thead>
          <tbody>
            {% for item in page.items %}
              <tr id="history-{{ item.id }}">
                <td class="muted nowrap">{{ ui.local_time(item.detected_at, "date") }}</td>
                <td><a href="{{ ui.incident_url(item) }}"><strong>{{ ui.rider_name(item.rider) }}</strong></a></td>
                <td class="muted">{{ item.place_label or ui.coordinates(item) }}</td>
                <td>{{ ui.status_badge(item.status) }}</td>
                <td class="nowrap">{{ item.attempts }} of {{ MAX_CALL_ATTEMPTS }}</td>
                <td class="nowrap">{{ item.opened_at | format_timer(item.resolved_at) }}</td>
                <td class="muted">{{ item.operator.name if item.operator else "None" }}</td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
    {% else %}
      <div class="card page-fill">
        {{ ui.empty_state("history", "neutral", "Nothing with this outcome" if status else "No resolved incidents yet",
          "Try another outcome." if status else "Each incident is listed here once it is dispatched, closed or cancelled.") }}
      </div>
    {% endif %}
    {{ ui.pagination(page, "console.show_history", status=status) }}
  </div>
{% endblock %}
