{% extends "console/layout.html" %}
{% set section = "desk" %}

{% block content %}
  <div class="desk" id="desk">
    {% include "console/partials/queue.html" %}
    {% block workspace %}
      <div class="card desk-empty" id="desk-empty">
        <h1 class="visually-hidden">Response desk</h1>
        {{ ui.empty_state("shield", "green", "All clear",
          "No rider needs help right now. Keep this page open: a new incident appears here and sounds the alarm.") }}
      </div>
    {% endblock %}
  </div>
{% endblock %}
