import type { User } from '../../domain/account/user';
import { getFailureReason, type FailureReason } from '../backend/failure';
import type { CoreServices } from '../CoreServices';
import type { OnboardingDraft } from './onboardingDraft';
import { registerAccount } from './registerAccount';

/** A retry would fail too, so onboarding ends without the group. */
const JOIN_REFUSALS: FailureReason[] = ['invalid_code', 'group_full', 'rate_limited'];

/**
 * Returns the name of the group with `joinCode` without joining, which would show the nickname to
 * its members. Creates the account first, because wrong codes are rate-limited per user.
 */
export async function fetchGroupName(
  services: CoreServices,
  draft: OnboardingDraft,
  joinCode: string,
): Promise<string> {
  await registerAccount(services, draft);
  return (await services.backend.callFunction('checkJoinCode', { joinCode })).name;
}

/** Returns the id of the joined group, or null if the draft has none or the server refuses it. */
export async function joinDraftGroup(
  { backend }: CoreServices,
  { joinCode, joinedGroupName }: OnboardingDraft,
  user: User,
): Promise<string | null> {
  // An attempt whose reply was lost has joined, and the draft may have changed since.
  if (user.groupId !== null) await backend.callFunction('leaveGroup', {});
  if (joinedGroupName === null) return null;

  try {
    return (await backend.callFunction('joinGroup', { joinCode })).groupId;
  } catch (error) {
    if (JOIN_REFUSALS.includes(getFailureReason(error))) return null;
    throw error;
  }
}
