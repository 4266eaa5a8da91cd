<div class="card rider">
  <div class="stack rider-wide">
    <h2 class="kicker">Rider’s phone</h2>
    {% if not details.shows_phone_numbers %}
      <p class="muted">Hidden 24 hours after an incident ends.</p>
    {% elif rider.phone_e164 %}
      <span class="row">
        <a class="value" id="rider-phone" href="tel:{{ rider.phone_e164 }}">{{ rider.phone_e164 | format_phone_number }}</a>
        {{ ui.copy_button("rider-phone", "Copy the phone number") }}
      </span>
    {% else %}
      <p><strong class="text-amber">No number on file.</strong> Try the contacts, and log each try as a call.</p>
    {% endif %}
  </div>
  {% if details.shows_medical_data %}
    <div class="stack">
      <h2 class="kicker">Blood type</h2>
      {% if rider.blood_type %}<strong class="value">{{ rider.blood_type }}</strong>{% else %}<p class="muted">Not given</p>{% endif %}
    </div>
    <div class="stack">
      <h2 class="kicker">Medical notes</h2>
      {% if has_long_notes %}
        <p class="text-amber">Shown above the map</p>
      {% else %}
        <p class="{{ 'user-text' if notes else 'muted' }}">{{ notes or "None given" }}</p>
      {% endif %}
    </div>
  {% else %}
    <div class="stack rider-wide">
      <h2 class="kicker">Medical information</h2>
      <p class="muted">{{ "Shown only while a rider needs help." if rider.consent_medical else "The rider hasn’t shared any." }}</p>
    </div>
  {% endif %}
</div>
