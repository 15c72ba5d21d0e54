interface SessionInputs {
  authUser: { uid: string; isAnonymous: boolean } | null;
  /** The account whose local data is loaded. */
  account: { userId: string; isRevoked: boolean } | null;
  isOnboarding: boolean;
}

type SessionChange = 'none' | 'revokeAccount' | 'openOnboarding' | 'openAuthUser';

/** Returns the change that makes the session agree with Auth's current user. */
export function decideSessionChange(inputs: SessionInputs): SessionChange {
  const { authUser, account, isOnboarding } = inputs;
  if (account === null) {
    // Onboarding signs in anonymously before its last step. A restored user is not anonymous.
    const isUnfinished = authUser === null || (isOnboarding && authUser.isAnonymous);
    return isUnfinished ? 'openOnboarding' : 'openAuthUser';
  }
  if (authUser === null) return account.isRevoked ? 'none' : 'revokeAccount';
  return authUser.uid === account.userId && !account.isRevoked ? 'none' : 'openAuthUser';
}
