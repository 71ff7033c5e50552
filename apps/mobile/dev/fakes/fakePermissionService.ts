import type { PermissionStatus } from '../../src/services/types';

export type PermissionState = {
  status: PermissionStatus;
  /** The status after the system prompt, which appears only while `status` is `undetermined`. */
  promptAnswer: PermissionStatus;
};

/** The base class of the fakes whose capability needs a permission. */
export abstract class FakePermissionService {
  permission: PermissionState = { status: 'undetermined', promptAnswer: 'granted' };
  promptCount = 0;

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permission.status;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission.status === 'undetermined') {
      this.promptCount += 1;
      this.permission.status = this.permission.promptAnswer;
    }
    return this.permission.status;
  }
}
