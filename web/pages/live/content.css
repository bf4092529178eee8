.summary,
.summary-details,
.details {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
}

.summary {
  gap: var(--space-md);
}

.details:empty {
  display: none;
}

/* A live region must stay rendered to be announced, so its gap is cancelled instead. */
#connection:empty {
  margin-top: calc(-1 * var(--space-md));
}

.identity {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.identity h1 {
  font: var(--font-title);
  font-weight: 800;
}

.identity p,
.hint {
  color: var(--color-text-muted);
  font: var(--font-secondary);
}

.panel h2 {
  font: var(--font-body-strong);
}

.summary-details h2 {
  margin-top: var(--space-xs);
}

/* Large text or large figures wrap. The divider that starts a row is clipped. */
.panel .stats {
  flex-wrap: wrap;
  gap: var(--space-sm) calc(2 * var(--space-md));
  overflow: clip;
}

.panel .stats > div {
  position: relative;
  flex: 1 1 5rem;
  min-width: fit-content;
}

.panel .stats > div::before {
  content: '';
  position: absolute;
  inset: 0 auto 0 calc(-1 * var(--space-md));
  border-left: 1px solid var(--color-divider);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.chips .chip {
  gap: 3px;
  padding-left: var(--space-sm);
}

.skeleton {
  height: 88px;
  border-radius: var(--radius-md);
  background: var(--color-surface-variant);
}

.gallery {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: var(--space-sm);
}

.gallery button {
  position: relative;
  min-height: 96px;
  overflow: hidden;
  border-radius: var(--radius-md);
  background: var(--color-surface-variant);
}

.gallery > :last-child:nth-child(3n + 1) {
  grid-column: span 3;
}

.gallery > :last-child:nth-child(3n + 2) {
  grid-column: span 2;
}

.gallery button > * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.gallery span {
  display: grid;
  place-items: center;
  background: var(--media-scrim);
  color: var(--media-on-scrim);
  font: var(--font-title);
}

.profile text {
  fill: var(--color-text-muted);
  /* In the units of the viewBox, which has room for no more. */
  font: 500 12px var(--typeface);
}

.profile line {
  stroke: var(--color-divider);
  stroke-dasharray: 3 3;
}

.profile stop {
  stop-color: var(--map-track);
}

.profile-line {
  fill: none;
  stroke: var(--map-track-casing);
  stroke-width: 1.5;
  stroke-linejoin: round;
}

@media (prefers-color-scheme: dark) {
  .profile-line {
    stroke: var(--map-track);
  }
}

.panel-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
  margin-top: auto;
}

.panel-footer p {
  flex: 1 1 10rem;
  color: var(--color-text-muted);
  font: var(--font-caption);
}
