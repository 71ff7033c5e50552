import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    checkHealth: build.query<CheckHealthResponse, CheckHealthArguments>({
      query: () => ({ url: `/health` }),
    }),
    beginAccount: build.mutation<BeginAccountResponse, BeginAccountArguments>({
      query: (queryArg) => ({ url: `/auth/begin`, method: 'POST', body: queryArg }),
    }),
    recoverAccount: build.mutation<RecoverAccountResponse, RecoverAccountArguments>({
      query: (queryArg) => ({ url: `/auth/recover`, method: 'POST', body: queryArg }),
    }),
    getAccount: build.query<GetAccountResponse, GetAccountArguments>({
      query: () => ({ url: `/account` }),
    }),
    updateAccount: build.mutation<UpdateAccountResponse, UpdateAccountArguments>({
      query: (queryArg) => ({ url: `/account`, method: 'PATCH', body: queryArg }),
    }),
    deleteAccount: build.mutation<DeleteAccountResponse, DeleteAccountArguments>({
      query: () => ({ url: `/account`, method: 'DELETE' }),
    }),
    replaceRecoveryCode: build.mutation<ReplaceRecoveryCodeResponse, ReplaceRecoveryCodeArguments>({
      query: () => ({ url: `/account/recovery-code`, method: 'POST' }),
    }),
    exportAccount: build.query<ExportAccountResponse, ExportAccountArguments>({
      query: () => ({ url: `/account/export` }),
    }),
    registerPushToken: build.mutation<RegisterPushTokenResponse, RegisterPushTokenArguments>({
      query: (queryArg) => ({ url: `/account/push-token`, method: 'PUT', body: queryArg }),
    }),
    unregisterPushToken: build.mutation<UnregisterPushTokenResponse, UnregisterPushTokenArguments>({
      query: () => ({ url: `/account/push-token`, method: 'DELETE' }),
    }),
    dequeuePushMessages: build.mutation<DequeuePushMessagesResponse, DequeuePushMessagesArguments>({
      query: () => ({ url: `/push-messages/dequeue`, method: 'POST' }),
    }),
    createLog: build.mutation<CreateLogResponse, CreateLogArguments>({
      query: (queryArg) => ({ url: `/logs`, method: 'POST', body: queryArg }),
    }),
    getLog: build.query<GetLogResponse, GetLogArguments>({
      query: (queryArg) => ({ url: `/logs/${queryArg}` }),
    }),
    updateLog: build.mutation<UpdateLogResponse, UpdateLogArguments>({
      query: (queryArg) => ({
        url: `/logs/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.updateLogRequest,
      }),
    }),
    deleteLog: build.mutation<DeleteLogResponse, DeleteLogArguments>({
      query: (queryArg) => ({ url: `/logs/${queryArg}`, method: 'DELETE' }),
    }),
    observeLog: build.mutation<ObserveLogResponse, ObserveLogArguments>({
      query: (queryArg) => ({ url: `/logs/${queryArg}/observe`, method: 'POST' }),
    }),
    likeLog: build.mutation<LikeLogResponse, LikeLogArguments>({
      query: (queryArg) => ({ url: `/logs/${queryArg}/like`, method: 'PUT' }),
    }),
    unlikeLog: build.mutation<UnlikeLogResponse, UnlikeLogArguments>({
      query: (queryArg) => ({ url: `/logs/${queryArg}/like`, method: 'DELETE' }),
    }),
    saveLog: build.mutation<SaveLogResponse, SaveLogArguments>({
      query: (queryArg) => ({ url: `/logs/${queryArg}/save`, method: 'PUT' }),
    }),
    unsaveLog: build.mutation<UnsaveLogResponse, UnsaveLogArguments>({
      query: (queryArg) => ({ url: `/logs/${queryArg}/save`, method: 'DELETE' }),
    }),
    listComments: build.query<ListCommentsResponse, ListCommentsArguments>({
      query: (queryArg) => ({
        url: `/logs/${queryArg.id}/comments`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createComment: build.mutation<CreateCommentResponse, CreateCommentArguments>({
      query: (queryArg) => ({
        url: `/logs/${queryArg.id}/comments`,
        method: 'POST',
        body: queryArg.createCommentRequest,
      }),
    }),
    deleteComment: build.mutation<DeleteCommentResponse, DeleteCommentArguments>({
      query: (queryArg) => ({ url: `/comments/${queryArg}`, method: 'DELETE' }),
    }),
    listFeedLogs: build.query<ListFeedLogsResponse, ListFeedLogsArguments>({
      query: (queryArg) => ({
        url: `/feed`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getOldestVeiledLog: build.query<GetOldestVeiledLogResponse, GetOldestVeiledLogArguments>({
      query: () => ({ url: `/feed/oldest-veiled` }),
    }),
    listOwnLogs: build.query<ListOwnLogsResponse, ListOwnLogsArguments>({
      query: (queryArg) => ({
        url: `/records/mine`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          searchText: queryArg.searchText,
          writtenDate: queryArg.writtenDate,
          writtenBefore: queryArg.writtenBefore,
          moonPhase: queryArg.moonPhase,
        },
      }),
    }),
    listSavedLogs: build.query<ListSavedLogsResponse, ListSavedLogsArguments>({
      query: (queryArg) => ({
        url: `/records/saved`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listObservedLogs: build.query<ListObservedLogsResponse, ListObservedLogsArguments>({
      query: (queryArg) => ({
        url: `/records/observed`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getCalendar: build.query<GetCalendarResponse, GetCalendarArguments>({
      query: (queryArg) => ({
        url: `/records/calendar`,
        params: {
          month: queryArg,
        },
      }),
    }),
    uploadPhoto: build.mutation<UploadPhotoResponse, UploadPhotoArguments>({
      query: (queryArg) => ({ url: `/media`, method: 'POST', body: queryArg }),
    }),
    getPhoto: build.query<GetPhotoResponse, GetPhotoArguments>({
      query: (queryArg) => ({ url: `/media/${queryArg}` }),
    }),
    getVoyage: build.query<GetVoyageResponse, GetVoyageArguments>({
      query: () => ({ url: `/voyage` }),
    }),
    launchVoyage: build.mutation<LaunchVoyageResponse, LaunchVoyageArguments>({
      query: (queryArg) => ({ url: `/voyage/launch`, method: 'POST', body: queryArg }),
    }),
    listFriendships: build.query<ListFriendshipsResponse, ListFriendshipsArguments>({
      query: (queryArg) => ({
        url: `/friendships`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
        },
      }),
    }),
    createFriendship: build.mutation<CreateFriendshipResponse, CreateFriendshipArguments>({
      query: (queryArg) => ({ url: `/friendships`, method: 'POST', body: queryArg }),
    }),
    acceptFriendship: build.mutation<AcceptFriendshipResponse, AcceptFriendshipArguments>({
      query: (queryArg) => ({ url: `/friendships/${queryArg}/accept`, method: 'POST' }),
    }),
    declineFriendship: build.mutation<DeclineFriendshipResponse, DeclineFriendshipArguments>({
      query: (queryArg) => ({ url: `/friendships/${queryArg}/decline`, method: 'POST' }),
    }),
    deleteFriendship: build.mutation<DeleteFriendshipResponse, DeleteFriendshipArguments>({
      query: (queryArg) => ({ url: `/friendships/${queryArg}`, method: 'DELETE' }),
    }),
    listBlocks: build.query<ListBlocksResponse, ListBlocksArguments>({
      query: (queryArg) => ({
        url: `/blocks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createBlock: build.mutation<CreateBlockResponse, CreateBlockArguments>({
      query: (queryArg) => ({ url: `/blocks`, method: 'POST', body: queryArg }),
    }),
    deleteBlock: build.mutation<DeleteBlockResponse, DeleteBlockArguments>({
      query: (queryArg) => ({ url: `/blocks/${queryArg}`, method: 'DELETE' }),
    }),
    createReport: build.mutation<CreateReportResponse, CreateReportArguments>({
      query: (queryArg) => ({ url: `/reports`, method: 'POST', body: queryArg }),
    }),
    listNotifications: build.query<ListNotificationsResponse, ListNotificationsArguments>({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadResponse,
      MarkNotificationsReadArguments
    >({
      query: () => ({ url: `/notifications/read`, method: 'POST' }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type CheckHealthResponse = unknown;
export type CheckHealthArguments = void;
export type BeginAccountResponse =
  /** status 201 A new account. Its recovery code is sent once. */ NewAccountSession;
export type BeginAccountArguments = BeginAccountRequest;
export type RecoverAccountResponse = /** status 200 A new session. */ Session;
export type RecoverAccountArguments = RecoverAccountRequest;
export type GetAccountResponse = /** status 200 The viewer's account. */ Account;
export type GetAccountArguments = void;
export type UpdateAccountResponse = /** status 200 The updated account. */ Account;
export type UpdateAccountArguments = UpdateAccountRequest;
export type DeleteAccountResponse = unknown;
export type DeleteAccountArguments = void;
export type ReplaceRecoveryCodeResponse =
  /** status 200 The new code. Every other session is revoked. */ RecoveryCode;
export type ReplaceRecoveryCodeArguments = void;
export type ExportAccountResponse =
  /** status 200 A stream of the viewer's logs and photos. */ Blob;
export type ExportAccountArguments = void;
export type RegisterPushTokenResponse = unknown;
export type RegisterPushTokenArguments = RegisterPushTokenRequest;
export type UnregisterPushTokenResponse = unknown;
export type UnregisterPushTokenArguments = void;
export type DequeuePushMessagesResponse =
  /** status 200 This session's messages, oldest first, each once. */ PushMessageList;
export type DequeuePushMessagesArguments = void;
export type CreateLogResponse =
  | /** status 200 The log that an earlier request with this id created. */ Log
  | /** status 201 The new log. */ Log;
export type CreateLogArguments = CreateLogRequest;
export type GetLogResponse = /** status 200 The log. Reading never observes it. */ LogOrVeiledLog;
export type GetLogArguments = string;
export type UpdateLogResponse = /** status 200 The updated log. */ Log;
export type UpdateLogArguments = {
  id: string;
  updateLogRequest: UpdateLogRequest;
};
export type DeleteLogResponse = unknown;
export type DeleteLogArguments = string;
export type ObserveLogResponse =
  /** status 200 The opened log, whoever its first observer is. */ Log;
export type ObserveLogArguments = string;
export type LikeLogResponse = unknown;
export type LikeLogArguments = string;
export type UnlikeLogResponse = unknown;
export type UnlikeLogArguments = string;
export type SaveLogResponse = unknown;
export type SaveLogArguments = string;
export type UnsaveLogResponse = unknown;
export type UnsaveLogArguments = string;
export type ListCommentsResponse = /** status 200 Oldest first. */ CommentPage;
export type ListCommentsArguments = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type CreateCommentResponse =
  | /** status 200 The comment that an earlier request with this id created. */ Comment
  | /** status 201 The new comment. */ Comment;
export type CreateCommentArguments = {
  id: string;
  createCommentRequest: CreateCommentRequest;
};
export type DeleteCommentResponse = unknown;
export type DeleteCommentArguments = string;
export type ListFeedLogsResponse =
  /** status 200 Public logs of this moon phase, and friends' logs. */ FeedPage;
export type ListFeedLogsArguments = {
  cursor?: string;
  limit?: number;
};
export type GetOldestVeiledLogResponse =
  /** status 200 This phase's earliest published veiled log. */ OldestVeiledLog;
export type GetOldestVeiledLogArguments = void;
export type ListOwnLogsResponse = /** status 200 Latest written first. */ LogPage;
export type ListOwnLogsArguments = {
  cursor?: string;
  limit?: number;
  /** A substring of the text, in any letter case. */
  searchText?: string;
  /** The local date of writing. */
  writtenDate?: string;
  writtenBefore?: string;
  moonPhase?: MoonPhase;
};
export type ListSavedLogsResponse = /** status 200 Latest saved first. */ LogPage;
export type ListSavedLogsArguments = {
  cursor?: string;
  limit?: number;
};
export type ListObservedLogsResponse = /** status 200 Latest observed first. */ LogPage;
export type ListObservedLogsArguments = {
  cursor?: string;
  limit?: number;
};
export type GetCalendarResponse =
  /** status 200 The local dates on which the viewer wrote, in order. */ Calendar;
export type GetCalendarArguments = /** `YYYY-MM` */ string;
export type UploadPhotoResponse =
  /** status 201 An upload that one log can attach within a day. */ UploadedPhoto;
export type UploadPhotoArguments = UploadPhotoRequest;
export type GetPhotoResponse = /** status 200 The photo, under its log's access rule. */ Blob;
export type GetPhotoArguments = string;
export type GetVoyageResponse = /** status 200 The viewer's progress. */ Voyage;
export type GetVoyageArguments = void;
export type LaunchVoyageResponse =
  /** status 200 The viewer has left `fromPlanet`, now or earlier. */ Voyage;
export type LaunchVoyageArguments = LaunchVoyageRequest;
export type ListFriendshipsResponse =
  /** status 200 Friends and pending requests, newest first. */ FriendshipPage;
export type ListFriendshipsArguments = {
  cursor?: string;
  limit?: number;
  status?: FriendshipStatus;
};
export type CreateFriendshipResponse =
  | /** status 200 The existing one; an incoming request is accepted. */ Friendship
  | /** status 201 The new request. */ Friendship;
export type CreateFriendshipArguments = CreateFriendshipRequest;
export type AcceptFriendshipResponse = unknown;
export type AcceptFriendshipArguments = string;
export type DeclineFriendshipResponse = unknown;
export type DeclineFriendshipArguments = string;
export type DeleteFriendshipResponse = unknown;
export type DeleteFriendshipArguments = string;
export type ListBlocksResponse = /** status 200 Newest first. */ BlockPage;
export type ListBlocksArguments = {
  cursor?: string;
  limit?: number;
};
export type CreateBlockResponse = unknown;
export type CreateBlockArguments = CreateBlockRequest;
export type DeleteBlockResponse = unknown;
export type DeleteBlockArguments = string;
export type CreateReportResponse = unknown;
export type CreateReportArguments = CreateReportRequest;
export type ListNotificationsResponse = /** status 200 Newest first. */ NotificationPage;
export type ListNotificationsArguments = {
  cursor?: string;
  limit?: number;
};
export type MarkNotificationsReadResponse = unknown;
export type MarkNotificationsReadArguments = void;
export type ErrorCode =
  | 'invalid_request'
  | 'invalid_cursor'
  | 'text_empty'
  | 'text_too_long'
  | 'code_ambiguous_character'
  | 'code_malformed'
  | 'music_link_invalid'
  | 'region_has_coordinates'
  | 'own_code'
  | 'photo_invalid'
  | 'photo_not_found'
  | 'unauthorized'
  | 'recovery_code_not_found'
  | 'forbidden'
  | 'own_log'
  | 'own_comment'
  | 'traveler_banned'
  | 'not_found'
  | 'id_conflict'
  | 'log_veiled'
  | 'log_not_editable'
  | 'comments_closed'
  | 'friendship_not_pending'
  | 'launch_window_closed'
  | 'body_too_large'
  | 'photo_too_large'
  | 'unsupported_media_type'
  | 'photo_type_unsupported'
  | 'moderation_rejected'
  | 'rate_limited'
  | 'internal_error'
  | 'database_unavailable'
  | 'moderation_unavailable'
  | 'media_unavailable'
  | 'codes_exhausted';
export type ErrorResponse = {
  error: {
    code: ErrorCode;
    message: string;
  };
};
export type Language = 'en' | 'ko';
export type Account = {
  code: string;
  nickname: string | null;
  language: Language;
  createdAt: string;
};
export type NewAccountSession = {
  token: string;
  account: Account;
  recoveryCode: string;
};
export type BeginAccountRequest = {
  language: Language;
};
export type Session = {
  token: string;
  account: Account;
};
export type RecoverAccountRequest = {
  recoveryCode: string;
};
export type UpdateAccountRequest = {
  /** Null or blank text removes the nickname. */
  nickname?: string | null;
  language?: Language;
};
export type RecoveryCode = {
  recoveryCode: string;
};
export type RegisterPushTokenRequest = {
  /** The platform's device token, or an installation id. */
  pushToken: string;
};
export type NotificationKind = 'first_observation' | 'comment' | 'friend_request';
export type PushMessage = {
  id: string;
  kind: NotificationKind;
  actorCode: string;
  logId: string | null;
};
export type PushMessageList = {
  items: PushMessage[];
};
export type LogState = 'veiled' | 'observed' | 'hidden';
export type Visibility = 'private' | 'friends' | 'public';
export type MoonPhase =
  | 'new'
  | 'waxing_crescent'
  | 'first_quarter'
  | 'waxing_gibbous'
  | 'full'
  | 'waning_gibbous'
  | 'last_quarter'
  | 'waning_crescent';
export type Log = {
  id: string;
  state: LogState;
  visibility: Visibility;
  text: string;
  moonPhase: MoonPhase;
  /** Days since the new moon. */
  moonAge: number;
  region: string;
  /** A path, `/media/<id>`. */
  photoUrl: string | null;
  photoDescription: string | null;
  /** Width divided by height. */
  photoAspectRatio: number | null;
  musicUrl: string | null;
  writtenAt: string;
  /** Null for everyone but the author. */
  utcOffsetMinutes: number | null;
  isViewerAuthor: boolean;
  isTextEditable: boolean;
  /** Set only on friends logs. */
  authorCode: string | null;
  firstObserverCode: string | null;
  observedAt: string | null;
  likeCount: number;
  commentCount: number;
  isLiked: boolean;
  isSaved: boolean;
};
export type CreateLogRequest = {
  /** Generated by the client, so that a retry creates no duplicate. */
  id: string;
  text: string;
  visibility: Visibility;
  region: string;
  writtenAt: string;
  /** Positive east of Greenwich: 540 in Seoul. */
  utcOffsetMinutes: number;
  moonPhase: MoonPhase;
  photoUrl?: string | null;
  photoDescription?: string | null;
  musicUrl?: string | null;
};
export type VeiledLog = {
  id: string;
  state: 'veiled';
  moonPhase: MoonPhase;
  region: string;
};
export type LogOrVeiledLog = VeiledLog | Log;
export type UpdateLogRequest = {
  visibility?: Visibility;
  text?: string;
  region?: string;
};
export type Comment = {
  id: string;
  text: string;
  /** Null on comments by the log's author. */
  authorCode: string | null;
  isLogAuthor: boolean;
  isViewerAuthor: boolean;
  /** Only its author receives a hidden comment. */
  isHidden: boolean;
  createdAt: string;
};
export type CommentPage = {
  items: Comment[];
  nextCursor: string | null;
};
export type CreateCommentRequest = {
  id: string;
  text: string;
};
export type FeedPage = {
  items: LogOrVeiledLog[];
  nextCursor: string | null;
};
export type OldestVeiledLog = {
  log: VeiledLog | null;
};
export type LogPage = {
  items: Log[];
  nextCursor: string | null;
};
export type CalendarDay = {
  date: string;
  logCount: number;
};
export type Calendar = {
  days: CalendarDay[];
};
export type UploadedPhoto = {
  photoUrl: string;
};
export type UploadPhotoRequest = {
  photo: Blob;
};
export type Planet = 'earth' | 'mars' | 'jupiter' | 'saturn' | 'interstellar';
export type Voyage = {
  planet: Planet;
  logCountAtPlanet: number;
  /** Null at the final stage. */
  launchThreshold: number | null;
  totalLogCount: number;
  canLaunch: boolean;
};
export type LaunchVoyageRequest = {
  fromPlanet: Planet;
};
export type FriendshipStatus = 'pending' | 'accepted';
export type FriendshipDirection = 'incoming' | 'outgoing';
export type Friendship = {
  id: string;
  /** The other traveler's code. */
  code: string;
  status: FriendshipStatus;
  direction: FriendshipDirection;
  createdAt: string;
  acceptedAt: string | null;
};
export type FriendshipPage = {
  items: Friendship[];
  nextCursor: string | null;
};
export type CreateFriendshipRequest = {
  code: string;
};
export type Block = {
  code: string;
  createdAt: string;
};
export type BlockPage = {
  items: Block[];
  nextCursor: string | null;
};
export type CreateBlockRequest =
  | {
      code: string;
    }
  | {
      logId: string;
    }
  | {
      commentId: string;
    };
export type ReportTargetType = 'log' | 'comment';
export type ReportReason = 'abuse' | 'spam' | 'personal_info' | 'other';
export type CreateReportRequest = {
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
};
export type Notification = {
  id: string;
  kind: NotificationKind;
  actorCode: string;
  logId: string | null;
  logExcerpt: string | null;
  isRead: boolean;
  createdAt: string;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
};
