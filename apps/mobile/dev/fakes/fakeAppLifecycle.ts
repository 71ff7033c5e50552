import type { AppLifecycle, LifecycleState } from '../../src/services/appLifecycle';
import type { Unsubscribe } from '../../src/services/types';

export class FakeAppLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  private readonly listeners = new Set<(state: LifecycleState) => void>();
  private state: LifecycleState = 'active';

  getState(): LifecycleState {
    return this.state;
  }

  subscribe(listener: (state: LifecycleState) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener(state));
  }
}
