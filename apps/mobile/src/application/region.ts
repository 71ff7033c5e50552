import {
  getRegion,
  listRegionChoices,
  type RegionChoice,
  type RegionGranularity,
} from '@moonline/domain';
import { useEffect } from 'react';

import { runInBackground } from '../logger';
import type { PermissionStatus } from '../services/types';
import { deviceChanged } from '../store/deviceSlice';
import { settingsChanged } from '../store/settingsSlice';
import type { RootState } from '../store/store';
import type { Runtime } from '../sync/runtime';
import { runSystemPrompt } from './appLock';
import { useIsForeground } from './device';
import { useAppSelector, useRuntime } from './runtimeContext';

export function selectRegion({ settings }: RootState): string {
  return getRegion(settings.lastAddress, settings.regionGranularity);
}

export function useRegion(): string {
  return useAppSelector(selectRegion);
}

export function useRegionChoices(): RegionChoice[] {
  return listRegionChoices(useAppSelector((state) => state.settings.lastAddress));
}

export function useLocationPermission(): PermissionStatus | null {
  return useAppSelector((state) => state.device.locationPermission);
}

export function setRegionGranularity(
  { store }: Runtime,
  regionGranularity: RegionGranularity,
): void {
  store.dispatch(settingsChanged({ regionGranularity }));
}

/** A failed lookup keeps the last known address; a missing permission forgets it. */
async function refreshAddress({ services, store }: Runtime): Promise<void> {
  const locationPermission = await services.location.getPermissionStatus();
  store.dispatch(deviceChanged({ locationPermission }));
  if (locationPermission !== 'granted') {
    store.dispatch(settingsChanged({ lastAddress: null }));
    return;
  }
  const lastAddress = await services.location.getCoarseAddress();
  if (lastAddress) {
    store.dispatch(settingsChanged({ lastAddress }));
  }
}

/** Looks the address up each time that the screen becomes visible. Nothing waits for it. */
export function useAddressRefresh(isFocused: boolean): void {
  const runtime = useRuntime();
  const isVisible = useIsForeground() && isFocused;
  useEffect(() => {
    if (isVisible) {
      runInBackground('refreshAddress', refreshAddress(runtime));
    }
  }, [isVisible, runtime]);
}

export async function requestLocationPermission(runtime: Runtime): Promise<void> {
  await runSystemPrompt(runtime, () => runtime.services.location.requestPermission());
  runInBackground('refreshAddress', refreshAddress(runtime));
}
