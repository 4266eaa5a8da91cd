{% extends "console/layout.html" %}

{% block content %}
  <div class="page" id="not-found">
    <h1 class="visually-hidden">Not found</h1>
    <div class="card page-fill">
      {% call ui.empty_state("search", "neutral", "This is no longer here",
        "The link is wrong, or the rider has deleted their account.") %}
        <a class="chip" href="{{ url_for('console.show_desk') }}">Back to the desk</a>
      {% endcall %}
    </div>
  </div>
{% endblock %}
