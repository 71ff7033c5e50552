import {
  getLogTextLimit,
  isBlankText,
  parseMusicLink,
  parseText,
  TEXT_LIMITS,
  type ParseResult,
} from '@moonline/domain';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getValidValue, type AppErrorCode } from '../errors';
import { draftChanged, type Draft, type OutboxEntry } from '../store/unsentSlice';
import { useRuntime } from './runtimeContext';

export { EMPTY_DRAFT, type Draft } from '../store/unsentSlice';

type FieldResult = ParseResult<AppErrorCode>;

/** An optional field that is blank is null. */
export type ParsedDraft = Readonly<{
  text: FieldResult;
  musicUrl: FieldResult | null;
  photoDescription: FieldResult | null;
}>;

export function parseDraft({
  text,
  visibility,
  musicUrl,
  photo,
  photoDescription,
}: Draft): ParsedDraft {
  const hasDescription = photo !== null && !isBlankText(photoDescription);
  return {
    text: parseText(text, getLogTextLimit(visibility)),
    musicUrl: isBlankText(musicUrl) ? null : parseMusicLink(musicUrl),
    photoDescription: hasDescription
      ? parseText(photoDescription, TEXT_LIMITS.photoDescription)
      : null,
  };
}

export function isDraftValid(draft: Draft): boolean {
  return Object.values(parseDraft(draft)).every((result) => result === null || result.isValid);
}

/** Returns the normalized content of `draft`, or throws for its first invalid field. */
export function getDraftContent(draft: Draft): Pick<OutboxEntry, keyof Draft> {
  const { text, musicUrl, photoDescription } = parseDraft(draft);
  return {
    ...draft,
    text: getValidValue(text),
    musicUrl: musicUrl && getValidValue(musicUrl),
    photoDescription: photoDescription && getValidValue(photoDescription),
  };
}

/** The store freezes what it receives, and the form mutates its values. */
export function cloneDraft(draft: Draft): Draft {
  return { ...draft, photo: draft.photo && { ...draft.photo } };
}

/** Returns a form that starts from the stored draft and stores every change. */
export function useDraftForm(): UseFormReturn<Draft> {
  const { store } = useRuntime();
  const form = useForm<Draft>({ defaultValues: store.getState().unsent.draft });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => store.dispatch(draftChanged(cloneDraft(values))),
      }),
    [store, subscribe],
  );
  return form;
}
