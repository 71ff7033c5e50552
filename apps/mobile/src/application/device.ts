import { AppError } from '../errors';
import type { Runtime } from '../sync/runtime';
import { useAppSelector } from './runtimeContext';

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.device.isOnline);
}

export function useIsForeground(): boolean {
  return useAppSelector((state) => state.device.lifecycleState !== 'background');
}

export function useHasStorageError(): boolean {
  return useAppSelector((state) => state.device.hasStorageError);
}

/** For actions that change local state before their request. */
export function assertOnline({ store }: Runtime): void {
  if (!store.getState().device.isOnline) {
    throw new AppError('offline');
  }
}

export async function openLink({ services }: Runtime, url: string): Promise<void> {
  try {
    await services.linkOpener.openUrl(url);
  } catch (cause) {
    throw new AppError('link_unsupported', { cause });
  }
}
