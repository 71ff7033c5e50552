import { ApiError } from '../http/apiError.ts';
import type { TextModerator } from '../moderation/textModerator.ts';

async function isTextAllowed(textModerator: TextModerator, text: string): Promise<boolean> {
  try {
    return (await textModerator.checkText(text)) === 'pass';
  } catch (error) {
    throw new ApiError('moderation_unavailable', 'the text check is unavailable', { cause: error });
  }
}

/** Throws unless every non-null value of `fields` passes the text check. */
export async function moderateFields(
  textModerator: TextModerator,
  fields: Record<string, string | null>,
): Promise<void> {
  for (const [fieldName, text] of Object.entries(fields)) {
    if (text !== null && !(await isTextAllowed(textModerator, text))) {
      throw new ApiError('moderation_rejected', `${fieldName} did not pass the text check`);
    }
  }
}
