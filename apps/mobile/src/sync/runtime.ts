import { createAction } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';

import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/types';
import type { StateWriter } from '../store/stateWriter';
import type { AppStore } from '../store/store';

/** The dependencies of every use case and background process. */
export type Runtime = StateWriter & Readonly<{ services: Services; store: AppStore; i18n: I18n }>;

/** The app came online, entered the foreground or reconnected, and may have missed events. */
export const connectionResumed = createAction('sync/connectionResumed');

export function subscribeToResume(store: AppStore, listener: () => void): Unsubscribe {
  return store.startListening({ actionCreator: connectionResumed, effect: listener });
}
