{# Each poll merges #navigation and #content. The browser owns everything else on this page. #}
{% extends "console/base.html" %}
{% import "console/macros.html" as ui with context %}

{% macro navigation_link(name, label, endpoint, count=0, tone="neutral") %}
  <a id="navigation-{{ name }}" href="{{ url_for(endpoint) }}" {% if section == name %}aria-current="page"{% endif %}>
    {{ label }}
    {% if count %}<span class="count tone-{{ tone }}">{{ count }}</span>{% endif %}
  </a>
{% endmacro %}

{% block body %}
  <div class="shell" id="shell" data-timer-url="{{ url_for('console_auth.static', filename='poll-timer.js') }}">
    <header class="top-bar">
      {{ ui.brand() }}
      <nav id="navigation" class="navigation" aria-label="Sections">
        {{ navigation_link("desk", "Desk", "console.show_desk", queue | length, "alarm") }}
        {{ navigation_link("history", "History", "console.show_history") }}
        {{ navigation_link("support", "Support", "console.show_support", unanswered_count) }}
      </nav>
      <span id="connection-badge" class="badge badge-dot tone-neutral">Connecting</span>
      <time id="clock" class="clock"></time>
      <span class="operator">
        <span class="avatar" aria-hidden="true">{{ operator.name | format_initials }}</span>
        <strong>{{ operator.name }}</strong>
      </span>
      <button type="button" class="icon-button" data-open-dialog="shortcuts-dialog"
        aria-label="Keyboard shortcuts" title="Keyboard shortcuts">{{ ui.icon("keyboard") }}</button>
      <form id="sign-out-form" method="post" action="{{ url_for('console_auth.sign_out') }}">
        <input type="hidden" name="csrf_token" value="{{ csrf_token() }}" />
        <button class="icon-button" aria-label="Sign out" title="Sign out">{{ ui.icon("sign-out") }}</button>
      </form>
    </header>

    <section aria-label="Warnings">
      <div id="connection-banner" class="banner tone-alarm" role="alert" hidden>
        {{ ui.icon("offline") }}
        <p><strong>Connection lost.</strong> New incidents can’t reach you, and this page is out of date. Retrying every second.</p>
      </div>
      <div id="sound-banner" class="banner tone-amber" role="status" hidden>
        {{ ui.icon("muted") }}
        <p><strong>Your browser is blocking the alarm.</strong> You won’t hear a new incident.</p>
        <button type="button" class="chip">Turn sound on</button>
      </div>
      <p id="announcement" class="visually-hidden" role="alert"></p>
      <p id="toast" class="toast" role="status" popover="manual"></p>
    </section>

    <main id="content" class="content">{% block content %}{% endblock %}</main>
  </div>

  <dialog id="shortcuts-dialog" class="dialog" aria-labelledby="shortcuts-title">
    <h2 id="shortcuts-title">Keyboard shortcuts</h2>
    <dl class="shortcuts">
      <dt>Next incident</dt><dd><kbd>Alt</kbd> <kbd>↓</kbd></dd>
      <dt>Previous incident</dt><dd><kbd>Alt</kbd> <kbd>↑</kbd></dd>
      <dt>Take the incident</dt><dd><kbd>Alt</kbd> <kbd>T</kbd></dd>
      <dt>Choose a call’s outcome</dt><dd><kbd>Alt</kbd> <kbd>C</kbd></dd>
      <dt>Write a note</dt><dd><kbd>Alt</kbd> <kbd>N</kbd></dd>
      <dt>Save the note, or send the answer</dt><dd><kbd>Ctrl</kbd> <kbd>Enter</kbd></dd>
      <dt>Leave a text field, or close a dialog</dt><dd><kbd>Esc</kbd></dd>
    </dl>
    <button type="button" class="button button-centered" data-close-dialog>Done</button>
  </dialog>
{% endblock %}
