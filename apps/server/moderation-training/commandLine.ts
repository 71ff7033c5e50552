import path from 'node:path';

/** Resolves the positional argument at `index` against the directory that npm was invoked from. */
export function getPathArgument(index: number, usage: string): string {
  const argument = process.argv[2 + index];
  if (argument === undefined) {
    process.stderr.write(`Usage: ${usage}\n`);
    process.exit(2);
  }
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
