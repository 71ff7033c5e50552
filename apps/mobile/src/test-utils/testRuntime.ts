import { waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { postDraft } from '../application/posting';
import { createRuntime, startRuntime } from '../application/startup';
import { createI18n } from '../i18n/createI18n';
import { EMPTY_DRAFT, type Draft } from '../store/unsentSlice';
import type { Runtime } from '../sync/runtime';

let stopCurrentRuntime: (() => void) | undefined;

function stopTestRuntime() {
  stopCurrentRuntime?.();
  stopCurrentRuntime = undefined;
}

afterEach(stopTestRuntime);

/** Starts the app's store and background processes without any screen, and stops the previous ones. */
export async function startTestRuntime(device: FakeServices) {
  stopTestRuntime();
  const runtime = await createRuntime(device, createI18n(device.locale));
  stopCurrentRuntime = startRuntime(runtime);
  return runtime;
}

export function postText(runtime: Runtime, text: string, fields: Partial<Draft> = {}) {
  return postDraft(runtime, { ...EMPTY_DRAFT, text, ...fields });
}

/** Waits until the outbox has been sent, or a request has failed and its retry is scheduled. */
export async function waitForOutboxAttempt({ store }: Runtime) {
  await waitFor(() => expect(store.getState().device.isOutboxSending).toBe(false), { interval: 5 });
}
