/* The colours are the app's theme tokens. */
:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #0c1c20);
  --surface: light-dark(#ffffff, #12262b);
  --border: light-dark(#dfe7e9, #22393f);
  --border-strong: light-dark(#c2d2d5, #33515a);
  --text: light-dark(#13262c, #e5eff0);
  --text-muted: light-dark(#566a6f, #9fb5ba);
  --accent: light-dark(#0f4552, #7cc4d2);
  --primary: light-dark(#0f4552, #236c7b);
  --on-primary: #ffffff;
  --selected-background: light-dark(#e4eef0, #17343b);
  --selected-border: light-dark(#a9c8ce, #2f5a64);
  --danger: light-dark(#b42318, #f07a6e);
  --warning: light-dark(#94570a, #e2a54a);
  --success: light-dark(#1e6b45, #7fcfa2);
  --warning-surface: light-dark(#fdf6e8, #33280f);
  --card-background: #0f4552;
  --card-border: #d9b871;
  --card-accent: #e6cb8f;
  --title-font: 'Noto Naskh Arabic', serif;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.6 'IBM Plex Sans Arabic',
    sans-serif;
}

h1 {
  font: 600 1.75rem/1.5 var(--title-font);
}

h2 {
  font: 600 1.375rem/1.55 var(--title-font);
}

strong {
  font-weight: 600;
}

bdi {
  overflow-wrap: anywhere;
}

a,
button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
}

button {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.caption {
  font-size: 0.8125rem;
}

.muted {
  color: var(--text-muted);
}

.danger {
  color: var(--danger);
}

.warning {
  color: var(--warning);
}

.success {
  color: var(--success);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.icon {
  display: block;
  flex: none;
  width: 1.1em;
  height: 1.6em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.mark {
  width: 40px;
  aspect-ratio: 1;
  background: var(--card-border);
  mask: url('mark.svg') center / contain no-repeat;
}
