import { join } from 'node:path';

export function getRepositoryPath(...segments: string[]): string {
  return join(__dirname, '../..', ...segments);
}
