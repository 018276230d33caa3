@import '../fonts.css';

:root {
  color-scheme: light dark;
  --page: light-dark(#dfe8e2, #060a07);
  --surface: light-dark(#ffffff, #15201a);
  --surface-muted: light-dark(#eef2f0, #202e26);
  --text: light-dark(#111827, #f9fafb);
  --text-muted: light-dark(#4b5563, #9ca3af);
  --primary: light-dark(#047857, #34d399);
  --tint: light-dark(#d1fae5, #064e3b);
  --on-tint: light-dark(#065f46, #a7f3d0);
  --danger: light-dark(#b91c1c, #fca5a5);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px Rubik-Regular,
    sans-serif;
}

.page {
  display: flex;
  box-sizing: border-box;
  min-height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 12px;
}

.phone {
  flex: none;
  border: 8px solid #1c2420;
  border-radius: 52px;
  background: #1c2420;
  box-shadow: 0 16px 48px rgb(0 0 0 / 20%);
}

.phone > iframe {
  display: block;
  border: 0;
  clip-path: inset(0 round 44px);
}

.panel {
  display: grid;
  width: 360px;
  height: 860px;
  align-content: start;
  gap: 12px;
  overflow-y: auto;
  scrollbar-width: thin;
}

header,
section {
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 20px;
}

section {
  background: var(--surface);
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font: 24px Rubik-ExtraBold;
}

h2 {
  font: 15px Rubik-SemiBold;
}

p {
  color: var(--text-muted);
}

a {
  color: var(--primary);
}

[role='alert'] {
  color: var(--danger);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

label {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 8px;
}

button,
select,
input:not([type='checkbox'], [type='radio']) {
  box-sizing: border-box;
  height: 34px;
  padding: 0 14px;
  border: 0;
  border-radius: 17px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
}

.row > input {
  min-width: 0;
  flex: 1;
}

input {
  accent-color: var(--primary);
}

button {
  background: var(--tint);
  color: var(--on-tint);
  font-family: Rubik-Medium;
  cursor: pointer;
}

button:is(:active, :disabled) {
  opacity: 0.6;
}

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
