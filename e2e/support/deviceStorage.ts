import { SECRETS_KEY, SESSION_KEY } from '../../apps/mobile/src/store/storageKeys.ts';
import type { Traveler } from './Traveler.ts';

type StorageEntry = { name: string; value: string };

function createDocument(name: string, data: object): StorageEntry {
  return { name, value: JSON.stringify({ version: 1, data }) };
}

/** Returns the localStorage of a phone on which `traveler` has completed onboarding. */
export function createSignedInStorage({
  code: travelerCode,
  token,
  recoveryCode,
}: Traveler): StorageEntry[] {
  return [
    { name: 'preview.locationPermission', value: 'granted' },
    createDocument(`storage.${SESSION_KEY}`, {
      travelerCode,
      onboardingStep: null,
      isReplacingRecoveryCode: false,
      isDeletionRequested: false,
    }),
    createDocument(`secureStorage.${SECRETS_KEY}`, {
      travelerCode,
      token,
      recoveryCode,
      previousRecoveryCode: null,
    }),
  ];
}
