import type {PermissionName, Permissions, PermissionStatus} from '../../src/services/permissions';

type PromptAnswer = Exclude<PermissionStatus, 'requestable'>;

export class FakePermissions implements Permissions {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    bluetooth: 'requestable',
    location: 'requestable',
    notifications: 'requestable',
  };
  /** What the runner answers when a `requestable` permission is requested. */
  readonly promptAnswers: Record<PermissionName, PromptAnswer> = {
    bluetooth: 'granted',
    location: 'granted',
    notifications: 'granted',
  };
  settingsOpenCount = 0;

  async check(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async request(name: PermissionName): Promise<PromptAnswer> {
    const status = this.statuses[name];
    const answer = status === 'requestable' ? this.promptAnswers[name] : status;
    this.statuses[name] = answer;
    return answer;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
