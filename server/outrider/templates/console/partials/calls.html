{# The note keeps its position in the markup in every state, so a status change never replaces it. #}
{% set can_log_call = is_unresolved and incident.attempts < MAX_CALL_ATTEMPTS %}
<div class="card calls">
  <div class="row">
    <h2 class="kicker">Call attempts</h2>
    <span class="kicker" data-testid="call-count">{{ incident.attempts }} of {{ MAX_CALL_ATTEMPTS }}</span>
  </div>
  <ol class="list">
    {% for call in incident.calls %}
      {% set tone = "green" if call.outcome == "answered" else "amber" %}
      <li class="call">
        <span class="tile tile-small tone-{{ tone }}">{{ ui.icon("phone" if call.outcome == "answered" else "missed-call") }}</span>
        <strong>Call {{ call.n }}</strong>
        <span class="muted">{{ ui.local_time(call.at) }}</span>
        <strong class="call-outcome text-{{ tone }}">{{ "Answered" if call.outcome == "answered" else "No answer" }}</strong>
      </li>
    {% endfor %}
    {% if can_log_call %}
      <li class="call">
        <span class="tile tile-small tone-primary">{{ ui.icon("phone") }}</span>
        <strong>Call {{ incident.attempts + 1 }}</strong>
        {% if rider.phone_e164 %}<a class="call-outcome text-button" href="tel:{{ rider.phone_e164 }}">Call now</a>{% endif %}
      </li>
    {% elif not incident.calls %}
      <li class="muted">No call was logged.</li>
    {% endif %}
  </ol>
  <div class="call-form">
    <fieldset class="segments" {{ "hidden" if not can_log_call }}>
      <legend class="visually-hidden">Outcome of the call</legend>
      <label><input type="radio" name="outcome" value="no_answer" checked data-shortcut="KeyC" aria-keyshortcuts="Alt+C" />No answer</label>
      <label><input type="radio" name="outcome" value="needs_help" />Needs help</label>
      <label><input type="radio" name="outcome" value="rider_ok" />Rider OK</label>
    </fieldset>
    <div class="note">
      <textarea class="field" id="note-{{ incident.id }}" data-draft data-shortcut="KeyN" aria-keyshortcuts="Alt+N"
        aria-label="Note" placeholder="Add a note" rows="1" maxlength="{{ MAX_NOTE_LENGTH }}"></textarea>
      <button type="button" class="text-button" id="save-note-button" data-post="{{ api_url }}/notes"
        data-payload="note" data-draft-submit>Save note</button>
    </div>
    <button type="button" class="button button-primary" id="log-call-button" data-post="{{ api_url }}/calls"
      data-payload="call" data-attempt="{{ incident.attempts + 1 }}" {{ "hidden" if not can_log_call }}>
      Log call {{ ui.icon("arrow") }}
    </button>
  </div>
</div>
