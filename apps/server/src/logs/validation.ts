import { getLogTextLimit, type Visibility } from '@moonline/domain';

import { assertNotBanned, type Viewer } from '../auth/viewer.ts';
import type { TextModerator } from '../moderation/textModerator.ts';
import { validateText } from '../validation/input.ts';
import { moderateFields } from '../validation/moderateFields.ts';
import type { Log } from './schemas.ts';

export function validateLogText(input: string, visibility: Visibility): string {
  const limitName = `the limit for visibility ${visibility}`;
  return validateText('text', input, getLogTextLimit(visibility), limitName);
}

/** Throws unless `viewer` may give `log` its visibility. A private log is never checked. */
export async function assertShareable(
  textModerator: TextModerator,
  viewer: Viewer,
  log: Pick<Log, 'visibility' | 'text' | 'region' | 'photoDescription'>,
): Promise<void> {
  if (log.visibility !== 'private') {
    assertNotBanned(viewer);
    const { text, region, photoDescription } = log;
    await moderateFields(textModerator, { text, region, photoDescription });
  }
}
