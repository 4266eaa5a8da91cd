{% extends "console/layout.html" %}
{% set section = "support" %}
{% set answered = 1 if is_answered else none %}

{% block content %}
  <div class="support" id="support">
    <div class="column">
      <h1>Support</h1>
      <nav class="chips" aria-label="Message state">
        <a class="chip" href="{{ url_for('console.show_support') }}" {% if not is_answered %}aria-current="true"{% endif %}>To answer</a>
        <a class="chip" href="{{ url_for('console.show_support', answered=1) }}" {% if is_answered %}aria-current="true"{% endif %}>Answered</a>
      </nav>
      <nav class="queue" aria-label="Messages">
        {% for item in page.items %}
          <a id="message-{{ item.id }}" class="card queue-card"
            href="{{ url_for('console.show_support', message_id=item.id, answered=answered, cursor=request.args.get('cursor')) }}"
            {% if message and message.id == item.id %}aria-current="true"{% endif %}>
            <strong class="card-title truncate">{{ item.subject }}</strong>
            <span class="row caption">
              <span class="truncate">{{ ui.rider_name(item.rider) }}</span>
              <span class="nowrap">{{ item.created_at | format_age }}</span>
            </span>
          </a>
        {% else %}
          <p class="card muted">{{ "Nothing has been answered yet." if is_answered else "Nothing to answer." }}</p>
        {% endfor %}
      </nav>
      {{ ui.pagination(page, "console.show_support", answered=answered) }}
    </div>

    {% if message %}
      <article class="card column message" id="support-message-{{ message.id }}" tabindex="0">
        <div class="stack">
          <h2>{{ message.subject }}</h2>
          <p class="muted">
            {{ ui.rider_name(message.rider) }} · {{ message.rider.email }} · {{ ui.local_time(message.created_at, "date") }}
          </p>
        </div>
        <p class="user-text">{{ message.body }}</p>
        <div class="stack message-answer" {{ "hidden" if not message.answered_at }}>
          {% if message.answered_at %}
            <h3 class="kicker text-green">Answered {{ ui.local_time(message.answered_at, "date") }} by {{ message.answered_by }}</h3>
            <p class="user-text">{{ message.answer }}</p>
          {% endif %}
        </div>
        <div class="message-form" {{ "hidden" if message.answered_at }}>
          <label class="kicker" for="answer-{{ message.id }}">Your answer</label>
          <textarea class="field" id="answer-{{ message.id }}" data-draft rows="7" maxlength="4000"
            placeholder="Sent by email, with the rider’s message quoted below it"></textarea>
          <button type="button" class="button button-primary" data-payload="answer" data-draft-submit
            data-post="{{ url_for('console_api.answer_support_message', message_id=message.id) }}">
            Send answer {{ ui.icon("arrow") }}
          </button>
        </div>
      </article>
    {% else %}
      <div class="card" id="support-empty">
        {% if page.items %}
          {{ ui.empty_state("mail", "blue", "Choose a message", "Your answer goes to the rider by email.") }}
        {% else %}
          {{ ui.empty_state("mail", "neutral", "No messages here", "Questions that riders send from the app arrive in this inbox.") }}
        {% endif %}
      </div>
    {% endif %}
  </div>
{% endblock %}
