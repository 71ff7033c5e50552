import { useEffect } from 'react';

import { AppError } from '../errors';
import { runInBackground } from '../logger';
import type { AuthenticationResult } from '../services/deviceLock';
import { deviceChanged } from '../store/deviceSlice';
import { settingsChanged } from '../store/settingsSlice';
import type { AppStore } from '../store/store';
import { lockAppIfEnabled } from '../sync/deviceMonitor';
import type { Runtime } from '../sync/runtime';
import { useAppSelector, useRuntime } from './runtimeContext';

/** A traveler who stays away this long has left the app, not merely opened a picker. */
const MAX_SYSTEM_PROMPT_DURATION_MS = 5 * 60_000;

function changeSystemPromptCount(store: AppStore, increment: 1 | -1): void {
  const openSystemPromptCount = store.getState().device.openSystemPromptCount + increment;
  store.dispatch(deviceChanged({ openSystemPromptCount }));
}

/** Runs a picker, a permission prompt or the share sheet without triggering the app lock. */
export async function runSystemPrompt<Result>(
  { store }: Runtime,
  showPrompt: () => Promise<Result>,
): Promise<Result> {
  const startTime = Date.now();
  changeSystemPromptCount(store, 1);
  try {
    return await showPrompt();
  } finally {
    changeSystemPromptCount(store, -1);
    if (Date.now() - startTime > MAX_SYSTEM_PROMPT_DURATION_MS) {
      lockAppIfEnabled(store);
    }
  }
}

function authenticateOwner(runtime: Runtime): Promise<AuthenticationResult> {
  return runSystemPrompt(runtime, () =>
    runtime.services.deviceLock.authenticateOwner(runtime.i18n.t('appLock.prompt')),
  );
}

export async function unlockApp(runtime: Runtime): Promise<void> {
  runtime.store.dispatch(deviceChanged({ lockStatus: 'prompted' }));
  // Only the owner can remove the device's passcode, and doing so must not lock them out.
  if ((await authenticateOwner(runtime)) !== 'failed') {
    runtime.store.dispatch(deviceChanged({ lockStatus: 'unlocked' }));
  }
}

export async function setAppLockEnabled(
  runtime: Runtime,
  isAppLockEnabled: boolean,
): Promise<void> {
  const result = await authenticateOwner(runtime);
  if (result === 'failed') {
    throw new AppError('authentication_failed');
  }
  if (result === 'unavailable' && isAppLockEnabled) {
    throw new AppError('device_lock_unavailable');
  }
  runtime.store.dispatch(settingsChanged({ isAppLockEnabled }));
  await runtime.saveState();
  await runtime.services.deviceLock.setAppSwitcherProtection(isAppLockEnabled);
}

export function useIsAppLockEnabled(): boolean {
  return useAppSelector((state) => state.settings.isAppLockEnabled);
}

export function useIsAppLocked(): boolean {
  return useAppSelector((state) => state.device.lockStatus !== 'unlocked');
}

/** True while the app is locked, or is in the app switcher and about to be. */
export function useIsContentConcealed(): boolean {
  const isInAppSwitcher = useAppSelector(
    ({ device }) => device.lifecycleState !== 'active' && device.openSystemPromptCount === 0,
  );
  const isAppLockEnabled = useIsAppLockEnabled();
  return useIsAppLocked() || (isAppLockEnabled && isInAppSwitcher);
}

/** Opens the system prompt once each time that the locked app enters the foreground. */
export function useAutomaticUnlockPrompt(): void {
  const runtime = useRuntime();
  const shouldPrompt = useAppSelector(
    ({ device }) => device.lockStatus === 'locked' && device.lifecycleState === 'active',
  );
  useEffect(() => {
    if (shouldPrompt) {
      runInBackground('unlockApp', unlockApp(runtime));
    }
  }, [runtime, shouldPrompt]);
}
