<div class="card">
  <h2 class="kicker">Contacts</h2>
  <ul class="list">
    {% for contact in details.contacts %}
      <li class="row row-wrap">
        <strong>{{ contact.name }}</strong>
        <a class="text-button" href="tel:{{ contact.phone_e164 }}">{{ contact.phone_e164 | format_phone_number }}</a>
      </li>
    {% else %}
      <li class="muted">
        {{ "This rider has added no contacts." if details.shows_phone_numbers else "Hidden 24 hours after an incident ends." }}
      </li>
    {% endfor %}
  </ul>
</div>
