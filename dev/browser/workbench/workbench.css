.workbench {
  --page: #ddd6c5;
  --surface: #fcfaf5;
  --control: #eae3d3;
  --text: #1c2429;
  --muted: #4c5860;
  --accent: #2a6650;
  --warning: #9a4a06;

  position: fixed;
  inset: 0;
  display: flex;
  gap: 40px;
  align-items: center;
  justify-content: center;
  padding: 0 24px;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.35 system-ui,
    'Noto Sans',
    sans-serif;
  accent-color: var(--accent);
}

@media (prefers-color-scheme: dark) {
  .workbench {
    --page: #0b0f11;
    --surface: #1b2226;
    --control: #2e393f;
    --text: #ece7db;
    --muted: #a9b3b9;
    --accent: #86c7a8;
    --warning: #f2a65a;
  }
}

.phone-frame {
  flex: none;
  padding: 11px;
  border-radius: 62px;
  background: #0c0f11;
  box-shadow:
    0 0 0 2px #59636a,
    0 24px 56px rgb(20 26 30 / 35%);

  & iframe {
    display: block;
    border: 0;
    border-radius: 51px;
  }
}

.panel {
  box-sizing: border-box;
  flex: 0 1 720px;
  height: min(100%, 900px);
  padding: 16px 0;
  overflow-y: auto;

  & h1 {
    margin: 0 0 14px;
    font-size: 24px;
  }
  & h1 span {
    color: var(--muted);
    font-weight: 400;
  }

  & section {
    display: grid;
    gap: 10px;
    margin-bottom: 14px;
    padding: 16px;
    border-radius: 16px;
    background: var(--surface);
    break-inside: avoid;
  }

  & h2 {
    display: flex;
    gap: 6px;
    align-items: center;
    margin: 0;
    color: var(--muted);
    font-size: 12px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  & p {
    margin: 0;
    color: var(--muted);
    overflow-wrap: anywhere;
  }
  & [role='alert'] {
    color: var(--warning);
  }
  & a {
    color: var(--accent);
    font-weight: 600;
  }
  & code,
  & output {
    color: var(--text);
    user-select: all;
  }

  & button {
    padding: 7px 12px;
    border: 0;
    border-radius: 16px;
    background: var(--control);
    color: inherit;
    font: inherit;
    font-weight: 600;
    text-align: center;
    white-space: nowrap;
    cursor: pointer;
  }

  & button:active {
    opacity: 0.6;
  }
  & button[aria-pressed='true'] {
    background: var(--text);
    color: var(--surface);
  }

  & [role='switch'] {
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    background: radial-gradient(circle, var(--muted) 7px, transparent 8px) left / 22px no-repeat
      var(--control);
    appearance: none;
    cursor: pointer;
  }

  & [role='switch']:checked {
    background: radial-gradient(circle, var(--surface) 8px, transparent 9px) right / 22px no-repeat
      var(--accent);
  }

  & .row {
    display: flex;
    gap: 8px;
    align-items: center;
    justify-content: space-between;
  }
  & .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
  & .buttons > * {
    flex: 1;
  }
  & .segments {
    display: flex;
    border-radius: 16px;
    background: var(--control);
  }
  & .figure {
    font-size: 28px;
    font-variant-numeric: tabular-nums;
    font-weight: 700;
  }
}

.panel-sections {
  columns: 320px;
  column-gap: 14px;
}
