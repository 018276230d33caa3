import { useSyncExternalStore } from 'react';
import { FONT_SCALE_KEY, getFontScale } from '../../fontScale';
import { PanelSection, type SectionProps } from '../PanelSection';

export function DeviceSection({ services: { network }, restartApp }: SectionProps) {
  const isOnline = useSyncExternalStore(network.onConnectivityChange, network.isOnline);

  function setLargeText(isLarge: boolean) {
    localStorage.setItem(FONT_SCALE_KEY, isLarge ? '2' : '1');
    restartApp();
  }

  return (
    <PanelSection title="Device">
      <div className="row">
        <label>
          <input
            type="checkbox"
            checked={!isOnline}
            onChange={() => network.setOnline(!isOnline)}
          />
          Offline
        </label>
        <label>
          <input
            type="checkbox"
            defaultChecked={getFontScale() > 1}
            onChange={(event) => setLargeText(event.target.checked)}
          />
          200%&nbsp;text
        </label>
        <button onClick={restartApp}>Restart the app</button>
      </div>
    </PanelSection>
  );
}
