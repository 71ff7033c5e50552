import type { Unsubscribe } from '../services/types';
import type { AppStore, RootState } from './store';

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Calls `listener` each time that the result of `selectValue` changes. */
export function watchState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) {
      listener(value, previousValue);
    }
  });
}

/** Resolves when `predicate` holds or `timeoutMs` has passed, whichever is first. */
export function waitForState(
  store: AppStore,
  predicate: (state: RootState) => boolean,
  timeoutMs: number,
): Promise<void> {
  if (predicate(store.getState())) {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = watchState(store, predicate, stopWaiting);

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
