import { CONNECTION_ERROR_CODES, getErrorCode } from './errors';

function describeError(error: unknown): string {
  return error instanceof Error ? error.name : typeof error;
}

export const logger = {
  /** Records only the type of `error`, because its message can contain log text or a token. */
  warn(message: string, error: unknown): void {
    console.warn(`${message}: ${describeError(error)}`);
  },
};

/** Lets `task` finish unawaited, for work whose failure the traveler need not see. */
export function runInBackground(taskName: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => {
    if (!CONNECTION_ERROR_CODES.includes(getErrorCode(error))) {
      logger.warn(`${taskName} failed`, error);
    }
  });
}
