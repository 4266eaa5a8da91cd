{% extends "console/base.html" %}
{% import "console/macros.html" as ui %}

{% block body %}
  <main class="auth">
    {{ ui.brand() }}
    <div class="card auth-card">{% block form %}{% endblock %}</div>
    <p class="muted">For operators only. Riders sign in with the app.</p>
  </main>
{% endblock %}
