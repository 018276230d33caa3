/* A page cannot set env(safe-area-inset-*), so override the padding of the element that reads it. */
body:has(.system-bars) > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

.system-bars > * {
  position: fixed;
  z-index: 10000;
  color: white;
  pointer-events: none;
}

.invert > * {
  mix-blend-mode: difference;
}

.desaturate > * {
  mix-blend-mode: saturation;
}

/* Generated content is invisible to the end-to-end tests' text locators. */
.system-bars-clock::before {
  content: '9:41';
}

.system-bars-clock {
  top: 16px;
  left: 38px;
  font: 15px Rubik-SemiBold;
}

.system-bars-icons {
  top: 18px;
  right: 28px;
}

.system-bars-home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
