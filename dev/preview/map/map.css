.map {
  --primary: light-dark(#047857, #34d399);
  --on-primary: light-dark(#ffffff, #0b110d);
  --land: light-dark(#e9efe9, #18231d);
  --text: light-dark(#111827, #f9fafb);
  overflow: clip;
  background: var(--land);
  font: 13px Rubik-Medium;
}

.map,
.map-surface,
.map-background {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.map-surface {
  cursor: grab;
  touch-action: none;
}

.map-street {
  fill: none;
  stroke: light-dark(#ffffff, #26362d);
}

.map-park {
  fill: light-dark(#cdebd3, #16382a);
}

.map-water {
  fill: light-dark(#bfdcf5, #172b4d);
}

.map button {
  padding: 0;
  border: 0;
  font: inherit;
  cursor: pointer;
}

.map-anchor {
  position: absolute;
  top: 50%;
  left: 50%;
}

.map-anchor > * {
  position: absolute;
  box-sizing: border-box;
}

.map-anchor > :not(button) {
  pointer-events: none;
}

.map-circle {
  aspect-ratio: 1;
  translate: -50% -50%;
  border: 2px solid var(--primary);
  border-radius: 50%;
  background: rgb(16 185 129 / 20%);
}

.map .map-pin {
  top: -38px;
  left: -16px;
  width: 32px;
  height: 32px;
  rotate: 45deg;
  border-radius: 50% 50% 3px;
  background: radial-gradient(circle, var(--on-primary) 5px, var(--primary) 6px);
  box-shadow: 2px 2px 6px rgb(0 0 0 / 25%);
}

.map-label {
  top: 2px;
  max-width: 120px;
  translate: -50% 0;
  overflow: hidden;
  color: var(--text);
  text-overflow: ellipsis;
  text-shadow: 0 0 3px var(--land);
  white-space: nowrap;
}

.map .map-cluster {
  width: 40px;
  height: 40px;
  translate: -50% -50%;
  border-radius: 50%;
  background: var(--primary);
  box-shadow: 0 0 0 7px rgb(16 185 129 / 30%);
  color: var(--on-primary);
  font: 16px Rubik-SemiBold;
}

.map-zoom {
  position: absolute;
  top: calc(50% - 36px);
  right: 12px;
  display: grid;
  gap: 1px;
  overflow: hidden;
  border-radius: 12px;
  box-shadow: 0 2px 8px rgb(0 0 0 / 10%);
}

.map .map-zoom button {
  width: 36px;
  height: 36px;
  background: light-dark(#ffffff, #202e26);
  color: var(--text);
  font-size: 18px;
}
