{% extends "console/auth_layout.html" %}

{% block form %}
  <h1>Check your email</h1>
  <p class="muted">
    If <strong>{{ email }}</strong> belongs to an operator, a code is on its way. It works for 10 minutes.
  </p>
  <form method="post" action="{{ url_for('console_auth.verify_code') }}">
    <input type="hidden" name="csrf_token" value="{{ csrf_token() }}" />
    <label class="kicker" for="code">Code</label>
    <input class="field field-code" id="code" name="code" inputmode="numeric" autocomplete="one-time-code"
      required autofocus {% if error %}aria-invalid="true" aria-describedby="form-error"{% endif %} />
    {% if error %}<p class="form-error" id="form-error" role="alert">{{ error }}</p>{% endif %}
    <button class="button button-primary">Sign in {{ ui.icon("arrow") }}</button>
  </form>
  <a class="text-button" href="{{ url_for('console_auth.show_sign_in') }}">Nothing arrived? Start again</a>
{% endblock %}
