:root {
  --page: #f4f7fa;
  --card: #fff;
  --overlay: rgb(255 255 255 / 90%);
  --recessed: #e2e8f0;
  --text: #0f172a;
  --text-body: #334155;
  --text-muted: #526076;
  --hero: linear-gradient(135deg, #0f172a, #334155);
  --blue: #2563eb;
  --green-text: #166534;
  --green-fill: #dcfce7;
  --amber-text: #92400e;
  --amber-fill: #fef3c7;
  --overlay-shadow: 0 8px 24px rgb(15 23 42 / 14%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b0f1a;
    --card: #141926;
    --overlay: rgb(20 25 38 / 90%);
    --recessed: #273044;
    --text: #f1f5f9;
    --text-body: #c3cedd;
    --text-muted: #9aa9bf;
    --hero: linear-gradient(135deg, #1e293b, #334155);
    --blue: #9cc2ff;
    --green-text: #6ee7a0;
    --green-fill: #12352b;
    --amber-text: #fcd34d;
    --amber-fill: #3d2f12;
  }
}

body {
  position: relative;
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
  background: var(--page);
  color: var(--text);
  font-size: 0.9375rem;
  line-height: 1.35;
}

body:not(.is-live) .live-only {
  display: none;
}

:focus-visible {
  outline: 3px solid var(--blue);
  outline-offset: 2px;
}

.top-bar {
  position: absolute;
  z-index: 1;
  top: max(12px, env(safe-area-inset-top));
  right: 16px;
  left: 16px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 52px;
  padding: 0 16px 0 12px;
  border-radius: 12px;
  color: var(--text-muted);
}

.top-bar img {
  display: block;
}

.is-live .top-bar {
  background: var(--overlay);
  box-shadow: var(--overlay-shadow);
  backdrop-filter: blur(20px);
}

.map-area {
  position: relative;
  flex: 1;
  min-height: 200px;
}

/* The map continues under the panel's rounded corners. */
.map-area .map {
  position: absolute;
  inset: 0 0 -20px;
}

.map .leaflet-bottom {
  bottom: 20px;
}

.map .leaflet-control-zoom {
  display: none;
}

.map-button {
  position: absolute;
  right: 16px;
  bottom: 16px;
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border: 0;
  border-radius: 12px;
  background: var(--overlay);
  box-shadow: var(--overlay-shadow);
  color: var(--blue);
  cursor: pointer;
}

.map-button:active {
  background: var(--recessed);
}

.start-marker {
  border: 4px solid #0f172a;
  border-radius: 50%;
  background: #fff;
  box-shadow: 0 0 0 2px #fff;
}

.panel {
  position: relative;
  background: var(--card);
}

.is-live .panel {
  padding: 20px 16px max(16px, env(safe-area-inset-bottom));
  border-radius: 20px 20px 0 0;
  box-shadow: 0 -8px 32px rgb(15 23 42 / 14%);
}

body:not(.is-live) {
  justify-content: center;
  padding: 80px 16px;
}

body:not(.is-live) .panel {
  align-self: center;
  width: min(100%, 440px);
  padding: 24px;
  border-radius: 12px;
}

/* On a wide screen the panel floats over the map. */
@media (min-width: 720px), (min-width: 560px) and (orientation: landscape) {
  .is-live .top-bar,
  .is-live .panel {
    width: min(400px, 55vw);
  }

  .is-live .top-bar {
    top: 16px;
    left: max(16px, env(safe-area-inset-left));
  }

  .is-live .panel {
    position: absolute;
    top: 76px;
    left: max(16px, env(safe-area-inset-left));
    overflow-y: auto;
    max-height: calc(100% - 92px);
    padding: 16px;
    border-radius: 12px;
    box-shadow: var(--overlay-shadow);
  }

  .map-area .map {
    inset: 0;
  }

  .map .leaflet-bottom.leaflet-left {
    right: 56px;
    bottom: 4px;
    left: auto;
  }

  .map.leaflet-container .leaflet-control-zoom {
    display: block;
    overflow: hidden;
    margin: 16px;
    border: 0;
    border-radius: 12px;
    box-shadow: var(--overlay-shadow);
  }

  .map.leaflet-container .leaflet-control-zoom a {
    width: 48px;
    height: 44px;
    border: 0;
    background: var(--overlay);
    color: var(--text);
    font: 500 22px/44px "Inter Variable";
  }
}
