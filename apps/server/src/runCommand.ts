import { serializeError } from './logger.ts';

/** Runs the body of an entry point. A failure prints one line and exits with status 1. */
export async function runCommand(execute: () => Promise<void>): Promise<void> {
  try {
    await execute();
  } catch (error) {
    console.error(serializeError(error).message);
    process.exit(1);
  }
}
