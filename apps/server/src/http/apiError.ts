export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_cursor: 400,
  text_empty: 400,
  text_too_long: 400,
  code_ambiguous_character: 400,
  code_malformed: 400,
  music_link_invalid: 400,
  region_has_coordinates: 400,
  own_code: 400,
  photo_invalid: 400,
  photo_not_found: 400,
  unauthorized: 401,
  recovery_code_not_found: 401,
  forbidden: 403,
  own_log: 403,
  own_comment: 403,
  traveler_banned: 403,
  not_found: 404,
  id_conflict: 409,
  log_veiled: 409,
  log_not_editable: 409,
  comments_closed: 409,
  friendship_not_pending: 409,
  launch_window_closed: 409,
  body_too_large: 413,
  photo_too_large: 413,
  unsupported_media_type: 415,
  photo_type_unsupported: 415,
  moderation_rejected: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  moderation_unavailable: 503,
  media_unavailable: 503,
  codes_exhausted: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** A refusal that is sent to the client. `message` must contain no user text and no secret. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** The response is the same for a missing resource and for one that the viewer cannot access. */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError('not_found', `the requested ${resourceName} was not found`);
}

export function requireFound<Value>(value: Value | undefined, resourceName: string): Value {
  if (value === undefined) {
    throw createNotFoundError(resourceName);
  }
  return value;
}
