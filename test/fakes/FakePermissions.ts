import { createEmitter } from '../../dev/createEmitter';
import type {
  PermissionName,
  PermissionService,
  SystemPermissionStatus,
} from '../../src/services/permissions';

export class FakePermissions implements PermissionService {
  /** The status that the next system prompt results in. */
  promptResult: SystemPermissionStatus = 'granted';
  readonly requestedNames: PermissionName[] = [];
  readonly openedSettings: PermissionName[] = [];
  private readonly statuses = new Map<PermissionName, SystemPermissionStatus>();
  private readonly changes = createEmitter();

  readonly onChange = this.changes.subscribe;

  async getStatus(name: PermissionName) {
    return this.statuses.get(name) ?? 'undetermined';
  }

  async requestPermission(name: PermissionName) {
    this.requestedNames.push(name);
    this.setStatus(name, this.promptResult);
    return this.promptResult === 'granted';
  }

  async openSettings(name: PermissionName) {
    this.openedSettings.push(name);
  }

  /** Models a change in the system's settings, followed by the return to the app. */
  setStatus(name: PermissionName, status: SystemPermissionStatus) {
    this.statuses.set(name, status);
    this.changes.emit();
  }
}
