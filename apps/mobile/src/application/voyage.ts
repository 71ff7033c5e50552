import type { Planet } from '@moonline/domain';

import { api } from '../api/api';
import type { Voyage } from '../api/generatedApi';
import { getErrorCode, type AppErrorCode } from '../errors';
import { runMutation } from '../store/store';
import type { Runtime } from '../sync/runtime';

export type VoyageQuery = Readonly<{
  voyage: Voyage | undefined;
  errorCode: AppErrorCode | null;
  refetchVoyage: () => void;
}>;

export function useVoyage(): VoyageQuery {
  const { data, error, isFetching, refetch } = api.endpoints.getVoyage.useQuery();
  return {
    voyage: data,
    errorCode: error && !isFetching ? getErrorCode(error) : null,
    refetchVoyage: refetch,
  };
}

export async function launchVoyage(
  { services, store }: Runtime,
  fromPlanet: Planet,
): Promise<Voyage> {
  const voyage = await runMutation(store, api.endpoints.launchVoyage, { fromPlanet });
  services.haptics.playLightImpact();
  store.dispatch(
    api.util.upsertQueryEntries([{ endpointName: 'getVoyage', arg: undefined, value: voyage }]),
  );
  return voyage;
}
