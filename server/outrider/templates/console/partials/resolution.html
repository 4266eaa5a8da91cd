<div class="resolution">
  {% if is_unresolved %}
    <button type="button" class="button button-danger" id="dispatch-button" data-open-dialog="dispatch-dialog"
      {{ "disabled" if not details.can_dispatch }}>
      <span class="stack">
        Dispatch rescue
        <small>
          {% if not details.can_dispatch %}
            After 3 calls, or “Needs help”
          {% elif incident.has_event("call_answered") %}
            Answered, and help is needed
          {% else %}
            Three calls went unanswered
          {% endif %}
        </small>
      </span>
      {{ ui.icon("ambulance" if details.can_dispatch else "lock") }}
    </button>
    <button type="button" class="button" id="close-button" data-open-dialog="close-dialog">
      Close (rider OK) {{ ui.icon("check") }}
    </button>
  {% else %}
    {# The summary replaces Dispatch, so that a click aimed at Dispatch never acknowledges. #}
    {% if incident.status == "rescue_sent" or incident.needs_acknowledgement %}
      <button type="button" class="button" id="summary-button" data-open-dialog="dispatch-dialog">
        Dispatch summary {{ ui.icon("summary") }}
      </button>
    {% endif %}
    {% if incident.needs_acknowledgement %}
      <button type="button" class="button button-warning" id="acknowledge-button"
        data-post="{{ api_url }}/acknowledge" data-payload="note">Acknowledge {{ ui.icon("check") }}</button>
    {% elif queue %}
      <a class="button button-primary" id="next-link" href="{{ url_for('console.show_desk') }}">
        Next incident {{ ui.icon("arrow") }}
      </a>
    {% endif %}
  {% endif %}
</div>
