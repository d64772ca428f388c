.masthead,
main {
  padding-inline: max(16px, (100% - 60rem) / 2);
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 32px;
  padding-block: 12px;
  border-bottom: 1px solid var(--card-border);
  background: var(--card-background);
  color: var(--on-primary);
}

.masthead :is(a, button) {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  border-radius: 12px;
  outline-color: var(--card-accent);
}

.brand {
  gap: 4px;
  font: 600 1.375rem var(--title-font);
}

.sections,
.account {
  display: flex;
  align-items: center;
  gap: 4px;
}

.sections a {
  padding-inline: 16px;
  font-weight: 600;
}

.sections a:is(:hover, [aria-current='true']) {
  background: rgb(255 255 255 / 10%);
  color: var(--card-accent);
}

.account {
  gap: 16px;
  margin-inline-start: auto;
}

.account :is(a, button):hover {
  text-decoration: underline;
}

.reviewer-name {
  padding: 2px 12px;
  border: 1px solid rgb(255 255 255 / 25%);
  border-radius: 24px;
  color: var(--card-accent);
}

main {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding-block: 32px 64px;
}

main::before,
.card::before {
  content: '';
  position: absolute;
  inset: 0;
  mask: url('stars.svg'), linear-gradient(black, transparent);
  mask-composite: intersect;
}

main::before {
  z-index: -1;
  height: 140px;
  background: var(--accent);
  opacity: 0.12;
}

.card {
  position: relative;
  display: grid;
  place-content: center;
  justify-items: center;
  overflow: hidden;
  padding: 16px;
  border-radius: 24px;
  background: var(--card-background);
  color: var(--card-accent);
  font: 600 1.5rem/1.5 var(--title-font);
}

.card::before {
  background: var(--card-border);
  opacity: 0.22;
}

.card .mark {
  width: 88px;
}

.panel {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.status-view {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 56px 24px;
  text-wrap: balance;
  text-align: center;
}

.sign-in {
  display: grid;
  width: min(100%, 50rem);
  margin-inline: auto;
  padding: 8px;
  border-radius: 32px;
}

.columns {
  display: grid;
  align-items: start;
  gap: 16px;
}

@media (width >= 45rem) {
  .sign-in {
    grid-template-columns: 5fr 6fr;
    margin-top: 6vh;
  }

  .sign-in .mark {
    width: 220px;
  }

  .sign-in .form {
    padding: 40px 32px;
  }

  .columns {
    grid-template-columns: 20rem 1fr;
  }

  .columns .form {
    position: sticky;
    top: 16px;
  }
}

@media (width < 45rem) {
  .masthead {
    column-gap: 8px;
  }

  .reviewer-name {
    display: none;
  }

  .sections {
    order: 1;
    width: 100%;
  }

  .sections a {
    flex: 1;
  }
}
