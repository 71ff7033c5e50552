import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { createDevConfig } from '../../dev/config.ts';

type Environment = Record<string, string>;

export const PRODUCTION_ENVIRONMENT = {
  RECOVERY_CODE_SECRET: createDevConfig({}).RECOVERY_CODE_SECRET,
  TRUSTED_PROXY_COUNT: '0',
  HOST: '127.0.0.1',
  PORT: '0',
};

/**
 * Starts a TypeScript entry point with only `environment`, and stops it after the test. `launcher`
 * is a command that executes its remaining arguments.
 */
function spawnEntryPoint(args: string[], environment: Environment, launcher: string[] = []) {
  const [command, ...commandArgs] = [...launcher, process.execPath, '--import', 'tsx', ...args];
  const child = spawn(command, commandArgs, {
    cwd: new URL('../..', import.meta.url),
    env: environment,
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGTERM');
    await exitCode;
  });
  return { child, exitCode };
}

export async function runEntryPoint(args: string[], environment: Environment) {
  const { child, exitCode } = spawnEntryPoint(args, environment);
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr)]);
  return { stdout, stderr, exitCode: await exitCode };
}

/** Resolves when the process has printed its first line. */
export async function startEntryPoint(path: string, environment: Environment, launcher?: string[]) {
  const { child, exitCode } = spawnEntryPoint([path], environment, launcher);
  child.stderr.pipe(process.stderr);
  const output = createInterface(child.stdout);
  const [firstLine] = await once(output, 'line');
  const laterLines: string[] = [];
  output.on('line', (line) => laterLines.push(line));
  return { child, exitCode, firstLine, laterLines };
}

export async function startApiProcess(environment: Environment, launcher?: string[]) {
  const apiProcess = await startEntryPoint(
    'src/main.ts',
    { ...PRODUCTION_ENVIRONMENT, ...environment },
    launcher,
  );
  return { ...apiProcess, baseUrl: `http://127.0.0.1:${JSON.parse(apiProcess.firstLine).port}` };
}
