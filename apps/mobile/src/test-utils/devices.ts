import { act } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import type { LifecycleState } from '../services/appLifecycle';
import type { DeviceLocale } from '../services/deviceLocale';
import { writeDocument } from '../store/documents';
import { updateSecrets } from '../store/secrets';
import { SIGNED_OUT_SESSION } from '../store/sessionSlice';
import { SESSION_KEY } from '../store/storageKeys';
import { proxy } from './network';
import type { TestTraveler } from './testTraveler';

/** Returns the services of a phone on which the app has never run. */
export function createDevice(locale?: Partial<DeviceLocale>) {
  return createFakeServices({ apiUrl: proxy.url, locale });
}

/** Returns the services of a phone on which `traveler` has completed onboarding. */
export async function createSignedInDevice(traveler: TestTraveler, locale?: Partial<DeviceLocale>) {
  const { code: travelerCode, token, recoveryCode } = traveler;
  const device = createDevice(locale);
  await writeDocument(device.storage, SESSION_KEY, { ...SIGNED_OUT_SESSION, travelerCode });
  await updateSecrets(device.secureStorage, { travelerCode, token, recoveryCode });
  return device;
}

export async function setOnline(device: FakeServices, isOnline: boolean) {
  await act(async () => device.connectivity.setOnline(isOnline));
}

export async function setLifecycleState(device: FakeServices, state: LifecycleState) {
  await act(async () => device.lifecycle.setState(state));
}

export async function suspendAndResumeApp(device: FakeServices) {
  await setLifecycleState(device, 'background');
  await setLifecycleState(device, 'active');
}

export async function tapNotification(device: FakeServices, logId: string | null) {
  await act(async () => device.notifications.tapNotification({ logId }));
}

/** Returns every key and value in the device's two storages as one string. */
export function dumpStorage({ storage, secureStorage }: FakeServices) {
  return [...storage.items, ...secureStorage.items].join('\n');
}
