{% extends "console/auth_layout.html" %}

{% block form %}
  <h1>Sign in</h1>
  <p class="muted">We’ll email you a six-digit code.</p>
  <form method="post" action="{{ url_for('console_auth.request_code') }}">
    <input type="hidden" name="csrf_token" value="{{ csrf_token() }}" />
    <label class="kicker" for="email">Email</label>
    <input class="field" id="email" name="email" type="email" value="{{ email }}" autocomplete="email"
      required autofocus {% if error %}aria-invalid="true" aria-describedby="form-error"{% endif %} />
    {% if error %}<p class="form-error" id="form-error" role="alert">{{ error }}</p>{% endif %}
    <button class="button button-primary">Send code {{ ui.icon("arrow") }}</button>
  </form>
{% endblock %}
