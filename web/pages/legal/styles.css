.legal {
  display: grid;
  gap: var(--space-md);
  line-height: 1.55;
}

.legal h1 {
  margin-top: var(--space-lg);
  font: var(--font-display);
}

.legal h2 {
  margin-top: var(--space-lg);
}

.legal :is(ul, ol) {
  display: grid;
  gap: var(--space-sm);
  margin: 0;
  padding-left: 1.5em;
}

.legal li::marker {
  color: var(--color-accent);
}

.legal .lead {
  padding: var(--space-lg);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
  font: var(--font-lead);
}

.legal-footer {
  margin-top: calc(2 * var(--space-xl));
  padding-top: var(--space-sm);
  border-top: 1px solid var(--color-divider);
  color: var(--color-text-muted);
  font: var(--font-secondary);
}

.legal-footer nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-lg);
  font: var(--font-secondary-strong);
}

.legal-footer a {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
}
