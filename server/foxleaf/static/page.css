* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 1080px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 20px;
  background: var(--background);
  color: var(--text);
  font: 500 0.9375rem/1.5 var(--font-interface);
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
}

footer {
  padding: 32px 0;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}

footer strong {
  color: var(--text);
  letter-spacing: 0.08em;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 76px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.125rem;
  font-weight: 700;
}

.button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primary-container);
  color: var(--primary);
  font: 700 0.875rem var(--font-interface);
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.chip:active {
  transform: scale(0.98);
}

.button svg {
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-width: 2.5;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  max-width: 400px;
}

.chip {
  flex: auto;
  max-width: 132px;
  padding: 0 4px;
  border: 1.5px solid var(--border);
  background: var(--surface);
  color: var(--text);
  font-size: 0.8125rem;
}

.chip span {
  font-weight: 500;
}

.button-primary,
.chip[aria-current='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.hero {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 30%;
  align-items: center;
  gap: 16px 8px;
  padding: 20px;
  border-radius: 28px;
  background: var(--hero);
  color: var(--on-hero);
}

.hero h1 {
  margin: 4px 0 6px;
  font-size: clamp(1.625rem, 5vw, 2.5rem);
  line-height: 1.15;
  letter-spacing: -0.02em;
}

.hero img {
  width: 100%;
  height: auto;
}

.hero-text {
  font-size: clamp(0.8125rem, 2vw, 1rem);
}

.overline {
  color: var(--on-hero-accent);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.search {
  display: flex;
  grid-column: 1 / -1;
  gap: 6px;
  max-width: 560px;
  padding: 5px;
  border-radius: 18px;
  background: var(--surface);
}

.search input {
  flex: 1;
  min-width: 0;
  padding-left: 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--text);
  /* Below 1rem, iOS zooms the page when the field gets the focus. */
  font: 500 1rem var(--font-interface);
}

.search input::placeholder {
  color: var(--text-muted);
}

.actions {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
  margin-top: 8px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 400px;
  margin: auto;
  padding: 16px 0;
  text-align: center;
  overflow-wrap: anywhere;
}

.message img {
  margin-bottom: 8px;
  padding: 22px;
  border-radius: 50%;
  background: var(--primary-container);
  overflow: visible;
}

.message-heading {
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

.message p {
  margin-bottom: 8px;
  color: var(--text-muted);
}

@media (min-width: 720px) {
  .hero {
    grid-template-columns: minmax(0, 1fr) 200px;
    padding: 32px 40px;
  }

  .hero img {
    grid-area: 1 / 2 / 3;
  }

  .search {
    grid-column: 1;
  }
}
