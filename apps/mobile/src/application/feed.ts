import { getMoonPhase } from '@moonline/domain';
import { useEffect, useRef } from 'react';

import { api } from '../api/api';
import type { LogOrVeiledLog, VeiledLog } from '../api/generatedApi';
import { ignoreNotFound } from '../errors';
import { removeCachedLog, updateCachedLog } from '../store/contentCache';
import { runMutation } from '../store/store';
import type { Runtime } from '../sync/runtime';
import { useCurrentTime } from './useCurrentTime';
import { usePagedItems, type PagedItems } from './usePagedItems';

export type ObservationResult = 'first' | 'alreadyObserved' | 'unavailable';

export function useFeed(): PagedItems<LogOrVeiledLog> {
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
