.days {
  min-width: 0;
  margin: 0;
  padding: 0;
  list-style: none;
}

.day {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  padding: 0 0 40px 56px;
}

.day:not(:last-child)::before {
  content: '';
  position: absolute;
  top: 50px;
  bottom: 6px;
  left: 20px;
  width: 3px;
  border-radius: var(--radius-pill);
  background: var(--color-divider);
  transition: background-color 0.2s;
}

.day.selected::before {
  background: var(--map-track);
}

.day-number {
  position: absolute;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--color-surface-variant);
  color: inherit;
  font: 700 16px var(--typeface);
  text-decoration: none;
  transition:
    background-color 0.2s,
    color 0.2s;
}

.day.selected .day-number {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.day-heading {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: var(--space-sm) var(--space-lg);
}

.day-heading > div {
  flex: 3 1 16rem;
}

.day-heading .profile {
  flex: 1 1 9rem;
  min-width: 0;
  height: 48px;
}

.day time {
  color: var(--color-text-muted);
  font: var(--font-label);
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.day-stats {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs) var(--space-xl);
}

.day-stats dt {
  color: var(--color-text-muted);
  font: var(--font-caption);
}

.day-stats dd {
  font: var(--font-body-strong);
}

.day-stats small {
  margin-inline: 0.2em;
}

.note {
  font: var(--font-lead);
  white-space: pre-line;
}

.featured-photos,
.other-photos {
  display: grid;
  gap: 6px;
}

.featured-photos {
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  grid-template: repeat(2, minmax(0, 1fr)) / minmax(0, 1.8fr);
  aspect-ratio: 2.1;
}

.featured-photos > :first-child,
.featured-photos > :nth-child(2):last-child {
  grid-row: span 2;
}

.other-photos {
  grid-template-columns: repeat(auto-fill, minmax(5.5rem, 1fr));
}

.other-photos > * {
  aspect-ratio: 1;
}

.photo {
  position: relative;
  border-radius: var(--radius-md);
  background: var(--color-surface-variant);
}

@media (hover: hover) {
  .photo:hover img {
    filter: brightness(1.08);
  }
}

.photo:active {
  opacity: 0.7;
}

.photo img {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  object-fit: cover;
  transition: filter 0.2s;
}

.day summary {
  padding-block: 11px;
  color: var(--color-accent);
  font: var(--font-body-strong);
  cursor: pointer;
}
