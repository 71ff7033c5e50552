/** The canonical form of a typed value, or the API error code that explains its refusal. */
export type ParseResult<ErrorCode extends string> =
  Readonly<{ isValid: true; value: string }> | Readonly<{ isValid: false; errorCode: ErrorCode }>;
