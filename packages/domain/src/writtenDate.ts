const MINUTE_MS = 60_000;

/** `utcOffsetMinutes` is positive east of Greenwich: 540 in Seoul. */
function toLocalIsoString(instant: Date, utcOffsetMinutes: number): string {
  return new Date(instant.getTime() + utcOffsetMinutes * MINUTE_MS).toISOString();
}

/** Returns the calendar date (`YYYY-MM-DD`) at the location of writing. */
export function getWrittenDate(writtenAt: Date, utcOffsetMinutes: number): string {
  return toLocalIsoString(writtenAt, utcOffsetMinutes).slice(0, 10);
}

/** Returns the time of day (`HH:mm`) at the location of writing. */
export function getWrittenTime(writtenAt: Date, utcOffsetMinutes: number): string {
  return toLocalIsoString(writtenAt, utcOffsetMinutes).slice(11, 16);
}
