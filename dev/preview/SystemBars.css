/* A page cannot set env(safe-area-inset-*), so override the padding of the element that reads it. */
body:has(.system-bars) > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* react-native-web ignores `barStyle`, so each shape is black or white against its backdrop. */
.system-bars > * {
  position: fixed;
  z-index: 10000;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  pointer-events: none;
}

.system-bars-clock {
  top: 18px;
  left: 38px;
  width: 32px;
  height: 13px;
  mask-image: url('./statusBarClock.svg');
}

.system-bars-icons {
  top: 18px;
  right: 28px;
  width: 56px;
  height: 13px;
  mask-image: url('./statusBarIcons.svg');
}

.system-bars-home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}
