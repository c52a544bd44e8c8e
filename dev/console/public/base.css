@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url(/assets/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url(/assets/fonts/Inter-SemiBold.ttf);
}

/* The app's palette, from src/theme. */
:root {
  color-scheme: light dark;
  --page: light-dark(#f5f6f8, #111317);
  --background: light-dark(#ffffff, #171a20);
  --surface: light-dark(#f5f6f8, #20252e);
  --surface-strong: light-dark(#eaedf0, #2b313d);
  --border: light-dark(#e5e7eb, #303744);
  --text: light-dark(#111317, #ffffff);
  --text-secondary: light-dark(#636872, #9ba1ac);
  --primary: light-dark(#303237, #d1aa67);
  --on-primary: light-dark(#ffffff, #171a20);
  --accent-text: light-dark(#86601c, #e2c183);
  --positive: light-dark(#0b7d4f, #3fc48c);
  --negative: light-dark(#c92a36, #ff7373);
  --warning: light-dark(#935600, #f0b850);
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
[hidden] {
  display: none !important;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    14px/20px Inter,
    sans-serif;
  font-feature-settings: 'calt' 0;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font-size: 22px;
  font-weight: 600;
  line-height: 28px;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 15px;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
a {
  color: inherit;
  text-decoration: none;
}

.secondary {
  color: var(--text-secondary);
  font-size: 13px;
}
.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.spread {
  justify-content: space-between;
}
.grow {
  flex: 1;
}
.stack {
  display: grid;
  gap: 8px;
}

.card {
  display: grid;
  align-content: start;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--background);
}

.badge {
  flex: none;
  padding: 3px 10px;
  border-radius: 8px;
  background: color-mix(in srgb, currentColor 10%, var(--background));
  font-size: 13px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}
.positive {
  color: var(--positive);
}
.negative {
  color: var(--negative);
}
.warning {
  color: var(--warning);
}
.token-logo {
  flex: none;
  width: 32px;
  height: 32px;
  border-radius: 50%;
}
