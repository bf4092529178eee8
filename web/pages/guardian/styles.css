@import '../../map/pageMap.css';
@import './icons.css';
@import './location.css';

.guardian > header,
.guardian.page > main {
  max-width: 32rem;
  margin: 0 auto;
}

.guardian > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  margin-bottom: var(--space-lg);
}

.chip.danger {
  background: var(--color-danger-container);
  color: var(--color-danger);
}

.chip.danger::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentColor;
}

#connection .banner {
  margin-bottom: var(--space-md);
}

#summary {
  display: grid;
  gap: var(--space-xs);
}

#summary p,
.steps li,
.conditions p,
form p,
footer {
  color: var(--color-text-muted);
}

strong {
  color: var(--color-text);
}

.emblem {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin: var(--space-xl) 0 var(--space-md);
  border-radius: 50%;
  background: var(--color-accent-container);
  color: var(--color-accent);
  font-size: 34px;
}

.emblem.muted {
  background: var(--color-surface-variant);
  color: var(--color-text-muted);
}

#actions {
  display: grid;
  gap: var(--space-md);
  margin-top: var(--space-lg);
}

.steps {
  display: grid;
  gap: var(--space-md);
  margin: 0;
  padding: 0;
  font: var(--font-secondary);
  list-style: none;
}

.steps li {
  position: relative;
  padding-left: 2.5rem;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  position: absolute;
  top: 0.4rem;
  left: 0;
  display: grid;
  place-items: center;
  width: 1.75rem;
  height: 1.75rem;
  border-radius: 50%;
  background: var(--color-primary);
  color: var(--color-on-primary);
  font: var(--font-secondary-strong);
}

.steps strong {
  display: block;
  font: var(--font-body-strong);
}

.conditions {
  padding: var(--space-lg);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
}

.conditions ul {
  display: grid;
  gap: var(--space-sm);
  margin: var(--space-sm) 0 var(--space-md);
  padding-left: 1.25rem;
}

.conditions li::marker {
  color: var(--color-accent);
}

.conditions p,
form p,
footer {
  font: var(--font-secondary);
}

form {
  display: grid;
  gap: var(--space-sm);
  margin-top: var(--space-xs);
  text-align: center;
}

form .button {
  min-height: 56px;
}

.button.outlined {
  border: 1.5px solid var(--color-outline);
  background: none;
  color: var(--color-text);
}

.confirmation {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-lg);
  background: var(--color-accent-container);
}

.confirmation::before {
  color: var(--color-accent);
}

footer {
  margin-top: var(--space-xl);
  padding-top: var(--space-lg);
  border-top: 1px solid var(--color-divider);
}

summary {
  padding: var(--space-md) 0;
  color: var(--color-accent);
  font: var(--font-secondary-strong);
  cursor: pointer;
}
