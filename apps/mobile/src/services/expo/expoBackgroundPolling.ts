import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { logger } from '../../logger';
import type { BackgroundPolling } from '../backgroundPolling';

const TASK_NAME = 'poll-push-messages';

/** Android's minimum. A registered task keeps its old interval until it is unregistered. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at module scope of the entry file: a background launch may mount no component. */
export function defineBackgroundPollingTask(run: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await run();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logger.warn('Background polling failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const expoBackgroundPolling: BackgroundPolling = {
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
