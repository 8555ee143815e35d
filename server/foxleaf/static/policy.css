.policy {
  display: grid;
  gap: 16px;
  max-width: 720px;
  margin: 0 auto 32px;
}

.policy section {
  display: grid;
  justify-items: start;
  gap: 12px;
  padding: 20px;
  border: 1.5px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

.policy h2 {
  font-size: 1.125rem;
}

.policy dt {
  font-weight: 700;
}

.policy dd + dt {
  margin-top: 12px;
}

.policy dd,
.policy section p {
  color: var(--text-muted);
}
