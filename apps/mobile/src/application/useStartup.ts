import type { i18n as I18n } from 'i18next';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/types';
import type { Runtime } from '../sync/runtime';
import { createRuntime, startRuntime } from './startup';

/** Returns the running runtime, or null while storage loads. A failure goes to the error boundary. */
export function useStartup(services: Services, i18n: I18n): Runtime | null {
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    let isMounted = true;
    let stopRuntime: Unsubscribe | undefined;
    createRuntime(services, i18n)
      .then((createdRuntime) => {
        if (isMounted) {
          stopRuntime = startRuntime(createdRuntime);
          setRuntime(createdRuntime);
        }
      })
      .catch(showBoundary);
    return () => {
      isMounted = false;
      stopRuntime?.();
    };
  }, [services, i18n, showBoundary]);

  return runtime;
}
