import type { AuthenticationResult, DeviceLock } from '../../src/services/deviceLock';

export class FakeDeviceLock implements DeviceLock {
  /** A pending promise simulates a prompt that is still open. */
  authenticationResult: AuthenticationResult | Promise<AuthenticationResult> = 'success';
  isAppSwitcherProtected = false;
  readonly promptMessages: string[] = [];

  async authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
    this.promptMessages.push(promptMessage);
    return this.authenticationResult;
  }

  async setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
    this.isAppSwitcherProtected = isEnabled;
  }
}
