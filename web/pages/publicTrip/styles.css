@import '../../map/pageMap.css';
@import '../../photos/photoViewer.css';
@import './hero.css';
@import './days.css';
@import './map.css';

.column {
  width: 100%;
  max-width: 76rem;
  margin: 0 auto;
  padding-inline: clamp(var(--space-lg), 4vw, 48px);
}

.parity-1 {
  color: var(--map-track);
}

.parity-0 {
  color: var(--map-track-alternate);
}

.profile {
  flex: none;
  overflow: visible;
}

.profile path {
  fill: currentColor;
  fill-opacity: 0.55;
}

@media (prefers-color-scheme: dark) {
  .profile path {
    fill-opacity: 0.85;
  }
}

.profile .profile-line {
  fill: none;
  stroke: var(--color-text);
  stroke-linejoin: round;
  stroke-width: 1.25;
  vector-effect: non-scaling-stroke;
}

.withheld {
  color: var(--color-text-muted);
  font: var(--font-secondary);
}

.column .notice {
  margin-block: 48px;
}

.story-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: var(--space-xl);
  padding-block: var(--space-xxl);
  color: var(--color-text-muted);
  font: var(--font-secondary);
}

.story-footer a {
  padding-block: 13px;
  font: var(--font-secondary-strong);
}
