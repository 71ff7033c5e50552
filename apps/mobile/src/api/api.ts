import {
  generatedApi,
  type BlockPage,
  type CommentPage,
  type FeedPage,
  type FriendshipPage,
  type FriendshipStatus,
  type ListOwnLogsArguments,
  type LogPage,
  type NotificationPage,
} from './generatedApi';

export const RECORD_SEGMENTS = ['mine', 'saved', 'observed'] as const;
export type RecordSegment = (typeof RECORD_SEGMENTS)[number];
export type RecordQuery = { segment: RecordSegment } & Omit<ListOwnLogsArguments, 'cursor'>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };
export type Cursor = string | null;

const RECORD_TAGS = { mine: 'OwnLogs', saved: 'SavedLogs', observed: 'ObservedLogs' } as const;

const infiniteQueryOptions = {
  initialPageParam: null,
  // `lastPage` is undefined after a block has emptied the cache.
  getNextPageParam: (lastPage: Page<unknown> | undefined) => lastPage?.nextCursor,
};

/** The generated endpoints with cache tags, and the infinite queries that the generator lacks. */
export const api = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getAccount: { providesTags: ['Account'] },
      getCalendar: { providesTags: ['OwnLogs'] },
      getLog: { providesTags: (_log, _error, id) => [{ type: 'Log', id }] },
      getVoyage: { providesTags: ['Voyage'] },
      deleteAccount: { invalidatesTags: (_result, error) => (error ? ['Account'] : []) },
      createLog: { invalidatesTags: (log) => (log ? ['OwnLogs', 'Voyage'] : []) },
      // The server may have made a change whose response was lost.
      updateLog: {
        invalidatesTags: (_log, error, { id }) => (error ? ['OwnLogs', { type: 'Log', id }] : []),
      },
      deleteLog: { invalidatesTags: (_result, error) => (error ? [] : ['OwnLogs']) },
      observeLog: { invalidatesTags: ['ObservedLogs'] },
      saveLog: { invalidatesTags: ['SavedLogs'] },
      unsaveLog: { invalidatesTags: ['SavedLogs'] },
      createFriendship: { invalidatesTags: ['Friendships', 'Feed'] },
      acceptFriendship: { invalidatesTags: ['Friendships', 'Feed', 'Notifications', 'SavedLogs'] },
      declineFriendship: { invalidatesTags: ['Friendships', 'Notifications'] },
      deleteFriendship: { invalidatesTags: ['Friendships', 'Feed', 'SavedLogs'] },
      deleteBlock: {
        invalidatesTags: ['Blocks', 'Feed', 'Notifications', 'ObservedLogs', 'SavedLogs'],
      },
      markNotificationsRead: {
        invalidatesTags: (_result, error) => (error ? [] : ['Notifications']),
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listFeedPages: build.infiniteQuery<FeedPage, undefined, Cursor>({
        infiniteQueryOptions,
        query: ({ pageParam }) => ({ url: '/feed', params: { cursor: pageParam } }),
        providesTags: ['Feed'],
      }),
      listRecordPages: build.infiniteQuery<LogPage, RecordQuery, Cursor>({
        infiniteQueryOptions,
        query: ({ queryArg: { segment, ...filters }, pageParam }) => ({
          url: `/records/${segment}`,
          params: { ...filters, cursor: pageParam },
        }),
        providesTags: (_pages, _error, { segment }) => [RECORD_TAGS[segment]],
      }),
      listCommentPages: build.infiniteQuery<CommentPage, string, Cursor>({
        infiniteQueryOptions,
        query: ({ queryArg: logId, pageParam }) => ({
          url: `/logs/${logId}/comments`,
          params: { cursor: pageParam },
        }),
        providesTags: (_pages, _error, id) => [{ type: 'Log', id }],
        // Kept for offline reading. The persisted snapshot bounds their number.
        keepUnusedDataFor: Infinity,
      }),
      listFriendshipPages: build.infiniteQuery<FriendshipPage, FriendshipStatus, Cursor>({
        infiniteQueryOptions,
        query: ({ queryArg: status, pageParam }) => ({
          url: '/friendships',
          params: { status, cursor: pageParam },
        }),
        providesTags: ['Friendships'],
      }),
      listBlockPages: build.infiniteQuery<BlockPage, undefined, Cursor>({
        infiniteQueryOptions,
        query: ({ pageParam }) => ({ url: '/blocks', params: { cursor: pageParam } }),
        providesTags: ['Blocks'],
      }),
      listNotificationPages: build.infiniteQuery<NotificationPage, undefined, Cursor>({
        infiniteQueryOptions,
        query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
        providesTags: ['Notifications'],
      }),
    }),
  });
