<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <meta name="csrf-token" content="{{ csrf_token() }}" />
    <title>Outrider response desk</title>
    <link rel="icon" href="{{ url_for('static', filename='mark.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='console.css') }}" />
    <script defer src="{{ url_for('static', filename='console.js') }}"></script>
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
