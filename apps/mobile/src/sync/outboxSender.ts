import { createAction } from '@reduxjs/toolkit';

import { getRetryAfterMs } from '../errors';
import type { Unsubscribe } from '../services/types';
import { deviceChanged } from '../store/deviceSlice';
import { combineSubscriptions } from '../store/subscriptions';
import { sendDiscardRequest, sendEntryRequest } from './outboxRequests';
import { createRetryTimer } from './retryTimer';
import { subscribeToResume, type Runtime } from './runtime';

export const outboxSendRequested = createAction('sync/outboxSendRequested');

/** Sends the outbox one request at a time, in order: at launch, on request, on resume and on retry. */
export function startOutboxSender(runtime: Runtime): Unsubscribe {
  const { store } = runtime;
  const abortController = new AbortController();
  const { signal } = abortController;
  const retryTimer = createRetryTimer(sendOutbox);
  let isSending = false;

  function startNextRequest(): Promise<void> | null {
    const { discardedLogIds, outbox } = store.getState().unsent;
    // A discard goes first, because its log may be public.
    if (discardedLogIds[0]) {
      return sendDiscardRequest(runtime, discardedLogIds[0]);
    }
    const entry = outbox.find(({ refusalCode }) => refusalCode === null);
    return entry ? sendEntryRequest(runtime, entry, signal) : null;
  }

  async function sendOutbox(): Promise<void> {
    if (isSending) {
      return;
    }
    isSending = true;
    store.dispatch(deviceChanged({ isOutboxSending: true }));
    try {
      while (!signal.aborted) {
        const request = startNextRequest();
        if (!request) {
          break;
        }
        await request;
        retryTimer.resetBackoff();
      }
    } catch (error) {
      if (!signal.aborted) {
        retryTimer.scheduleRetry(getRetryAfterMs(error));
      }
    }
    isSending = false;
    store.dispatch(deviceChanged({ isOutboxSending: false }));
  }

  function sendWithoutBackoff(): void {
    retryTimer.resetBackoff();
    void sendOutbox();
  }

  sendWithoutBackoff();
  return combineSubscriptions(
    store.startListening({ actionCreator: outboxSendRequested, effect: sendWithoutBackoff }),
    subscribeToResume(store, sendWithoutBackoff),
    retryTimer.resetBackoff,
    () => abortController.abort(),
  );
}
