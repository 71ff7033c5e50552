/** Schedules the system task that fetches queued push messages while the app is closed. */
export interface BackgroundPolling {
  /** Idempotent. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
