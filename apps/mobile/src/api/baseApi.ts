import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { Failure } from '../errors';
import { sendRequest, type Connection } from './httpClient';

/** The extra argument that the store passes to every thunk. */
export type ApiDependencies = Readonly<{ getConnection: () => Connection }>;

type Request = Readonly<{ url: string; method?: string; body?: unknown; params?: object }>;

/** The server refused the current session token. Nothing else signs the traveler out. */
export const tokenRejected = createAction('api/tokenRejected');

const baseQuery: BaseQueryFn<Request, unknown, Failure> = async (
  { body, ...request },
  { dispatch, extra, signal },
) => {
  const { getConnection } = extra as ApiDependencies;
  const connection = getConnection();
  const result = await sendRequest(connection, { ...request, data: body, signal });
  const isUnauthorized = 'error' in result && result.error.errorCode === 'unauthorized';
  if (isUnauthorized && connection.token !== null && connection.token === getConnection().token) {
    dispatch(tokenRejected());
  }
  return result;
};

/** Every tag but `Log`, which names one log and its comments. */
export const COLLECTION_TAGS = [
  'Account',
  'Blocks',
  'Feed',
  'Friendships',
  'Notifications',
  'ObservedLogs',
  'OwnLogs',
  'SavedLogs',
  'Voyage',
] as const;

export const baseApi = createApi({
  baseQuery,
  tagTypes: [...COLLECTION_TAGS, 'Log'],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
