.notification-group {
  display: grid;
  gap: 8px;
  margin-top: 4px;
  padding: 10px 12px;
  border-radius: 14px;
  background: var(--surface-muted);
}

.notification {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 8px;
  overflow-wrap: anywhere;
}
