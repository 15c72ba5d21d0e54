import { signInAnonymously, signOut, updateCurrentUser } from 'firebase/auth';
import { createProfileSchema } from '../../domain/account/profile';
import { TERMS_VERSION, type User } from '../../domain/account/user';
import { hasUserFields, writeUserFields } from '../account/userDocument';
import { getFailureReason } from '../backend/failure';
import type { CoreServices } from '../CoreServices';
import type { OnboardingDraft } from './onboardingDraft';

/** Signs in anonymously and creates the server account. A retry reuses the same uid. */
export async function registerAccount(
  { backend, platform }: CoreServices,
  draft: OnboardingDraft,
): Promise<User> {
  const schema = createProfileSchema(platform.clock.getTime());
  const profile = schema.validateSync(draft, { stripUnknown: true });

  await backend.applyRequestTimeout(backend.auth.authStateReady());
  if (backend.auth.currentUser === null)
    await backend.applyRequestTimeout(signInAnonymously(backend.auth));
  // Stores the sign-in again: after a failed write, Auth still holds the user in memory.
  await updateCurrentUser(backend.auth, backend.auth.currentUser);

  try {
    const input = { ...profile, termsVersion: TERMS_VERSION };
    const user = await backend.callFunction('createAccount', input);
    // An earlier attempt created the account, and the resident has edited the draft since.
    if (!hasUserFields(user, profile)) await writeUserFields(backend, user.id, profile);
    return { ...user, ...profile };
  } catch (error) {
    if (getFailureReason(error) === 'session_revoked') await signOut(backend.auth);
    throw error;
  }
}
