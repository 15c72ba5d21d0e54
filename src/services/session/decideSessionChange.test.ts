import { decideSessionChange } from './decideSessionChange';

const AUTH_USERS = {
  'no user': null,
  'anonymous user A': { uid: 'a', isAnonymous: true },
  'restored user A': { uid: 'a', isAnonymous: false },
  'restored user B': { uid: 'b', isAnonymous: false },
};

const PHONES = {
  'an empty phone': { account: null, isOnboarding: false },
  'an unfinished onboarding': { account: null, isOnboarding: true },
  'open account A': { account: { userId: 'a', isRevoked: false }, isOnboarding: false },
  'open account A with a draft': { account: { userId: 'a', isRevoked: false }, isOnboarding: true },
  'revoked account A': { account: { userId: 'a', isRevoked: true }, isOnboarding: false },
};

it.each([
  ['an empty phone', 'no user', 'openOnboarding'],
  ['an empty phone', 'anonymous user A', 'openAuthUser'],
  ['an empty phone', 'restored user A', 'openAuthUser'],
  ['an unfinished onboarding', 'no user', 'openOnboarding'],
  ['an unfinished onboarding', 'anonymous user A', 'openOnboarding'],
  ['an unfinished onboarding', 'restored user A', 'openAuthUser'],
  ['open account A', 'no user', 'revokeAccount'],
  ['open account A', 'anonymous user A', 'none'],
  ['open account A', 'restored user A', 'none'],
  ['open account A', 'restored user B', 'openAuthUser'],
  ['open account A with a draft', 'anonymous user A', 'none'],
  ['revoked account A', 'no user', 'none'],
  ['revoked account A', 'restored user A', 'openAuthUser'],
  ['revoked account A', 'restored user B', 'openAuthUser'],
] as const)('for %s and %s in Auth, returns %s', (phone, authUser, expected) => {
  expect(decideSessionChange({ ...PHONES[phone], authUser: AUTH_USERS[authUser] })).toBe(expected);
});
