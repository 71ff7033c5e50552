import type { CreateLogRequest, Log } from '../api/generatedApi';
import { renderFromTab } from './renderApp';
import { createObservedLog, createTraveler, type TestTraveler } from './testTraveler';

function getCardName(log: Log) {
  return new RegExp(`^${log.text},`);
}

/** Opens `log` from Sky, as `traveler` or else as a new one. */
export function renderLogAsReader(log: Log, traveler?: TestTraveler) {
  return renderFromTab('Sky', getCardName(log), { traveler });
}

/** Opens `log` from its author's Records. */
export function renderLogAsAuthor(log: Log, author: TestTraveler) {
  return renderFromTab('Records', getCardName(log), { traveler: author });
}

/** Opens another traveler's observed log, whose default text is "Rain again". */
export async function renderSharedLog(fields?: Partial<CreateLogRequest>) {
  const author = await createTraveler();
  const log = await createObservedLog(author, fields);
  return { author, log, ...(await renderLogAsReader(log)) };
}

/** Opens the traveler's own log, which by default is public and veiled. */
export async function renderOwnLog(fields?: Partial<CreateLogRequest>) {
  const author = await createTraveler();
  const log = await author.createLog(fields);
  return { log, ...(await renderLogAsAuthor(log, author)) };
}
