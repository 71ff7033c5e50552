import { CONNECTION_ERROR_CODES, getErrorCode } from './errors';

function describeError(error: unknown): string {
  const errorCode = getErrorCode(error);
  return errorCode === 'unknown' && error instanceof Error ? error.name : errorCode;
}

export const logger = {
  /** Records only the code or type of `error`, because its message can contain log text or a token. */
  warn(message: string, error: unknown): void {
    console.warn(`${message}: ${describeError(error)}`);
  },
};

/** The end of a session aborts its requests, and RTK Query rejects each with a plain object. */
function isAbortError(error: unknown): boolean {
  return (
    typeof error === 'object' && error !== null && 'name' in error && error.name === 'AbortError'
  );
}

/** Lets `task` finish unawaited, for work whose failure the traveler need not see. */
export function runInBackground(taskName: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => {
    if (!isAbortError(error) && !CONNECTION_ERROR_CODES.includes(getErrorCode(error))) {
      logger.warn(`${taskName} failed`, error);
    }
  });
}
