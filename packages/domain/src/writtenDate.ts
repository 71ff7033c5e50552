const MINUTE_MS = 60_000;

/**
 * Returns the calendar date (`YYYY-MM-DD`) at the location of writing. `utcOffsetMinutes` is
 * positive east of Greenwich: 540 in Seoul.
 */
export function getWrittenDate(writtenAt: Date, utcOffsetMinutes: number): string {
  return new Date(writtenAt.getTime() + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}
