import { useSyncExternalStore } from 'react';
import { PanelSection, type SectionProps } from '../PanelSection';

export function DeviceSection({ services: { network }, restartApp }: SectionProps) {
  const isOnline = useSyncExternalStore(network.onConnectivityChange, network.isOnline);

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
        <button onClick={restartApp}>Restart the app</button>
      </div>
    </PanelSection>
  );
}
