import type { KeyValueStorage } from '../services/keyValueStorage';
import type { Services } from '../services/services';
import { INITIAL_DEVICE_STATE } from './deviceSlice';
import { readDocument } from './documents';
import { readSecrets } from './secrets';
import { SIGNED_OUT_SESSION, type SessionState } from './sessionSlice';
import { DEFAULT_SETTINGS, type SettingsState } from './settingsSlice';
import { getUnsentKey, SESSION_KEY, SETTINGS_KEY } from './storageKeys';
import type { LoadedState } from './store';
import { EMPTY_UNSENT_STATE, type UnsentState } from './unsentSlice';

async function loadSession({ storage, secureStorage }: Services): Promise<SessionState> {
  // Secrets survive a reinstall on iOS and this document does not, so a reinstall is signed out.
  const session = await readDocument<Omit<SessionState, 'token'>>(storage, SESSION_KEY);
  if (!session?.travelerCode) {
    return SIGNED_OUT_SESSION;
  }
  const { travelerCode, token, recoveryCode } = await readSecrets(secureStorage);
  if (!token || travelerCode !== session.travelerCode) {
    return SIGNED_OUT_SESSION;
  }
  // The app can be killed after it erases the old code and before it stores the session.
  const isReplacingRecoveryCode = session.isReplacingRecoveryCode || recoveryCode === null;
  return { ...session, token, isReplacingRecoveryCode };
}

export async function loadUnsentState(
  storage: KeyValueStorage,
  travelerCode: string,
): Promise<UnsentState> {
  return (
    (await readDocument<UnsentState>(storage, getUnsentKey(travelerCode))) ?? EMPTY_UNSENT_STATE
  );
}

/** Rejects on a storage error, so that the app never starts empty and overwrites what is stored. */
export async function loadState(services: Services): Promise<LoadedState> {
  const [storedSettings, session] = await Promise.all([
    readDocument<SettingsState>(services.storage, SETTINGS_KEY),
    loadSession(services),
  ]);
  const settings = storedSettings ?? DEFAULT_SETTINGS;
  return {
    settings,
    session,
    unsent: session.travelerCode
      ? await loadUnsentState(services.storage, session.travelerCode)
      : EMPTY_UNSENT_STATE,
    device: {
      ...INITIAL_DEVICE_STATE,
      lockStatus: settings.isAppLockEnabled ? 'locked' : 'unlocked',
    },
  };
}
