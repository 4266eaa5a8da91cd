.workbench {
  display: flex;
  flex: 1;
  gap: 28px;
  justify-content: center;
  padding: 20px;
  background: #dbe1ea;
  color: #0f172a;
  font:
    13px/1.4 system-ui,
    sans-serif;
  overflow: auto;
}
.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 16px);
  min-height: 568px;
  border: 8px solid #0f172a;
  border-radius: 32px;
  background: #fff;
}
.workbench aside {
  flex: 0 1 360px;
  min-width: 240px;
  overflow-y: auto;
}
.workbench h1 {
  margin: 0;
  font-size: 18px;
}
.workbench h2 {
  margin: 16px 0 6px;
  color: #475569;
  font-size: 11px;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.workbench p {
  margin: 0;
  color: #475569;
}
.workbench [role="alert"] {
  color: #b91c1c;
}
.workbench a {
  color: #1d4ed8;
}
.workbench section > div {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.workbench :is(button, label, article) {
  padding: 8px 10px;
  border: 0;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}
.workbench button {
  font-weight: 600;
  cursor: pointer;
}
.workbench button:active {
  background: #dbeafe;
}
.workbench label {
  display: flex;
  align-items: center;
  gap: 6px;
}
.workbench :is(article, [type="range"]) {
  width: 100%;
  overflow-wrap: anywhere;
}
.workbench article strong {
  display: block;
}
