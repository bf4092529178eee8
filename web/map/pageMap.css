@import 'maplibre-gl/dist/maplibre-gl.css';

.map.map {
  /* Labels on the map keep the size of the tiles' own, so that large text does not cover it. */
  --font-caption: 500 12px/16px var(--typeface);
  --font-caption-strong: 700 12px/16px var(--typeface);

  position: relative;
  height: 100%;
  background: var(--color-map-background);
  font: var(--font-caption);
  isolation: isolate;
}

.map-controls {
  position: absolute;
  z-index: 3;
  top: max(var(--space-lg), env(safe-area-inset-top));
  right: max(var(--space-lg), env(safe-area-inset-right));
  display: grid;
  gap: var(--space-sm);
}

.map-controls > div {
  border-radius: var(--radius-pill);
  background: var(--color-primary);
  color: var(--color-on-primary);
  box-shadow: var(--shadow-floating);
}

@media (pointer: coarse), (max-width: 599px) {
  .map-zoom {
    display: none;
  }
}

/* A page sets --map-bottom-inset to the height of whatever covers the map's bottom edge. */
.map-attribution {
  position: absolute;
  z-index: 3;
  right: var(--space-sm);
  bottom: calc(var(--map-bottom-inset, 0px) + var(--space-xs));
  padding: 0 6px;
  border-radius: var(--radius-sm);
  background: color-mix(in srgb, var(--color-map-label-halo) 80%, transparent);
  color: var(--color-map-label);
}

.map-logo {
  position: absolute;
  z-index: 3;
  bottom: calc(var(--map-bottom-inset, 0px) + var(--space-xs));
  left: var(--space-sm);
}

.map:has(.map-logo) .map-attribution {
  margin-left: 104px;
}

.map-unavailable {
  padding: 96px var(--space-xl);
  font: var(--font-body);
  text-align: center;
}

.position-dot {
  z-index: 2;
  width: 22px;
  height: 22px;
  border: 3px solid var(--map-on-marker);
  border-radius: 50%;
  background: var(--color-outline);
  box-shadow: var(--shadow-floating);
  pointer-events: none;
}

.position-dot.fresh {
  background: var(--map-position);
}

.position-dot.fresh::before {
  content: '';
  position: absolute;
  z-index: -1;
  inset: -16px;
  border-radius: 50%;
  background: var(--map-position-halo);
  animation: position-pulse 2s ease-out infinite;
}

@keyframes position-pulse {
  from {
    scale: 0.4;
  }
  60% {
    opacity: 1;
  }
  to {
    scale: 1.3;
    opacity: 0;
  }
}

.photo-pin {
  z-index: 1;
  width: 48px;
  height: 48px;
  padding: 3px;
  border-radius: var(--radius-md);
  background: var(--map-on-marker);
  box-shadow: var(--shadow-floating);
}

.photo-pin::before {
  content: '';
  position: absolute;
  top: calc(100% - 1px);
  left: calc(50% - 7px);
  border: 7px solid transparent;
  border-top-color: var(--map-on-marker);
}

.photo-pin img {
  display: block;
  width: 100%;
  height: 100%;
  border-radius: 9px;
  object-fit: cover;
}

.photo-pin span {
  position: absolute;
  top: -8px;
  right: -8px;
  min-width: 22px;
  padding: 3px 5px;
  border-radius: var(--radius-pill);
  background: var(--map-on-marker);
  color: var(--map-marker);
  box-shadow: var(--shadow-floating);
  font: var(--font-caption-strong);
  white-space: nowrap;
}
