.widget {
  display: grid;
  gap: 8px;
  padding: 12px;
  border-radius: 16px;
  background: var(--surface-muted);
}

.widget-row {
  display: flex;
  justify-content: space-around;
  gap: 4px;
}

.widget-row button {
  padding-inline: 8px;
}

.widget-row img {
  height: 80px;
}

.widget-header {
  justify-content: space-between;
}

.widget .widget-task {
  overflow: hidden;
  background: none;
  color: var(--text);
  text-align: start;
  text-overflow: ellipsis;
  white-space: nowrap;
}
