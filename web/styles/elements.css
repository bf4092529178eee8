:root {
  --typeface: 'Atkinson Hyperlegible Next', system-ui, sans-serif;
  -webkit-text-size-adjust: 100%;
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
p,
dl,
dd,
figure {
  margin: 0;
}

h1 {
  font: var(--font-headline);
}

h2 {
  font: var(--font-title);
}

h3 {
  font: var(--font-subtitle);
}

a {
  color: var(--color-accent);
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.4;
  cursor: default;
}

:focus-visible {
  outline: 3px solid var(--map-position);
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
