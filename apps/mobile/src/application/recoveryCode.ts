import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { api } from '../api/api';
import { readSecrets, updateSecrets } from '../store/secrets';
import { sessionChanged } from '../store/sessionSlice';
import { runMutation } from '../store/store';
import type { Runtime } from '../sync/runtime';
import { assertOnline } from './device';
import { useAppSelector, useRuntime } from './runtimeContext';

export async function getStoredRecoveryCode({ services }: Runtime): Promise<string | null> {
  return (await readSecrets(services.secureStorage)).recoveryCode;
}

/** Returns the result of `getCode`, or null while secure storage is being read. */
export function useRecoveryCode(
  getCode: (runtime: Runtime) => Promise<string | null>,
): string | null {
  const runtime = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  useEffect(() => {
    getCode(runtime).then(setRecoveryCode, showBoundary);
  }, [getCode, runtime, showBoundary]);
  return recoveryCode;
}

export function isReplacingRecoveryCode({ store }: Runtime): boolean {
  return store.getState().session.isReplacingRecoveryCode;
}

export function useIsReplacingRecoveryCode(): boolean {
  return useAppSelector((state) => state.session.isReplacingRecoveryCode);
}

/** Erases the old copy before any request, so that a lost response cannot leave a dead code. */
export async function startRecoveryCodeReplacement(runtime: Runtime): Promise<void> {
  assertOnline(runtime);
  await updateSecrets(runtime.services.secureStorage, { recoveryCode: null });
  runtime.store.dispatch(sessionChanged({ isReplacingRecoveryCode: true }));
  await runtime.saveState();
}

/** Returns the new code that awaits confirmation, and requests one when none is stored. */
export async function getReplacementRecoveryCode(runtime: Runtime): Promise<string> {
  const storedCode = await getStoredRecoveryCode(runtime);
  if (storedCode) {
    return storedCode;
  }
  const { recoveryCode } = await runMutation(
    runtime.store,
    api.endpoints.replaceRecoveryCode,
    undefined,
  );
  await updateSecrets(runtime.services.secureStorage, { recoveryCode });
  return recoveryCode;
}

export async function confirmRecoveryCodeReplacement({ store, saveState }: Runtime): Promise<void> {
  store.dispatch(sessionChanged({ isReplacingRecoveryCode: false }));
  await saveState();
}
