import type { Group } from '../../domain/groups/group';
import type { CoreServices } from '../CoreServices';
import { fetchGroup } from '../groups/groupQueries';
import type { OnboardingDraft } from './onboardingDraft';
import { registerAccount } from './registerAccount';

/** Creates the account first, because wrong codes are rate-limited per user. Safe to retry. */
export async function registerAndJoinGroup(
  services: CoreServices,
  draft: OnboardingDraft,
  joinCode: string,
): Promise<Group> {
  const { backend } = services;
  const user = await registerAccount(services, draft);
  const groupId = user.groupId ?? (await backend.callFunction('joinGroup', { joinCode })).groupId;
  return fetchGroup(backend, groupId);
}
