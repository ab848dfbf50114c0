import type { PermissionSource, PermissionState } from '@/services/permission';

export class FakePermissionSource implements PermissionSource {
  permission: PermissionState = 'undetermined';
  /** The state that the next system prompt produces. */
  promptResult: PermissionState = 'granted';
  promptCount = 0;

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.permission;
  }
}
