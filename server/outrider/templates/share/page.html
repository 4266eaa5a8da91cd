<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="format-detection" content="telephone=no" />
    <title>{{ page.title }} · Outrider</title>
    <link rel="icon" href="{{ url_for('static', filename='mark.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='share.css') }}" />
    <script defer src="{{ url_for('static', filename='share.js') }}"></script>
    <script type="application/json" id="initial-state">{{ page | tojson }}</script>
  </head>
  <body class="{{ 'is-live' if page.started_at }}">
    <header class="top-bar">
      <picture>
        <source srcset="{{ url_for('static', filename='logo-white.svg') }}" media="(prefers-color-scheme: dark)" />
        <img src="{{ url_for('static', filename='logo.svg') }}" alt="Outrider" width="103" height="26" />
      </picture>
      <span class="kicker live-only" id="connection-label">Live trip</span>
    </header>
    <section class="map-area live-only" aria-label="Map of the trip">
      <div class="map" id="map"></div>
      <button class="map-button" id="follow-button" type="button" aria-label="Centre on the rider" data-icon="locate" hidden></button>
    </section>
    <main class="panel" id="panel">
      <noscript><p class="notice live-only">Turn on JavaScript to see the map and live updates.</p></noscript>
      <p class="notice" id="notice" role="status"></p>
      <div class="panel-content" id="panel-content">{{ page.panel_html | safe }}</div>
    </main>
    <p class="visually-hidden" id="announcer" role="status"></p>
  </body>
</html>
