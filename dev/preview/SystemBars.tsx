import './SystemBars.css';

function BarLayer({ className }: { className: string }) {
  return (
    <div className={`system-bars ${className}`} dir="ltr" aria-hidden>
      <span className="system-bars-clock" />
      <svg className="system-bars-icons" width="56" height="13" fill="currentColor">
        <rect x="0" y="8" width="3" height="4" rx="1" />
        <rect x="5" y="6" width="3" height="6" rx="1" />
        <rect x="10" y="3" width="3" height="9" rx="1" />
        <rect x="15" y="1" width="3" height="11" rx="1" />
        <rect x="28.5" y="0.5" width="24" height="12" rx="4" fill="none" stroke="currentColor" />
        <rect x="30.5" y="2.5" width="17" height="8" rx="2" />
        <rect x="54" y="4.5" width="1.5" height="4" rx="0.75" />
      </svg>
      <span className="system-bars-home-indicator" />
    </div>
  );
}

/**
 * Draws a phone's status bar and home indicator. Its style sheet sets the safe-area insets.
 * react-native-web ignores `barStyle`, so the bars invert whatever is behind them, in grayscale.
 */
export function SystemBars() {
  return (
    <>
      <BarLayer className="invert" />
      <BarLayer className="desaturate" />
    </>
  );
}
