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
  height: max(220px, 100vh - 500px);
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

.leaflet-tooltip.map-label-bottom {
  background: var(--blue-surface);
  color: var(--blue);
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
  font-size: 19px;
  line-height: 28px;
  font-weight: 800;
  letter-spacing: -0.01em;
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

.rider-phone {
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
  display: grid;
  gap: 8px;
}

.calls .list {
  gap: 6px;
  margin-top: 2px;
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
  align-items: flex-end;
  border-radius: 8px;
  background: var(--page);
}

.note .field {
  resize: none;
  field-sizing: content;
  max-height: 160px;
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

/* In a short window, the call form stays in view while the cards above it scroll. */
@media (min-width: 1100px) and (max-height: 800px) {
  .incident-response .column {
    gap: 6px;
  }

  .incident-response .card {
    padding-block: 12px;
  }

  .incident-response .value {
    font-size: 22px;
    line-height: 28px;
  }

  .call .tile {
    --icon-size: 16px;
    width: 26px;
    height: 26px;
  }

  #log-call-button {
    position: sticky;
    bottom: 0;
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
