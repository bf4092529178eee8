/*
 * A page cannot set env(safe-area-inset-*), so the insets of a phone with a camera cutout are
 * given to the element through which react-native-safe-area-context measures them.
 */
body > div[style*='safe-area-inset-top'] {
  padding-top: 54px !important;
  padding-bottom: 28px !important;
}

#root * {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
#root :is(input, textarea) {
  outline: none;
}

.system-overlay {
  position: fixed;
  inset: 0;
  z-index: 10000;
  color: #1c2429;
  font:
    600 16px system-ui,
    'Noto Sans',
    sans-serif;
  pointer-events: none;
}

.status-bar {
  position: relative;
  display: grid;
  grid-template-columns: 1fr 120px 1fr;
  align-items: center;
  height: 54px;
}

.status-bar > span {
  display: flex;
  gap: 5px;
  align-items: center;
  justify-content: center;
}

.system-overlay [data-text]::before {
  content: attr(data-text);
}

.camera-cutout {
  height: 34px;
  border-radius: 17px;
  background: #000;
}

.battery {
  display: flex;
  width: 20px;
  height: 8px;
  padding: 1.5px;
  border: 1px solid;
  border-radius: 4px;
}

.battery > span {
  border-radius: 2px;
  background: currentcolor;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}

.system-overlay:has(.lock-screen) {
  color: #fcfaf5;
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template-rows: 1fr auto auto;
  gap: 16px;
  padding: 96px 12px 32px;
  background: linear-gradient(#24363f, #2a6650);
  pointer-events: auto;

  & header {
    font-size: 20px;
    text-align: center;
  }
  & time {
    display: block;
    font-size: 88px;
    line-height: 1.1;
  }
  & > button {
    padding: 14px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
  }
  & .system-cards > small {
    text-align: center;
  }
}

.date-time-picker {
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: rgb(120 120 128 / 16%);
  color-scheme: light dark;
  font:
    17px system-ui,
    'Noto Sans',
    sans-serif;
}

.system-overlay[data-color-scheme='dark'] {
  color: #ece7db;
}
