/* On a phone the map stays above the days, and from 900 px beside them. */
:root {
  --map-height: clamp(256px, 38vh, 352px);

  scroll-padding-top: calc(var(--map-height) + var(--space-lg));
}

.story {
  max-width: 46rem;
  margin: var(--space-xl) auto 0;
}

.story-map {
  position: sticky;
  z-index: 1;
  top: 0;
  height: var(--map-height);
  margin: 0 calc(-1 * var(--space-lg)) var(--space-xl);
  overflow: hidden;
}

.sketch {
  width: 100%;
  height: 100%;
  padding: var(--space-xxl);
  overflow: visible;
}

.sketch path {
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 4;
  vector-effect: non-scaling-stroke;
}

.story-map .map-controls {
  top: auto;
  right: var(--space-md);
  bottom: 28px;
}

.day-tabs {
  position: absolute;
  z-index: 3;
  top: var(--space-sm);
  left: 50%;
  display: flex;
  width: max-content;
  max-width: calc(100% - 2 * var(--space-md));
  overflow-x: auto;
  border: 2px solid var(--color-surface);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  scrollbar-width: none;
  translate: -50%;
}

.day-tabs button {
  flex: none;
  min-height: 44px;
  padding-inline: var(--space-lg);
  border-radius: var(--radius-pill);
  font: var(--font-secondary-strong);
  outline-offset: -3px;
}

.day-tabs [aria-pressed='true'] {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.day-marker {
  min-width: 26px;
  padding: 3px 4px;
  border: 2px solid var(--map-on-marker);
  border-radius: var(--radius-pill);
  background: var(--map-marker);
  color: var(--map-on-marker);
  font: var(--font-caption-strong);
  text-align: center;
  white-space: nowrap;
  pointer-events: none;
}

@media (max-height: 520px) and (max-width: 899px) {
  :root {
    scroll-padding-top: var(--space-lg);
  }

  .story-map {
    position: relative;
  }
}

@media (min-width: 900px) {
  :root {
    --map-height: min(100vh - 2 * var(--space-xl), 44rem);

    scroll-padding-top: var(--space-xl);
  }

  .story {
    display: flex;
    flex-direction: row-reverse;
    justify-content: center;
    gap: var(--space-xxl);
    max-width: none;
    margin-top: 40px;
  }

  .days {
    flex: 1 1 0;
    max-width: 46rem;
  }

  .story-map {
    top: var(--space-xl);
    flex: 0 0 44%;
    margin: 0;
    border-radius: var(--radius-xl);
  }

  .day-tabs {
    top: var(--space-lg);
  }
}
