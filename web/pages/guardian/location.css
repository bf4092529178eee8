.location {
  position: relative;
  overflow: hidden;
  margin-top: var(--space-md);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
}

.location:has(#location:empty) {
  display: none;
}

.location-map {
  --map-position: var(--color-danger);
  --map-position-halo: color-mix(in srgb, var(--color-danger) 35%, transparent);
  height: clamp(200px, 26vh, 340px);
}

.location-map .map-controls {
  top: var(--space-md);
  right: var(--space-md);
}

.location-details {
  display: grid;
  justify-items: start;
  gap: var(--space-xs);
  padding: var(--space-md) var(--space-lg);
}

.coordinates {
  display: flex;
  align-items: center;
  justify-content: space-between;
  justify-self: stretch;
  font: var(--font-title);
  font-variant-numeric: tabular-nums;
}

.coordinates .icon-button {
  flex: none;
  margin: -12px -12px -12px 0;
  color: var(--color-accent);
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 2px var(--space-md);
  margin: 0;
  padding: 0;
  font: var(--font-secondary-strong);
}

.facts li {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
}

.facts li::before {
  color: var(--color-text-muted);
}

.maps-link {
  padding: 0 var(--space-lg);
  font: var(--font-secondary-strong);
}

.location-map:not([hidden]) + #location .maps-link {
  position: absolute;
  top: var(--space-md);
  left: var(--space-md);
  box-shadow: var(--shadow-floating);
}

/* On a wide window, the map takes its own column beside the summary and the steps. */
@media (width >= 60rem) {
  .guardian:has(.location-map:not([hidden])) > header,
  .guardian.page:has(.location-map:not([hidden])) > main {
    max-width: 68rem;
  }

  main:has(.location-map:not([hidden])) {
    display: grid;
    grid-template:
      'connection connection' auto
      'summary location' auto
      'actions location' auto
      'footer location' 1fr / 26rem minmax(0, 1fr);
    align-items: start;
    column-gap: var(--space-xxl);
  }

  #connection {
    grid-area: connection;
  }

  #summary {
    grid-area: summary;
  }

  #actions {
    grid-area: actions;
  }

  footer {
    grid-area: footer;
  }

  .location:has(.location-map:not([hidden])) {
    grid-area: location;
    margin-top: 0;
  }

  .location-map {
    height: clamp(340px, 62vh, 620px);
  }
}
