import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@/services/permissions';

export class FakePermissions implements Permissions {
  /** What the user answers to every request. */
  answer: PermissionStatus = 'granted';
  openedSettingsCount = 0;
  private readonly requestedNames = new Set<PermissionName>();

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.answer === 'granted' && !this.requestedNames.has(name)
      ? 'undetermined'
      : this.answer;
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.add(name);
    return this.answer;
  }

  openSettings = async (): Promise<void> => {
    this.openedSettingsCount += 1;
  };
}
