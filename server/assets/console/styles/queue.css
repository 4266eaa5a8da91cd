/* The desk's left column. */
.desk {
  display: grid;
  grid-template: minmax(0, 1fr) / clamp(272px, 22vw, 360px) minmax(0, 1fr);
  gap: calc(2 * var(--gap));
  height: 100%;
}

.queue {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.queue-heading {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 6px;
  white-space: nowrap;
}

.queue-heading .caption {
  margin-left: auto;
}

.queue-card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px;
}

.queue-card .stack {
  gap: 2px;
}

.queue-card-new {
  background: color-mix(in srgb, var(--red-surface) 45%, var(--panel));
}

.queue-card[aria-current] {
  background: var(--selected);
}

.queue-timer {
  display: grid;
  flex: none;
  justify-items: end;
}

.queue-timer strong {
  font-size: 22px;
  line-height: 26px;
  font-weight: 900;
}

[aria-current] .queue-timer strong {
  color: var(--yellow);
}

.call-meter {
  display: flex;
  align-items: center;
  gap: 3px;
}

.call-meter i {
  width: 18px;
  height: 6px;
  border-radius: 3px;
  background: var(--pressed);
}

.call-meter i:last-of-type {
  margin-right: 6px;
}

.call-meter .filled {
  background: var(--amber-fill);
}

.recent {
  margin-top: 16px;
}

.recent .card {
  margin-top: 10px;
  padding: 6px;
}

.recent a {
  padding: 9px 10px;
  border-radius: 8px;
}

.recent .stack {
  gap: 0;
}

.recent a:hover,
.recent a[aria-current] {
  background: var(--selected);
}

@media (max-width: 799px) {
  .desk {
    grid-template: auto / minmax(0, 1fr);
  }
}
