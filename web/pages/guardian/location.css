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
