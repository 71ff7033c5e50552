/** Millisecond precision, because a cursor has no more. */
export const TIME = { withTimezone: true, precision: 3 } as const;

export const CASCADE = { onDelete: 'cascade' } as const;
export const SET_NULL = { onDelete: 'set null' } as const;
