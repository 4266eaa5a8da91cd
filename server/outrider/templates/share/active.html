{% from "share/macros.html" import local_time, rider_heading %}
{% set has_signal = state.status == "riding" %}
{% set detail %}
  {%- if not state.position %}Waiting for the first position
  {%- elif town %}{{ "Near" if has_signal else "Last seen near" }} {{ town.name }}
  {%- else %}{{ "%.3f, %.3f" | format(state.position.lat, state.position.lon) }}{% endif -%}
{% endset %}

{{ rider_heading(state.rider_name, detail, "Riding", "green" if has_signal else "grey") }}

{% if not has_signal %}
  <div class="caution">
    <span data-icon="noSignal"></span>
    <p>
      <strong>No signal since <span data-last-update="time">over a minute ago</span></strong>
      This often happens in tunnels and mountains. The trail catches up when the phone reconnects.
    </p>
  </div>
{% endif %}

<dl class="figures">
  <div>
    <dt class="kicker">Last update</dt>
    <dd class="key-figure"><span data-last-update="value">–</span> <small data-last-update="unit"></small></dd>
  </div>
  <div>
    <dt class="kicker">Set off</dt>
    <dd>{{ local_time(state.started_at) }}</dd>
  </div>
  <div>
    <dt class="kicker">So far</dt>
    <dd>{{ ("%.1f" if state.distance_m < 99950 else "%.0f") | format(state.distance_m / 1000) }} <small>km</small></dd>
  </div>
</dl>

<p class="footnote"><span data-icon="lock"></span>Private link. Sharing stops when the trip ends.</p>
