import { parseRecoveryCode } from '@moonline/domain';

import { api } from '../api/api';
import type { Session } from '../api/generatedApi';
import { getRetryAfterMs, getValidValue } from '../errors';
import { loadUnsentState } from '../store/loadState';
import { readSecrets, updateSecrets, type Secrets } from '../store/secrets';
import { sessionChanged, type SessionState } from '../store/sessionSlice';
import { settingsChanged } from '../store/settingsSlice';
import { runMutation } from '../store/store';
import { unsentLoaded } from '../store/unsentSlice';
import type { Runtime } from '../sync/runtime';
import { getLanguage, setLanguage } from './language';
import { useAppSelector } from './runtimeContext';
import { endSession } from './signOut';
import { useCurrentTime } from './useCurrentTime';

type OnboardingStep = SessionState['onboardingStep'];

async function getStepAfterCodes({ services }: Runtime): Promise<OnboardingStep> {
  return (await services.location.getPermissionStatus()) === 'undetermined' ? 'location' : null;
}

async function startSession(
  runtime: Runtime,
  { token, account }: Session,
  codes: Pick<Secrets, 'recoveryCode' | 'previousRecoveryCode'>,
  onboardingStep: OnboardingStep,
): Promise<void> {
  const { services, store } = runtime;
  const travelerCode = account.code;
  await runtime.saveState();
  const unsent = await loadUnsentState(services.storage, travelerCode);
  await updateSecrets(services.secureStorage, { travelerCode, token, ...codes });
  endSession(runtime);
  store.dispatch(unsentLoaded(unsent));
  store.dispatch(
    api.util.upsertQueryEntries([{ endpointName: 'getAccount', arg: undefined, value: account }]),
  );
  store.dispatch(sessionChanged({ travelerCode, token, onboardingStep }));
  await runtime.saveState();
}

export async function beginAccount(runtime: Runtime): Promise<void> {
  const secrets = await readSecrets(runtime.services.secureStorage);
  const { recoveryCode, ...session } = await runMutation(
    runtime.store,
    api.endpoints.beginAccount,
    { language: getLanguage(runtime) },
  );
  const previousRecoveryCode = secrets.recoveryCode ?? secrets.previousRecoveryCode;
  await startSession(runtime, session, { recoveryCode, previousRecoveryCode }, 'codes');
}

async function requestRecovery(
  { store, saveState }: Runtime,
  recoveryCode: string,
): Promise<Session> {
  try {
    return await runMutation(store, api.endpoints.recoverAccount, { recoveryCode });
  } catch (error) {
    const lockDurationMs = getRetryAfterMs(error);
    if (lockDurationMs > 0) {
      store.dispatch(settingsChanged({ recoveryLockedUntil: Date.now() + lockDurationMs }));
      await saveState();
    }
    throw error;
  }
}

export async function recoverAccount(runtime: Runtime, typedCode: string): Promise<void> {
  const recoveryCode = getValidValue(parseRecoveryCode(typedCode));
  const session = await requestRecovery(runtime, recoveryCode);
  await startSession(
    runtime,
    session,
    { recoveryCode, previousRecoveryCode: null },
    await getStepAfterCodes(runtime),
  );
  await setLanguage(runtime, session.account.language);
}

export async function completeOnboardingStep(runtime: Runtime): Promise<void> {
  const { store } = runtime;
  const isCodesStep = store.getState().session.onboardingStep === 'codes';
  store.dispatch(
    sessionChanged({ onboardingStep: isCodesStep ? await getStepAfterCodes(runtime) : null }),
  );
  await runtime.saveState();
}

/** Returns a recovery code that this phone kept for an account other than the current one. */
export async function getOfferedRecoveryCode({ services, store }: Runtime): Promise<string | null> {
  const { recoveryCode, previousRecoveryCode } = await readSecrets(services.secureStorage);
  return store.getState().session.token
    ? previousRecoveryCode
    : (recoveryCode ?? previousRecoveryCode);
}

/** Returns the whole seconds until recovery may be tried again, or 0. */
export function useRecoveryLockSeconds(): number {
  const lockedUntil = useAppSelector((state) => state.settings.recoveryLockedUntil);
  const currentTime = useCurrentTime(1000);
  return Math.max(0, Math.floor((lockedUntil - currentTime.getTime()) / 1000));
}
