{% set EVENT_LABELS = {
  "detected": "Crash reported by the phone",
  "deadline_passed": "Countdown ran out",
  "escalated": "The phone asked for help",
  "cancelled": "Cancelled on the phone",
  "moved": "The phone moved",
  "call_unanswered": "Call not answered",
  "call_answered": "Call answered",
  "dispatched": "Rescue dispatched",
  "closed": "Closed, rider OK",
  "taken": "Taken",
  "released": "Released",
  "acknowledged": "Acknowledged",
  "note_added": "Note",
  "reminder_sent": "Unattended: all operators emailed",
} %}

<div class="card">
  <h2 class="kicker">Timeline and notes</h2>
  <ol class="list timeline" reversed>
    {% for entry in incident.timeline | reverse %}
      <li>
        <span class="muted">{{ ui.local_time(entry.at) }}</span>
        <div>
          <strong>{{ EVENT_LABELS[entry.event] }}</strong>
          {% if entry.operator_name %}<span class="muted">· {{ entry.operator_name }}</span>{% endif %}
          {% if entry.note %}<p class="user-text">{{ entry.note }}</p>{% endif %}
        </div>
      </li>
    {% endfor %}
  </ol>
</div>
