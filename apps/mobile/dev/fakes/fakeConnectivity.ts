import type { Connectivity } from '../../src/services/connectivity';
import type { Unsubscribe } from '../../src/services/types';

/** Controls what the app is told. It does not block requests. */
export class FakeConnectivity implements Connectivity {
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private isOnline = true;

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => {
      this.listeners.delete(listener);
    };
  }

  refreshState(): void {
    this.listeners.forEach((listener) => listener(this.isOnline));
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.refreshState();
  }
}
