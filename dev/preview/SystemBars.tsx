import './SystemBars.css';

/** Draws a phone's status bar and home indicator. Its style sheet sets the safe-area insets. */
export function SystemBars() {
  return (
    <div className="system-bars" aria-hidden>
      <div className="system-bars-clock" />
      <div className="system-bars-icons" />
      <div className="system-bars-home-indicator" />
    </div>
  );
}
