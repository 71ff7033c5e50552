import { isBlankText, parseText, TEXT_LIMITS } from '@moonline/domain';
import { lightFormat } from 'date-fns/lightFormat';

import { api } from '../api/api';
import { createAuthorizationHeaders } from '../api/httpClient';
import { AppError, getValidValue } from '../errors';
import type { DownloadRequest } from '../services/fileSharing';
import { runMutation } from '../store/store';
import type { Runtime } from '../sync/runtime';
import { runSystemPrompt } from './appLock';
import { assertOnline } from './device';

export function useNickname(): string {
  return api.endpoints.getAccount.useQuery().data?.nickname ?? '';
}

/** Blank text removes the nickname. */
export async function saveNickname({ store }: Runtime, typedNickname: string): Promise<void> {
  const nickname = isBlankText(typedNickname)
    ? null
    : getValidValue(parseText(typedNickname, TEXT_LIMITS.nickname));
  const account = await runMutation(store, api.endpoints.updateAccount, { nickname });
  store.dispatch(
    api.util.upsertQueryEntries([{ endpointName: 'getAccount', arg: undefined, value: account }]),
  );
}

/** Resolves to the local URI of the ZIP file. */
export async function downloadExport(
  runtime: Runtime,
  options: Pick<DownloadRequest, 'signal' | 'onProgress'>,
): Promise<string> {
  assertOnline(runtime);
  const { apiUrl, token } = runtime.store.getConnection();
  const { status, uri } = await runtime.services.fileSharing
    .downloadFile({
      url: `${apiUrl}/account/export`,
      headers: createAuthorizationHeaders(token),
      filename: `moonline-${lightFormat(new Date(), 'yyyy-MM-dd')}.zip`,
      ...options,
    })
    .catch((cause: unknown) => {
      throw new AppError('server_unreachable', { cause });
    });
  if (status !== 200) {
    throw new AppError(status === 429 ? 'rate_limited' : 'server_unreachable');
  }
  return uri;
}

export function shareExport(runtime: Runtime, uri: string): Promise<void> {
  return runSystemPrompt(runtime, () =>
    runtime.services.fileSharing.shareFile(uri, 'application/zip'),
  );
}
