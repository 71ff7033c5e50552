import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, type AppErrorCode } from '../errors';
import { translateError } from '../i18n/translateError';
import { showToast } from './toast';

export type Action<Arguments extends unknown[] = []> = Readonly<{
  run: (...args: Arguments) => Promise<void>;
  isBusy: boolean;
  errorCode: AppErrorCode | null;
  errorMessage: string | null;
  clearError: () => void;
}>;

/** Tracks the busy and failed states of `operation`, and ignores calls while it is running. */
export function useAction<Arguments extends unknown[]>(
  operation: (...args: Arguments) => Promise<unknown>,
  onError?: (errorMessage: string) => void,
): Action<Arguments> {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);
  // A second tap can arrive before the render that disables the control.
  const isRunningRef = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorCode(null);
    try {
      await operation(...args);
    } catch (error) {
      setErrorCode(getErrorCode(error));
      onError?.(translateError(t, getErrorCode(error)));
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return {
    run,
    isBusy,
    errorCode,
    errorMessage: errorCode && translateError(t, errorCode),
    clearError: () => setErrorCode(null),
  };
}

/** `useAction` for a control that has no room for an inline error. */
export function useToastAction<Arguments extends unknown[]>(
  operation: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  return useAction(operation, showToast);
}

/** `useAction` that also runs once when its component mounts. */
export function useActionOnMount(operation: () => Promise<unknown>): Action {
  const action = useAction(operation);
  const runAction = useEffectEvent(action.run);
  useEffect(() => {
    void runAction();
  }, []);
  return action;
}
