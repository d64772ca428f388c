.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding-inline: 24px;
  border: 1px solid var(--border-strong);
  border-radius: 12px;
  font-weight: 600;
}

.button:hover {
  border-color: currentColor;
}

.button:active {
  scale: 0.98;
}

.button.filled {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.button.tinted {
  background: var(--selected-background);
  color: var(--accent);
}

.button.plain {
  padding-inline: 12px;
  color: var(--accent);
}

.button.plain:not(:hover) {
  border-color: transparent;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.form {
  display: grid;
  gap: 16px;
  padding: 24px 16px;
}

.field {
  display: grid;
  gap: 4px;
}

.field label {
  font-weight: 600;
}

.field input {
  width: 100%;
  min-height: 48px;
  padding-inline: 12px;
  border: 1px solid var(--border-strong);
  border-radius: 12px;
  font-size: 1rem;
}

.field input[aria-invalid='true'] {
  border-color: var(--danger);
}

.notice {
  display: flex;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 9%, var(--surface));
  font-weight: 600;
}

.segments {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  padding: 4px;
  border: 1px solid var(--border-strong);
  border-radius: 16px;
  background: var(--surface);
}

.segments a {
  display: flex;
  flex-wrap: wrap;
  place-content: center;
  align-items: center;
  gap: 0 8px;
  min-height: 44px;
  padding: 4px;
  border-radius: 12px;
  color: var(--text-muted);
  font-weight: 600;
  text-align: center;
}

.segments a:hover {
  color: var(--accent);
}

.segments a[aria-current='true'] {
  background: var(--selected-background);
  color: var(--accent);
}

.count {
  min-width: 1.5rem;
  padding-inline: 6px;
  border-radius: 12px;
  background: var(--selected-background);
  font-size: 0.8125rem;
}

[aria-current='true'] > .count {
  background: var(--primary);
  color: var(--on-primary);
}

@media (width < 45rem) {
  .segments {
    grid-auto-flow: row;
    grid-template-columns: repeat(3, 1fr);
  }

  .segments a {
    flex-direction: column;
  }

  .actions .button {
    flex: 1 0 auto;
  }
}
