/* Parts that several pages use. */
.card {
  padding: var(--card-padding);
  border-radius: 12px;
  background: var(--panel);
}

.column {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  min-width: 0;
  min-height: 0;
  overflow-y: auto;
}

.column > * {
  flex-shrink: 0;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-width: 0;
}

.row-top {
  align-items: flex-start;
}

.row-wrap {
  flex-wrap: wrap;
  row-gap: 0;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}

.list {
  display: grid;
  gap: 8px;
  list-style: none;
}

.badge {
  --icon-size: 16px;
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  height: 26px;
  padding: 0 8px;
  border-radius: 4px;
  font-size: 11px;
  font-weight: 800;
  letter-spacing: 0.12em;
  text-transform: uppercase;
  white-space: nowrap;
}

.badge-dot::before {
  content: "";
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentColor;
}

.count {
  display: inline-grid;
  flex: none;
  place-items: center;
  min-width: 24px;
  height: 24px;
  padding: 0 6px;
  border-radius: 4px;
  font-size: 13px;
  font-weight: 800;
}

.tile {
  --icon-size: 24px;
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 8px;
}

.tile-small {
  --icon-size: 18px;
  width: 32px;
  height: 32px;
}

.tile-large {
  --icon-size: 40px;
  width: 80px;
  height: 80px;
  border-radius: 20px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: var(--control-height);
  padding: 8px 20px;
  border-radius: 8px;
  background: var(--raised);
  font-size: 14px;
  font-weight: 800;
  letter-spacing: 0.12em;
  text-align: left;
  text-transform: uppercase;
}

.button .stack {
  gap: 0;
}

.button small {
  font-size: 13px;
  font-weight: 500;
  letter-spacing: 0;
  text-transform: none;
}

.button:focus-visible,
.chip:focus-visible {
  outline-color: #fff;
}

.button-centered {
  justify-content: center;
}

.button-primary {
  background: var(--blue-fill);
  color: #fff;
}

.button-warning {
  background: var(--amber-fill);
  color: var(--page);
}

.button-danger {
  background: var(--red-fill);
  color: #fff;
}

.button-danger:disabled {
  background: var(--red-surface);
  color: var(--red);
  cursor: not-allowed;
}

.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  height: 36px;
  padding: 0 14px;
  border-radius: 8px;
  font-size: 14px;
  font-weight: 700;
  white-space: nowrap;
}

.chip:not(.tone-alarm) {
  background: var(--raised);
  color: var(--text);
}

.chip[aria-current] {
  background: var(--blue-fill);
  color: #fff;
}

.chips,
.pagination {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.text-button {
  --icon-size: 20px;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 28px;
  min-height: 28px;
  color: var(--blue);
  font-weight: 700;
}

.icon-button {
  --icon-size: 20px;
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 8px;
}

.icon-button:hover {
  background: var(--pressed);
}

:is(.button, .chip, .text-button, .queue-card):hover:not(:disabled) {
  filter: brightness(1.1);
}

/* A lighter fill would take the white label's contrast below 4.5. */
:is(.button-primary, .button-danger):hover:not(:disabled) {
  filter: brightness(0.94);
}

:is(.button, .chip, .text-button, .icon-button):active:not(:disabled) {
  filter: brightness(0.85);
}

.field {
  display: block;
  width: 100%;
  min-height: 56px;
  padding: 10px 14px;
  border: 0;
  border-radius: 8px;
  background: var(--page);
  color: var(--text);
  resize: vertical;
}

.field::placeholder {
  color: var(--muted);
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 6px 6px 6px 16px;
  border-radius: 12px;
  font-size: 14px;
}

.notice.tone-neutral {
  background: var(--panel);
}

.notice p {
  flex: 1;
}

.empty-state {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  height: 100%;
  padding: 32px;
  text-align: center;
}

.empty-state h2 {
  margin-top: 12px;
  font-size: 26px;
}

.empty-state p {
  max-width: 380px;
  margin-bottom: 8px;
}

.dialog {
  flex-direction: column;
  gap: 16px;
  width: 480px;
  padding: 28px;
  border: 0;
  border-radius: 20px;
  background: var(--panel);
  color: var(--text);
  box-shadow: 0 8px 48px rgb(0 0 0 / 60%);
}

.dialog[open] {
  display: flex;
}

.dialog::backdrop {
  background: rgb(3 6 12 / 76%);
}

.dialog h2 {
  font-size: 26px;
}

.dialog-wide {
  width: 680px;
}

.dialog-actions {
  display: flex;
  gap: 8px;
}

.dialog-actions > :first-child {
  flex: 1;
}

.dialog-actions > :last-child {
  flex: 2;
}

@media (prefers-reduced-motion: no-preference) {
  .dialog,
  .toast,
  .auth-card {
    animation: rise 400ms ease-out;
  }
}

@keyframes rise {
  from {
    opacity: 0;
    translate: 0 14px;
  }
}
