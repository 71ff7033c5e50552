import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api } from '../api/api';
import type { ApiDependencies } from '../api/baseApi';
import type { Connection } from '../api/httpClient';
import { deviceSlice } from './deviceSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { unsentSlice } from './unsentSlice';

const rootReducer = combineSlices(api, deviceSlice, sessionSlice, settingsSlice, unsentSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type LoadedState = Omit<RootState, 'api'>;

export type AppStore = Store<RootState> &
  ApiDependencies & {
    dispatch: ThunkDispatch<RootState, ApiDependencies, UnknownAction>;
    startListening: TypedStartListening<RootState>;
  };

export function createAppStore(apiUrl: string, preloadedState: LoadedState): AppStore {
  const listeners = createListenerMiddleware<RootState>();

  function getConnection(): Connection {
    const { session, device } = store.getState();
    return { apiUrl, token: session.token, isOnline: device.isOnline };
  }

  const store = configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { getConnection } },
        // These development checks would walk every cached page on each keystroke.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  return { ...store, getConnection, startListening: listeners.startListening };
}

type MutationEndpoint<Argument, Result> = {
  initiate: (
    argument: Argument,
    options: { track: boolean },
  ) => ThunkAction<{ unwrap: () => Promise<Result> }, RootState, ApiDependencies, UnknownAction>;
};

/** Resolves to the response or rejects with a `Failure`. The store keeps neither. */
export function runMutation<Argument, Result>(
  store: AppStore,
  endpoint: MutationEndpoint<Argument, Result>,
  argument: NoInfer<Argument>,
): Promise<Result> {
  return store.dispatch(endpoint.initiate(argument, { track: false })).unwrap();
}
