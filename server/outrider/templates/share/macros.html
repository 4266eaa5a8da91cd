{% macro rider_heading(name, detail, badge, tone) %}
  <div class="rider">
    {% set words = name.split() %}
    <span class="avatar" aria-hidden="true">{{ words[0][0] }}{{ words[-1][0] if words | length > 1 }}</span>
    <div class="rider-text">
      <h1><bdi>{{ name }}</bdi></h1>
      <span class="badge badge-{{ tone }}">{{ badge }}</span>
      <p>{{ detail }}</p>
    </div>
  </div>
{% endmacro %}

{# The browser rewrites the text in the contact's time zone. #}
{% macro local_time(moment) -%}
  <time datetime="{{ moment.isoformat() }}">{{ moment.strftime("%H:%M %Z") }}</time>
{%- endmacro %}
