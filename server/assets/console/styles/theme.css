/* Colours and text styles. */
:root {
  --page: #0b0f1a;
  --panel: #141926;
  --raised: #273044;
  --pressed: #334155;
  --selected: #1b2b52;
  --text: #f1f5f9;
  --muted: #9aa9bf;
  --yellow: #facc15;
  --amber-fill: #fbbf24;
  --blue-fill: #2563eb;
  --red-fill: #dc2626;
  --blue: #9cc2ff;
  --green: #6ee7a0;
  --amber: #fcd34d;
  --red: #fca5a5;
  --blue-surface: #172b54;
  --green-surface: #12352b;
  --amber-surface: #3d2f12;
  --red-surface: #451a20;
  --card-padding: 20px;
  --control-height: 52px;
  --gap: 12px;
}

@media (max-width: 1366px), (max-height: 800px) {
  :root {
    --card-padding: 16px;
    --control-height: 46px;
    --gap: 8px;
  }
}

* {
  scrollbar-width: thin;
  scrollbar-color: var(--pressed) transparent;
}

body {
  background: var(--page);
  color: var(--text);
  font-size: 15px;
  line-height: 20px;
  overflow-wrap: anywhere;
}

:where(h1, h2, h3, p, ol, ul, dl, dd, fieldset) {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 32px;
  line-height: 36px;
  font-weight: 900;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 21px;
  line-height: 28px;
  font-weight: 900;
  letter-spacing: -0.02em;
}

:where(a) {
  color: inherit;
  text-decoration: none;
}

:where(button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--blue);
  outline-offset: -2px;
}

[data-icon] {
  flex: none;
}

.value {
  font-size: 26px;
  line-height: 32px;
  font-weight: 900;
  letter-spacing: -0.02em;
}

.card-title {
  font-size: 17px;
  line-height: 22px;
  font-weight: 800;
  letter-spacing: -0.01em;
}

.kicker {
  color: var(--muted);
  font-size: 11px;
  line-height: 14px;
  font-weight: 800;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.unit {
  text-transform: none;
}

.caption {
  color: var(--muted);
  font-size: 13px;
  line-height: 18px;
}

.muted {
  color: var(--muted);
}

.muted strong {
  color: var(--text);
}

time,
.queue-timer,
.call-meter {
  font-variant-numeric: tabular-nums;
}

.user-text {
  white-space: pre-wrap;
}

.nowrap {
  white-space: nowrap;
}

.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* Keeps the end of a place name, which holds its town and country. */
.truncate-start {
  direction: rtl;
  text-align: left;
}

.text-red {
  color: var(--red);
}

.text-amber {
  color: var(--amber);
}

.text-green {
  color: var(--green);
}

.tone-red {
  background: var(--red-surface);
  color: var(--red);
}

.tone-amber {
  background: var(--amber-surface);
  color: var(--amber);
}

.tone-green {
  background: var(--green-surface);
  color: var(--green);
}

.tone-blue {
  background: var(--blue-surface);
  color: var(--blue);
}

.tone-neutral {
  background: var(--raised);
  color: var(--text);
}

.tone-primary {
  background: var(--blue-fill);
  color: #fff;
}

.tone-alarm {
  background: var(--red-fill);
  color: #fff;
}
