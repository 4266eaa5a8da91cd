/* The top bar, the banners and the toast. */
.shell {
  display: grid;
  grid-template: auto auto minmax(0, 1fr) / minmax(0, 1fr);
  height: 100vh;
}

.top-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 64px;
  padding: 0 16px 0 24px;
  background: var(--panel);
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: 16px;
}

.brand .kicker {
  margin-top: 4px;
}

.navigation {
  display: flex;
  gap: 4px;
  margin: 0 auto 0 28px;
}

.navigation a {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 40px;
  padding: 0 14px;
  border-radius: 8px;
  color: var(--muted);
  font-weight: 700;
  white-space: nowrap;
}

.navigation a:hover {
  color: var(--text);
}

.navigation a[aria-current] {
  background: var(--selected);
  color: var(--text);
}

.clock {
  flex: none;
  margin: 0 16px 0 12px;
  font-weight: 700;
}

.operator {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
  max-width: 240px;
  margin-right: 8px;
}

.operator strong {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  background: var(--raised);
  font-size: 12px;
  font-weight: 800;
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 6px 24px;
}

.banner p {
  flex: 1;
}

.banner .chip {
  background: var(--amber-fill);
  color: var(--page);
}

.toast {
  inset: auto 0 32px;
  max-width: 560px;
  margin: 0 auto;
  padding: 14px 20px;
  border: 0;
  border-radius: 12px;
  box-shadow: 0 8px 24px rgb(0 0 0 / 50%);
  font-weight: 700;
  pointer-events: none;
}

.content {
  padding: calc(2 * var(--gap));
}

.shortcuts {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 12px;
}

.shortcuts dd {
  text-align: right;
}

kbd {
  padding: 4px 8px;
  border-radius: 4px;
  background: var(--raised);
  font: inherit;
  font-size: 13px;
  font-weight: 700;
}

@media (max-height: 800px) {
  .top-bar {
    min-height: 52px;
  }
}

@media (max-width: 1099px) {
  .shell {
    height: auto;
    min-height: 100vh;
  }

  .top-bar {
    flex-wrap: wrap;
    padding-block: 6px;
  }

  .top-bar .brand .kicker,
  .operator strong {
    display: none;
  }
}
