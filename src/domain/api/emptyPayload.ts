/** The input or result of a callable that has no fields. */
export type EmptyPayload = Record<string, never>;
