.rows {
  list-style: none;
}

.rows > * + * {
  border-top: 1px solid var(--border);
}

.entry {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: start;
  gap: 16px;
  padding: 16px;
}

.entry .actions {
  align-self: center;
}

.entry-body {
  display: grid;
  gap: 4px;
}

.entry-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
}

.date-tile {
  display: grid;
  place-content: center;
  width: 4rem;
  height: 4.25rem;
  border-radius: 12px;
  background: var(--selected-background);
  color: var(--accent);
  font-size: 0.8125rem;
  text-align: center;
}

.date-tile strong {
  font-size: 1.5rem;
  line-height: 1.2;
}

.tag {
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--warning-surface);
  color: var(--warning);
  font-size: 0.8125rem;
}

.details {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
}

.details > div {
  display: flex;
  gap: 6px;
}

.details > div:first-child {
  width: 100%;
}

.details dt {
  color: var(--text-muted);
}

.hijri-date {
  display: inline-block;
}

.conflict .notice {
  border-radius: 0;
}

.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.pagination p {
  margin-inline-end: auto;
}

.tribe {
  display: grid;
  grid-template-columns: 1fr 1fr auto;
  align-items: center;
  gap: 12px;
  padding-block: 4px;
  padding-inline: 16px 4px;
}

.tribe[aria-current='true'] {
  background: var(--selected-background);
}

@media (width < 45rem) {
  .entry {
    grid-template-columns: auto minmax(0, 1fr);
    gap: 12px;
  }

  .entry .actions {
    grid-column: 1 / -1;
  }

  .date-tile {
    width: 3.25rem;
    height: 3.75rem;
  }
}
