.panel-content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  overflow-wrap: anywhere;
}

.panel :where(h1, h2, p, dl, dd) {
  margin: 0;
}

.kicker,
.badge {
  font-size: 0.6875rem;
  font-weight: 800;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.notice:not(:empty) {
  margin-bottom: 14px;
  padding: 10px 12px;
  border-radius: 8px;
  background: var(--recessed);
  font-weight: 700;
}

.rider {
  display: flex;
  gap: 12px;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 50%;
  background: var(--hero);
  color: #fff;
  font-size: 1.0625rem;
  font-weight: 800;
  text-transform: uppercase;
}

.rider-text {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-content: center;
  align-items: center;
  justify-content: space-between;
  gap: 2px 8px;
  min-width: 0;
  color: var(--text-muted);
}

.rider-text p {
  width: 100%;
}

.rider h1 {
  color: var(--text);
  font-size: clamp(1.25rem, 6vw, 1.5rem);
  font-weight: 900;
  letter-spacing: -0.02em;
  line-height: 1.17;
}

.badge {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 5px 8px;
  border-radius: 4px;
}

.badge::before {
  content: "";
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentColor;
}

.badge-green {
  background: var(--green-fill);
  color: var(--green-text);
}

.badge-grey {
  background: var(--recessed);
  color: var(--text-body);
}

.figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 12px 8px;
  padding: 16px clamp(14px, 5vw, 20px);
  border-radius: 12px;
  background: var(--hero);
  color: #fff;
}

.figures dt {
  margin-bottom: 2px;
  color: #b6c2d4;
}

.figures dd {
  font-size: clamp(1.25rem, 6vw, 1.5rem);
  font-variant-numeric: tabular-nums;
  font-weight: 900;
  letter-spacing: -0.02em;
}

.figures small {
  font-size: 0.875rem;
  font-weight: 700;
  letter-spacing: 0;
}

.key-figure {
  color: #facc15;
}

.caution {
  display: flex;
  gap: 10px;
  padding: 12px;
  border-radius: 12px;
  background: var(--amber-fill);
  color: var(--amber-text);
  font-size: 0.8125rem;
}

.caution strong {
  display: block;
  font-size: 1.0625rem;
  font-weight: 800;
}

.footnote {
  --icon-size: 18px;
  display: flex;
  gap: 4px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.alert {
  --blue: #fff;
  --icon-size: 18px;
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 12px;
  background: linear-gradient(135deg, #dc2626, #991b1b);
  color: #fff;
}

.alert .kicker {
  display: flex;
  align-items: center;
  gap: 6px;
}

.alert h1 {
  font-size: clamp(1.375rem, 6.6vw, 1.625rem);
  font-weight: 900;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

.call-button {
  --icon-size: 24px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 64px;
  margin-top: 6px;
  padding: 0 20px;
  border-radius: 8px;
  background: #fff;
  color: #991b1b;
  font-size: 1.25rem;
  font-weight: 900;
  text-decoration: none;
}

.call-button:active {
  background: #fee2e2;
}

.position {
  display: grid;
  gap: 4px;
  padding: 0 4px;
}

.position .kicker {
  color: var(--text-muted);
}

.position-label {
  font-size: 1.0625rem;
  font-weight: 800;
  letter-spacing: -0.01em;
}

.position-coordinates {
  color: var(--text-body);
  font-size: 1.0625rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  user-select: all;
}

.icon-tile {
  --icon-size: 28px;
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 12px;
  background: var(--recessed);
  color: var(--text-body);
}

.panel .closed-title {
  margin-top: 6px;
  font-size: clamp(1.625rem, 8vw, 2rem);
  font-weight: 900;
  letter-spacing: -0.02em;
  line-height: 1.125;
}

.closed-text {
  color: var(--text-muted);
  font-size: 1rem;
  line-height: 1.45;
}
