import { createContext, use } from 'react';
import { useSelector } from 'react-redux';

import type { RootState } from '../store/store';
import type { Runtime } from '../sync/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called inside RuntimeContext');
  }
  return runtime;
}

export const useAppSelector = useSelector.withTypes<RootState>();
