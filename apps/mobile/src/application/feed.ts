import { getMoonPhase } from '@moonline/domain';
import { useEffect, useEffectEvent, useRef } from 'react';

import { api } from '../api/api';
import type { LogOrVeiledLog, VeiledLog } from '../api/generatedApi';
import { ignoreNotFound } from '../errors';
import { removeCachedLog, updateCachedLog } from '../store/contentCache';
import { runMutation } from '../store/store';
import type { Runtime } from '../sync/runtime';
import { useCurrentTime } from './useCurrentTime';
import { usePagedItems, type PagedItems } from './usePagedItems';

const MAX_FEED_AGE_MS = 30_000;

export type ObservationResult = 'first' | 'alreadyObserved' | 'unavailable';

/** Also refetches when the phase changes, and when the traveler returns to a stale feed. */
export function useFeed(isFocused: boolean): PagedItems<LogOrVeiledLog> {
  const query = api.useListFeedPagesInfiniteQuery(undefined);
  const { refetch } = query;
  const phase = getMoonPhase(useCurrentTime());
  const loadedPhaseRef = useRef(phase);

  useEffect(() => {
    if (loadedPhaseRef.current !== phase) {
      loadedPhaseRef.current = phase;
      void refetch({ refetchCachedPages: false });
    }
  }, [phase, refetch]);

  const refetchIfStale = useEffectEvent(() => {
    if (Date.now() - (query.fulfilledTimeStamp ?? 0) > MAX_FEED_AGE_MS) {
      void refetch();
    }
  });
  useEffect(() => {
    if (isFocused) {
      refetchIfStale();
    }
  }, [isFocused]);

  return usePagedItems(query);
}

export async function getOldestVeiledLog({ store }: Runtime): Promise<VeiledLog | null> {
  const request = api.endpoints.getOldestVeiledLog.initiate(undefined, {
    subscribe: false,
    forceRefetch: true,
  });
  return (await store.dispatch(request).unwrap()).log;
}

export async function observeLog(
  { services, store }: Runtime,
  logId: string,
): Promise<ObservationResult> {
  const log = await ignoreNotFound(runMutation(store, api.endpoints.observeLog, logId));
  if (!log) {
    removeCachedLog(store, logId);
    return 'unavailable';
  }
  services.haptics.playLightImpact();
  store.dispatch(api.util.upsertQueryEntries([{ endpointName: 'getLog', arg: logId, value: log }]));
  updateCachedLog(store, log);
  return log.firstObserverCode === store.getState().session.travelerCode
    ? 'first'
    : 'alreadyObserved';
}
