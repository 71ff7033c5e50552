/** `unavailable` means that the device has neither biometrics nor a passcode. */
export type AuthenticationResult = 'success' | 'failed' | 'unavailable';

export interface DeviceLock {
  authenticateOwner(promptMessage: string): Promise<AuthenticationResult>;
  /** Covers or uncovers the app's content in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
