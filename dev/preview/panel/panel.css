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
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 12px;
}

.phone {
  position: relative;
  flex: none;
  padding: 8px;
  border-radius: 52px;
  background: var(--surface);
}

/* The frame is transparent until the app has loaded. */
.phone::before {
  position: absolute;
  display: grid;
  color: var(--text-muted);
  content: 'Starting the app…';
  inset: 0;
  place-items: center;
}

.phone > iframe {
  position: relative;
  display: block;
  max-height: calc(100vh - 40px);
  border: 0;
}

/* The bezel paints over the frame's corners, because Chromium may not clip composited layers. */
.phone::after {
  position: absolute;
  border: 8px solid light-dark(#1c2420, #35443b);
  border-radius: inherit;
  box-shadow: 0 0 0 12px var(--page);
  content: '';
  inset: 0;
  pointer-events: none;
}

.panel {
  display: grid;
  width: 380px;
  height: min(860px, 100%);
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
