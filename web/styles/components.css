/* One column of text under the brand. */
.page {
  min-height: 100dvh;
  padding: var(--space-lg);
}

.page > main {
  max-width: 42rem;
  margin: var(--space-xl) auto;
}

.contours {
  position: relative;
  isolation: isolate;
}

.contours::before {
  content: '';
  position: absolute;
  z-index: -1;
  inset: 0 0 auto;
  height: max(190px, 22vh);
  background: var(--color-contour);
  mask:
    url('../images/contours.svg') top right / auto 100% no-repeat,
    linear-gradient(to left, black 320px, transparent 540px);
  mask-composite: intersect;
  opacity: 0.8;
}

/* A logotype, so it keeps the mark's size when text grows. */
.brand {
  display: inline-flex;
  align-items: center;
  gap: var(--space-sm);
  font: 800 17px/22px var(--typeface);
  white-space: nowrap;
  vertical-align: top;
}

.notice {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  max-width: 21rem;
  margin: 8vh auto 0;
  text-align: center;
}

.notice::before {
  content: '';
  width: min(208px, 28vh);
  margin-bottom: var(--space-lg);
  aspect-ratio: 1;
  border: 5px solid var(--color-surface);
  border-radius: 50%;
  background: url('../images/landscape.svg') center / cover;
}

.notice p {
  text-wrap: balance;
  color: var(--color-text-muted);
}

.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: currentColor;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: 48px;
  padding: 0 var(--space-xl);
  border-radius: var(--radius-pill);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font: var(--font-body-strong);
  text-decoration: none;
}

.icon-button {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  flex: none;
  border-radius: var(--radius-pill);
  font-size: 21px;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  padding: 5px 10px;
  border-radius: var(--radius-pill);
  background: var(--color-surface-variant);
  color: var(--color-text-muted);
  font: var(--font-label);
}

.chip.accent {
  background: var(--color-accent-container);
  color: var(--color-accent);
}

.banner {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-md);
  background: var(--color-warning-container);
  font: var(--font-secondary);
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--color-primary);
  color: var(--color-on-primary);
  font: 700 17px var(--typeface);
}

/* A dl whose div children each hold a label and a large figure. */
.stats {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);
}

.stats > div {
  display: flex;
  flex-direction: column-reverse;
}

.stats dt {
  color: var(--color-text-muted);
  font: var(--font-label);
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.stats dd {
  font: var(--font-headline);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.stats small {
  margin: 0 0.2em 0 0.15em;
  color: var(--color-text-muted);
  font: var(--font-secondary-strong);
}

/* A fieldset whose labels each hold a radio button. */
.segmented {
  display: flex;
  flex: none;
  margin: 0;
  padding: 0;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-surface-variant);
}

.segmented label {
  position: relative;
  display: grid;
  place-items: center;
  min-width: 52px;
  min-height: 44px;
  border-radius: inherit;
  font: var(--font-secondary-strong);
}

.segmented input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.segmented label:has(:checked) {
  background: var(--color-primary);
  color: var(--color-on-primary);
}
