/** The values of `details.reason` on a refused callable. */
export const REFUSAL_REASONS = [
  'invalid_argument',
  'session_revoked',
  'rate_limited',
  'invalid_code',
  'name_not_allowed',
  'already_in_group',
  'not_in_group',
  'not_group_owner',
  'group_full',
  'invalid_team_size',
  'entry_closed',
  'event_not_found',
  'event_not_started',
  'event_ended',
  'event_cancelled',
  'already_checked_in',
  'invalid_credentials',
  'code_locked',
  'own_code',
] as const;

export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** The values of `details.cause` on a `session_revoked` refusal. */
export type RevocationCause = 'transferred' | 'deleted' | 'missing';
