{% if state.status == "incident" %}
  {% include "share/incident.html" %}
{% elif state.status in ("riding", "no_signal") %}
  {% include "share/active.html" %}
{% else %}
  {% include "share/closed.html" %}
{% endif %}
