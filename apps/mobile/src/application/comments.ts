import { parseText, TEXT_LIMITS } from '@moonline/domain';
import { useMemo } from 'react';

import { api } from '../api/api';
import type { Comment, Log } from '../api/generatedApi';
import { AppError, getValidValue, ignoreNotFound } from '../errors';
import {
  hasCachedComment,
  insertCachedComment,
  removeCachedComment,
  updateCachedLog,
} from '../store/contentCache';
import { runMutation } from '../store/store';
import { commentDraftChanged } from '../store/unsentSlice';
import type { Runtime } from '../sync/runtime';
import { useAppSelector, useRuntime } from './runtimeContext';
import { usePagedItems, type PagedItems } from './usePagedItems';

export type CommentDraft = Readonly<{
  text: string;
  setText: (text: string) => void;
  postComment: () => Promise<void>;
}>;

export function isCommentable(log: Log): boolean {
  return log.state === 'observed' && log.visibility !== 'private';
}

export function useComments(logId: string): PagedItems<Comment> {
  const list = usePagedItems<Comment>(api.useListCommentPagesInfiniteQuery(logId));
  // A new comment is appended to the last loaded page, and arrives again with the final page.
  const items = useMemo(() => {
    const commentsById = new Map(list.items.map((comment) => [comment.id, comment]));
    return [...commentsById.values()].sort(
      (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
    );
  }, [list.items]);
  return { ...list, items };
}

export function useCommentDraft({ id: logId, commentCount }: Log): CommentDraft {
  const { services, store } = useRuntime();
  const draft = useAppSelector((state) => state.unsent.commentDraftsByLogId[logId]);

  function setText(text: string): void {
    const id = services.idGenerator.createUuid();
    store.dispatch(commentDraftChanged({ logId, draft: text ? { id, text } : undefined }));
  }

  async function postComment(): Promise<void> {
    if (!draft) {
      throw new AppError('text_empty');
    }
    const text = getValidValue(parseText(draft.text, TEXT_LIMITS.comment));
    const comment = await runMutation(store, api.endpoints.createComment, {
      id: logId,
      createCommentRequest: { id: draft.id, text },
    });
    if (!hasCachedComment(store.getState(), logId, comment.id)) {
      insertCachedComment(store, logId, comment);
      updateCachedLog(store, { id: logId, commentCount: commentCount + 1 });
    }
    // Keeps anything that was typed while the request was in flight.
    setText(
      store.getState().unsent.commentDraftsByLogId[logId]?.text.replace(draft.text, '') ?? '',
    );
  }

  return { text: draft?.text ?? '', setText, postComment };
}

export function evictComment({ store }: Runtime, logId: string, commentId: string): void {
  removeCachedComment(store, logId, commentId);
  store.dispatch(api.util.invalidateTags(['Notifications', { type: 'Log', id: logId }]));
}

export async function deleteComment(
  runtime: Runtime,
  logId: string,
  commentId: string,
): Promise<void> {
  await ignoreNotFound(runMutation(runtime.store, api.endpoints.deleteComment, commentId));
  evictComment(runtime, logId, commentId);
}
