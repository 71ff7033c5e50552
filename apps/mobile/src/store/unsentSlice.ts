import type { Visibility } from '@moonline/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CreateCommentRequest, CreateLogRequest } from '../api/generatedApi';
import type { AppErrorCode } from '../errors';
import type { LocalPhoto } from '../services/photoService';
import { sessionEnded } from './sessionSlice';

export type Draft = {
  text: string;
  visibility: Visibility;
  photo: LocalPhoto | null;
  photoDescription: string;
  musicUrl: string;
};

/** `photoUrl` is null until `photo` is uploaded. A refused entry waits for the traveler. */
export type OutboxEntry = Required<CreateLogRequest> & {
  photo: LocalPhoto | null;
  refusalCode: AppErrorCode | null;
};

/**
 * Everything that one account has written and the server does not have yet. It is stored as one
 * document, so a line is never in both the draft and the outbox, or in neither.
 */
export type UnsentState = {
  draft: Draft;
  outbox: OutboxEntry[];
  /** Discarded entries, which a request with a lost response may have published. */
  discardedLogIds: string[];
  /** A retry of an unchanged draft reuses its id, so a lost response creates no duplicate. */
  commentDraftsByLogId: Record<string, CreateCommentRequest | undefined>;
};

export const EMPTY_DRAFT: Draft = {
  text: '',
  visibility: 'private',
  photo: null,
  photoDescription: '',
  musicUrl: '',
};

export const EMPTY_UNSENT_STATE: UnsentState = {
  draft: EMPTY_DRAFT,
  outbox: [],
  discardedLogIds: [],
  commentDraftsByLogId: {},
};

function discardEntry(state: UnsentState, id: string): void {
  state.outbox = state.outbox.filter((entry) => entry.id !== id);
  state.discardedLogIds.push(id);
}

export const unsentSlice = createSlice({
  name: 'unsent',
  initialState: EMPTY_UNSENT_STATE,
  reducers: {
    unsentLoaded: (_state, { payload }: PayloadAction<UnsentState>) => payload,
    draftChanged: (state, { payload }: PayloadAction<Partial<Draft>>) => {
      Object.assign(state.draft, payload);
    },
    draftQueued: (state, { payload }: PayloadAction<OutboxEntry>) => {
      state.outbox.push(payload);
      state.draft = EMPTY_DRAFT;
    },
    draftRestored: (state, { payload }: PayloadAction<{ entryId: string; draft: Draft }>) => {
      discardEntry(state, payload.entryId);
      state.draft = payload.draft;
    },
    entryChanged: (state, { payload }: PayloadAction<Partial<OutboxEntry> & { id: string }>) => {
      state.outbox = state.outbox.map((entry) =>
        entry.id === payload.id ? { ...entry, ...payload } : entry,
      );
    },
    entryAcknowledged: (state, { payload: id }: PayloadAction<string>) => {
      state.outbox = state.outbox.filter((entry) => entry.id !== id);
    },
    entryDiscarded: (state, { payload: id }: PayloadAction<string>) => discardEntry(state, id),
    discardAcknowledged: (state, { payload: id }: PayloadAction<string>) => {
      state.discardedLogIds = state.discardedLogIds.filter((logId) => logId !== id);
    },
    commentDraftChanged: (
      state,
      { payload }: PayloadAction<{ logId: string; draft: CreateCommentRequest | undefined }>,
    ) => {
      state.commentDraftsByLogId[payload.logId] = payload.draft;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => EMPTY_UNSENT_STATE),
});

export const {
  unsentLoaded,
  draftChanged,
  draftQueued,
  draftRestored,
  entryChanged,
  entryAcknowledged,
  entryDiscarded,
  discardAcknowledged,
  commentDraftChanged,
} = unsentSlice.actions;
