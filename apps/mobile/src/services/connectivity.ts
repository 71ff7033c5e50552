import type { Unsubscribe } from './types';

export interface Connectivity {
  /** Reports the current state and every change. Unknown reachability is reported as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  refreshState(): void;
}
