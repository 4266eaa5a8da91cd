{% set incident = state.incident %}
<div class="alert" role="alert">
  <p class="kicker"><span data-icon="alert"></span>Crash alert</p>
  <h1><bdi>{{ state.rider_name }}</bdi> may have crashed</h1>
  <p>
    {% if incident.status == "rescue_sent" %}
      <strong>Rescue has been sent</strong> to the position below.
    {% elif not incident.is_covered %}
      <strong>Outside our covered area.</strong> We can’t promise rescue there. Call 112 and give the position below.
    {% elif incident.attempts %}
      <strong>Our rescue desk is calling the rider</strong> ({{ incident.attempts }} of 3 calls made). If there’s no answer, it sends rescue.
    {% else %}
      <strong>Our rescue desk has been alerted.</strong> It calls the rider, and sends rescue if there’s no answer.
    {% endif %}
  </p>
  <a class="call-button" href="tel:112">Call 112<span data-icon="phone"></span></a>
</div>

<div class="position">
  <h2 class="kicker">Position</h2>
  {% if incident.place_label %}<p class="position-label">{{ incident.place_label }}</p>{% endif %}
  <p class="position-coordinates">{{ "%.5f, %.5f" | format(incident.lat, incident.lon) }}</p>
  <p class="footnote">Last signal from the phone: <span data-last-update="time">unknown</span></p>
</div>
