import { useRef } from 'react';

import { api } from '../api/api';
import type { Log } from '../api/generatedApi';
import { updateCachedLog } from '../store/contentCache';
import { runMutation } from '../store/store';
import { assertOnline } from './device';
import { useRuntime } from './runtimeContext';

type Changes = Partial<Log> & { id: string };
type OptimisticUpdate = Readonly<{
  current: Changes;
  next: Changes;
  sendRequest: () => Promise<unknown>;
}>;

/**
 * Shows each update at once and sends the requests in order. When the last one settles, the cache
 * takes the latest state that the server accepted.
 */
function useOptimisticUpdate(): (update: OptimisticUpdate) => Promise<void> {
  const runtime = useRuntime();
  const lastRequestRef = useRef<Promise<Changes> | null>(null);

  return async ({ current, next, sendRequest }) => {
    assertOnline(runtime);
    updateCachedLog(runtime.store, next);
    const acceptedBefore = lastRequestRef.current ?? Promise.resolve(current);
    const request = acceptedBefore.then(sendRequest);
    const acceptedAfter = request.then(
      () => next,
      () => acceptedBefore,
    );
    lastRequestRef.current = acceptedAfter;
    const acceptedChanges = await acceptedAfter;
    if (lastRequestRef.current === acceptedAfter) {
      lastRequestRef.current = null;
      updateCachedLog(runtime.store, acceptedChanges);
    }
    await request;
  };
}

export function useLikeToggle({ id, isLiked, likeCount }: Log): () => Promise<void> {
  const { store } = useRuntime();
  const applyUpdate = useOptimisticUpdate();
  return () =>
    applyUpdate({
      current: { id, isLiked, likeCount },
      next: { id, isLiked: !isLiked, likeCount: likeCount + (isLiked ? -1 : 1) },
      sendRequest: () =>
        runMutation(store, isLiked ? api.endpoints.unlikeLog : api.endpoints.likeLog, id),
    });
}

export function useSaveToggle({ id, isSaved }: Log): () => Promise<void> {
  const { store } = useRuntime();
  const applyUpdate = useOptimisticUpdate();
  return () =>
    applyUpdate({
      current: { id, isSaved },
      next: { id, isSaved: !isSaved },
      sendRequest: () =>
        runMutation(store, isSaved ? api.endpoints.unsaveLog : api.endpoints.saveLog, id),
    });
}
