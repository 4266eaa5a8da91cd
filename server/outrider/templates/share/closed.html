{% from "share/macros.html" import local_time, rider_heading %}
{% if state.status == "unavailable" %}
  <span class="icon-tile" data-icon="linkOff"></span>
  <h1 class="closed-title">This trip is no longer shared</h1>
  <p class="closed-text">
    The trip has ended or the link has expired. The rider can send you a new one next time they set off.
  </p>
{% else %}
  {% set has_arrived = state.status == "arrived" %}
  {% set detail %}{{ "Got there" if has_arrived else "Finished riding" }} at {{ local_time(state.ended_at) }}{% endset %}
  {{ rider_heading(state.rider_name, detail, "Arrived" if has_arrived else "Ended", "green" if has_arrived else "grey") }}
  <h2 class="closed-title">This trip is no longer shared</h2>
  <p class="closed-text">The position and the trail are hidden once a trip is over.</p>
{% endif %}
