import { getMoonPhase } from '@moonline/domain';

import { AppError } from '../errors';
import type { RootState } from '../store/store';
import { waitForState } from '../store/subscriptions';
import { draftQueued, draftRestored, type Draft, type OutboxEntry } from '../store/unsentSlice';
import { outboxSendRequested } from '../sync/outboxSender';
import type { Runtime } from '../sync/runtime';
import { cloneDraft, getDraftContent } from './draft';
import { selectRegion } from './region';

const SHARED_LOG_WAIT_MS = 5000;
const PHOTO_LOG_WAIT_MS = 15_000;

/** `queued` means that the log will not arrive soon, which is worth telling the traveler. */
export type PostResult = 'posted' | 'queued';

function createOutboxEntry({ services, store }: Runtime, draft: Draft): OutboxEntry {
  const writtenAt = new Date();
  return {
    id: services.idGenerator.createUuid(),
    ...getDraftContent(draft),
    region: selectRegion(store.getState()),
    writtenAt: writtenAt.toISOString(),
    utcOffsetMinutes: -writtenAt.getTimezoneOffset(),
    moonPhase: getMoonPhase(writtenAt),
    photoUrl: null,
    refusalCode: null,
  };
}

/** Waits briefly for the server, so that a refusal reaches the traveler while still in Write. */
async function waitForResult(
  { store }: Runtime,
  { id, photo, visibility }: OutboxEntry,
): Promise<PostResult> {
  if (visibility === 'private' && !photo) {
    return store.getState().device.isOnline ? 'posted' : 'queued';
  }

  function selectEntry(state: RootState): OutboxEntry | undefined {
    return state.unsent.outbox.find((entry) => entry.id === id);
  }

  await waitForState(
    store,
    (state) => !state.device.isOutboxSending || selectEntry(state)?.refusalCode !== null,
    photo ? PHOTO_LOG_WAIT_MS : SHARED_LOG_WAIT_MS,
  );
  const entry = selectEntry(store.getState());
  if (entry?.refusalCode) {
    throw new AppError(entry.refusalCode);
  }
  return entry ? 'queued' : 'posted';
}

/** Moves the draft to the stored outbox and sends it. When it rejects, the draft is restored. */
export async function postDraft(runtime: Runtime, formValues: Draft): Promise<PostResult> {
  const { store } = runtime;
  const draft = cloneDraft(formValues);
  const entry = createOutboxEntry(runtime, draft);
  store.dispatch(draftQueued(entry));
  try {
    await runtime.saveState();
    store.dispatch(outboxSendRequested());
    return await waitForResult(runtime, entry);
  } catch (error) {
    store.dispatch(draftRestored({ entryId: entry.id, draft }));
    throw error;
  }
}
