import { removeCachedLog } from '../store/contentCache';
import { entryChanged, entryDiscarded, type OutboxEntry } from '../store/unsentSlice';
import { outboxSendRequested } from '../sync/outboxSender';
import type { Runtime } from '../sync/runtime';
import { getDraftContent, type Draft } from './draft';
import { useAppSelector } from './runtimeContext';

export type { OutboxEntry } from '../store/unsentSlice';

/** Oldest first. */
export function useOutbox(): readonly OutboxEntry[] {
  return useAppSelector((state) => state.unsent.outbox);
}

/** Sends a refused entry again with `changes`. It keeps its id, write time and phase. */
export async function resendEntry(
  { store, saveState }: Runtime,
  id: string,
  changes: Partial<OutboxEntry>,
): Promise<void> {
  store.dispatch(entryChanged({ ...changes, id, refusalCode: null }));
  store.dispatch(outboxSendRequested());
  await saveState();
}

export function resendEditedEntry(
  runtime: Runtime,
  entry: OutboxEntry,
  draft: Draft,
): Promise<void> {
  return resendEntry(runtime, entry.id, {
    ...getDraftContent(draft),
    photoUrl: draft.photo && entry.photoUrl,
  });
}

export async function discardEntry({ store, saveState }: Runtime, id: string): Promise<void> {
  store.dispatch(entryDiscarded(id));
  removeCachedLog(store, id);
  store.dispatch(outboxSendRequested());
  await saveState();
}
