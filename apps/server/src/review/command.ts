import type { Dependencies } from '../dependencies.ts';
import type { PhotoStore } from '../media/photoStore.ts';
import { type ReportTarget, ReportTargetSchema } from '../reports/schemas.ts';
import { validateTravelerCode } from '../validation/input.ts';
import {
  listQueueItems,
  listReviewActions,
  type QueueItem,
  type ReviewAction,
} from './repository.ts';
import { removeTarget, restoreTarget, updateBan } from './service.ts';

export const USAGE = `Usage: npm run reports:review -- <command> [--operator <name>]

  list                        Print the logs and comments that have unreviewed reports (default)
  restore <log|comment> <id>  Show the content again; reports no longer hide it
  remove <log|comment> <id>   Erase the content permanently
  ban <code>                  Hide a traveler's shared content and stop them from sharing
  unban <code>                Lift a ban
  history                     Print every recorded action

Actions are recorded under --operator, by default the name of the system user.`;

function formatQueueItem(item: QueueItem, photoStore: PhotoStore): string {
  const fields = {
    author: item.authorCode,
    reported: item.firstReportedAt.toISOString(),
    reasons: item.reasons.join(', '),
    text: item.text,
    region: item.region,
    music: item.musicUrl,
    photo: item.photoId && photoStore.getPath(item.photoId),
    description: item.photoDescription,
  };
  const fieldLines = Object.entries(fields)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `  ${name.padEnd(12)}${value}`);
  return [
    `${item.targetType} ${item.targetId} (${item.isHidden ? 'hidden' : 'visible'})`,
    ...fieldLines,
  ].join('\n');
}

function formatAction({ createdAt, operator, action, targetType, targetId }: ReviewAction): string {
  return [createdAt.toISOString(), operator, action, targetType, targetId].join(' ');
}

function parseTarget(operands: string[]): ReportTarget {
  const [targetType, targetId] = operands;
  const result = ReportTargetSchema.safeParse({ targetType, targetId });
  if (!result.success || operands.length !== 2) {
    throw new Error(`Expected "log" or "comment", then one id.\n\n${USAGE}`);
  }
  return result.data;
}

/** Runs one command on behalf of `operator` and returns its output. */
export async function runReviewCommand(
  { db, photoStore }: Pick<Dependencies, 'db' | 'photoStore'>,
  operator: string,
  [command = 'list', ...operands]: string[],
): Promise<string> {
  switch (command) {
    case 'list': {
      const items = await listQueueItems(db);
      return (
        items.map((item) => formatQueueItem(item, photoStore)).join('\n\n') ||
        'The review queue is empty.'
      );
    }
    case 'history':
      return (
        (await listReviewActions(db)).map(formatAction).join('\n') || 'No actions are recorded.'
      );
    case 'restore':
      await restoreTarget(db, operator, parseTarget(operands));
      return `Restored ${operands.join(' ')}.`;
    case 'remove':
      await removeTarget(db, operator, parseTarget(operands));
      return `Removed ${operands.join(' ')}.`;
    case 'ban':
    case 'unban': {
      const code = validateTravelerCode(operands.join(''));
      await updateBan(db, operator, command, code);
      return `${command === 'ban' ? 'Banned' : 'Unbanned'} ${code}.`;
    }
    default:
      throw new Error(`Unknown command "${command}".\n\n${USAGE}`);
  }
}
