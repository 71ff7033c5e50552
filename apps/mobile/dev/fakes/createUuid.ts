function createRandomHex(digitCount: number): string {
  const bytes = crypto.getRandomValues(new Uint8Array(digitCount));
  return Array.from(bytes, (byte) => (byte % 16).toString(16)).join('');
}

/** Returns a version 4 UUID. Browsers omit `crypto.randomUUID` on plain-HTTP origins. */
export function createUuid(): string {
  return [
    createRandomHex(8),
    createRandomHex(4),
    `4${createRandomHex(3)}`,
    `8${createRandomHex(3)}`,
    createRandomHex(12),
  ].join('-');
}
