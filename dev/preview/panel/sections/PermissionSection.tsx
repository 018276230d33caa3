import { useSyncExternalStore } from 'react';
import { PERMISSION_NAMES, type PermissionStatus } from '../../../../src/services/permissions';
import { PanelSection, type SectionProps } from '../PanelSection';

export function PermissionSection({ services: { permissions } }: SectionProps) {
  const statuses = useSyncExternalStore(permissions.onChange, permissions.getStatuses);

  return (
    <PanelSection title="Permissions">
      {PERMISSION_NAMES.map((name) => (
        <div key={name} className="row">
          <label htmlFor={`permission-${name}`}>
            {name.charAt(0).toUpperCase() + name.slice(1)}
          </label>
          <select
            id={`permission-${name}`}
            value={statuses[name]}
            onChange={({ target }) => permissions.setStatus(name, target.value as PermissionStatus)}
          >
            <option value="undetermined">Not asked</option>
            <option value="granted">Granted</option>
            <option value="denied">Denied</option>
          </select>
        </div>
      ))}
      <p>This section stands in for the system’s Settings.</p>
    </PanelSection>
  );
}
