/* The typeface and reset of both sites. */
@import "@fontsource-variable/inter/wght.css";

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  font-family: "Inter Variable", system-ui, sans-serif;
  font-weight: 500;
  -webkit-font-smoothing: antialiased;
}

button,
input,
select,
textarea {
  font: inherit;
}

[hidden] {
  display: none !important;
}

.icon {
  display: block;
  flex: none;
  width: var(--icon-size, 22px);
  height: var(--icon-size, 22px);
  fill: currentColor;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
