/** Every key in plain storage. docs/data-model.md describes the values. */

export const QUERY_CACHE_KEY = 'queryCache';
export const PERMANENT_QUERY_PREFIX = 'queryCache/';
/** A query whose key starts with one of these has its own storage key, and never expires. */
export const PERMANENT_QUERY_NAMES = {
  municipalities: 'municipalities',
  tiers: 'tiers',
  shops: 'shops',
  notices: 'notices',
} as const;

export const DEVICE_PREFIX = 'device/';
export const DEVICE_KEYS = {
  displayPreferences: 'displayPreferences',
  onboardingDraft: 'onboardingDraft',
  invitation: 'invitation',
  currentUserId: 'currentUserId',
} as const;

export const USERS_PREFIX = 'users/';
export function getUserPrefix(userId: string): string {
  return `${USERS_PREFIX}${userId}/`;
}
export const USER_KEYS = {
  user: 'user',
  overview: 'overview',
  settings: 'settings',
  outbox: 'outbox',
  damagedOutboxPrefix: 'damagedOutbox/',
  manifest: 'manifest',
  monthPrefix: 'months/',
} as const;

/** Every key in secure storage, except those of Firebase Auth. */
export const SECURE_KEYS = {
  transferRequestId: 'transferRequestId',
  pendingRedemption: 'pendingRedemption',
} as const;
