import { api } from '../api/api';
import type { Block, CreateBlockRequest } from '../api/generatedApi';
import { ignoreNotFound } from '../errors';
import { runInBackground } from '../logger';
import { clearOtherTravelersContent } from '../store/contentCache';
import { runMutation } from '../store/store';
import type { Runtime } from '../sync/runtime';
import { usePagedItems, type PagedItems } from './usePagedItems';

export function useBlocks(): PagedItems<Block> {
  return usePagedItems(api.useListBlockPagesInfiniteQuery(undefined));
}

export async function blockTraveler(
  { services, store }: Runtime,
  target: CreateBlockRequest,
): Promise<void> {
  await runMutation(store, api.endpoints.createBlock, target);
  clearOtherTravelersContent(store);
  runInBackground('clearImageCache', services.photos.clearImageCache());
}

export async function unblockTraveler({ store }: Runtime, code: string): Promise<void> {
  await ignoreNotFound(runMutation(store, api.endpoints.deleteBlock, code));
}
