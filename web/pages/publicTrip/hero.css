:root {
  --totals-overlap: 48px;
}

.hero {
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 56px;
  padding: max(var(--space-lg), env(safe-area-inset-top)) 0
    calc(var(--totals-overlap) + var(--space-xl));
  background: var(--map-marker);
  color: var(--media-on-scrim);
  isolation: isolate;
}

.hero.contours::before {
  height: 100%;
  background: var(--media-on-scrim);
  opacity: 0.16;
}

.hero:not(.contours) {
  min-height: clamp(22rem, 56vh, 32rem);
}

.hero-cover,
.hero:not(.contours)::after {
  position: absolute;
  z-index: -1;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.hero:not(.contours)::after {
  content: '';
  background: linear-gradient(transparent 15%, var(--media-scrim) 62%, #12171ae6);
}

.hero-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: space-between;
  gap: var(--space-sm);
}

.hero .brand,
.share {
  display: inline-flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: 48px;
  padding: 0 var(--space-lg) 0 var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  color: var(--color-text);
  box-shadow: var(--shadow-floating);
}

.share {
  padding-left: var(--space-lg);
  font: var(--font-body-strong);
}

.hero h1 {
  font: 800 clamp(min(2.25rem, 14vw), 1.2rem + 4vw, 4.25rem) / 1.08 var(--typeface);
  letter-spacing: -0.02em;
  text-wrap: balance;
}

.byline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-lg);
  margin-top: var(--space-md);
  font: var(--font-lead);
}

.byline > :first-child {
  font-weight: 700;
}

.totals {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-lg) 48px;
  margin-top: calc(-1 * var(--totals-overlap));
  padding: 20px clamp(var(--space-lg), 3vw, var(--space-xxl));
  border-radius: var(--radius-lg);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
}

.totals .stats {
  flex-wrap: wrap;
  justify-content: start;
  gap: var(--space-md) clamp(var(--space-xl), 3.5vw, 48px);
}

.totals .profile {
  flex: 1 1 12rem;
  min-width: 0;
  height: 56px;
}

/* The profile fills the cell beside the fifth figure. */
@media (max-width: 599px) {
  .totals {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(8rem, 100%), 1fr));
    gap: var(--space-md) var(--space-lg);
  }

  .totals .stats {
    display: contents;
  }

  .totals .profile {
    width: 100%;
    height: 44px;
  }

  .totals .withheld {
    grid-column: 1 / -1;
  }
}

@media (min-width: 900px) {
  .totals dd {
    font: var(--font-display);
  }
}
