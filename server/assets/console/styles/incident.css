/* The selected incident: its overview, and the column of actions. */
.incident {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) clamp(348px, 26vw, 440px);
  gap: calc(2 * var(--gap));
}

.incident-overview {
  container-type: inline-size;
}

.incident-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 8px 16px;
}

.badges {
  display: flex;
  gap: 8px;
  margin-bottom: 4px;
}

.notices {
  display: grid;
  gap: 8px;
}

.notices:not(:has(*)) {
  display: none;
}

/* Fills the first screen, apart from the header, the place and the top of the timeline. */
.map-frame {
  position: relative;
  height: max(220px, 100vh - 540px);
  overflow: hidden;
  border-radius: 12px;
}

#map-slot,
.incident-map {
  height: 100%;
}

.map-controls {
  position: absolute;
  top: 12px;
  right: 12px;
  border-radius: 12px;
  background: var(--raised);
}

.leaflet-tooltip.map-label {
  padding: 3px 8px;
  border: 0;
  border-radius: 4px;
  background: var(--red-surface);
  box-shadow: none;
  color: var(--red);
  font-size: 11px;
  font-weight: 800;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.leaflet-tooltip.map-label::before {
  display: none;
}

.place {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 16px 24px;
}

.place-name {
  font-size: 17px;
  line-height: 24px;
  font-weight: 800;
  letter-spacing: -0.01em;
}

.place .text-button {
  margin-block: -2px;
}

.card-pair {
  display: grid;
  flex-grow: 1;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  gap: var(--gap);
}

.card-pair .list {
  margin-top: 10px;
  font-size: 14px;
}

.timeline li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 12px;
}

.incident-response {
  display: grid;
  grid-template-rows: minmax(0, 1fr) auto;
  gap: var(--gap);
}

.rider {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: var(--gap) 24px;
}

.rider-wide {
  grid-column: 1 / -1;
}

a.value:hover {
  color: var(--blue);
}

.movement {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: var(--gap);
}

.movement .stack {
  gap: 2px;
}

.movement .card-title {
  font-size: 16px;
}

.calls {
  display: flex;
  flex-direction: column;
  flex-grow: 1;
}

.call-form {
  display: flex;
  flex-direction: column;
  flex-grow: 1;
  gap: 8px;
  padding-top: 8px;
}

.calls .list {
  gap: 6px;
  margin-top: 10px;
}

.call {
  display: flex;
  align-items: center;
  gap: 10px;
}

.call-outcome {
  margin-left: auto;
  font-size: 14px;
}

.segments {
  display: flex;
  min-width: 0;
  padding: 4px;
  border: 0;
  border-radius: 8px;
  background: var(--page);
}

.segments label {
  position: relative;
  flex: 1;
  padding: 8px 0;
  border-radius: 6px;
  color: var(--muted);
  font-size: 14px;
  font-weight: 700;
  text-align: center;
  white-space: nowrap;
}

.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: 6px;
  appearance: none;
  cursor: pointer;
}

.segments label:has(:checked) {
  background: var(--pressed);
  color: var(--text);
}

.note {
  display: flex;
  flex-grow: 1;
  align-items: flex-end;
  border-radius: 8px;
  background: var(--page);
}

.note .field {
  align-self: stretch;
  resize: none;
}

.note .text-button {
  margin: 0 12px 6px 8px;
  font-size: 13px;
}

.resolution {
  display: grid;
  gap: 8px;
}

.summary {
  display: grid;
  gap: 6px;
  padding: 16px 20px;
  overflow-y: auto;
  border-radius: 12px;
  background: var(--page);
}

@container (max-width: 520px) {
  .place,
  .card-pair {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (min-width: 1100px) and (max-height: 760px) {
  .incident-response {
    --card-padding: 12px;
    --control-height: 42px;
    --gap: 6px;
  }

  .incident-response .value {
    font-size: 22px;
    line-height: 28px;
  }

  .calls .list {
    gap: 2px;
    margin-top: 4px;
  }

  .call .tile {
    --icon-size: 16px;
    width: 26px;
    height: 26px;
  }

  .call-form {
    gap: 6px;
    padding-top: 4px;
  }

  .segments label {
    padding: 5px 0;
  }

  .note .field {
    min-height: 40px;
    padding-block: 8px;
  }

  .resolution {
    grid-auto-flow: column;
    grid-auto-columns: 4fr 3fr;
  }

  .resolution .button {
    padding: 6px 12px;
    font-size: 12px;
    line-height: 16px;
    letter-spacing: 0.04em;
  }

  .resolution small {
    font-size: 12px;
  }

  .resolution [data-icon] {
    display: none;
  }
}

@media (max-width: 1099px) {
  .incident {
    grid-template: auto / minmax(0, 1fr);
  }

  .map-frame {
    height: 320px;
  }
}
