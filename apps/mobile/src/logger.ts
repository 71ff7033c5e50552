function describeError(error: unknown): string {
  return error instanceof Error ? error.name : typeof error;
}

export const logger = {
  /** Records only the type of `error`, because its message can contain log text or a token. */
  warn(message: string, error: unknown): void {
    console.warn(`${message}: ${describeError(error)}`);
  },
};
