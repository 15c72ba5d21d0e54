import { signInWithCustomToken } from 'firebase/auth';
import type { TransferCredentials } from '../../domain/transfer/transfer';
import type { PlatformServices } from '../../platform/PlatformServices';
import { getFailureReason, type FailureReason } from '../backend/failure';
import type { CoreServices } from '../CoreServices';
import { SECURE_KEYS } from '../storage/storageKeys';
import { writeSecureItem } from '../storage/writeSecureItem';

/** A request that fails with one of these reasons has redeemed nothing. */
const REDEMPTION_REFUSALS: FailureReason[] = ['invalid_credentials', 'code_locked', 'own_code'];

/** A code that this phone has sent without signing in. The server may have redeemed it. */
interface PendingRedemption {
  code: string;
  /** The account that was open on this phone, and which the resident agreed to replace. */
  openUserId: string | null;
}

/** The id is never replaced, so entering the code again repeats a redemption at any later time. */
async function getRequestId(platform: PlatformServices): Promise<string> {
  const storedId = await platform.secureStorage.getItem(SECURE_KEYS.transferRequestId);
  if (storedId !== null) return storedId;

  const requestId = platform.createUuid();
  await writeSecureItem(platform.secureStorage, SECURE_KEYS.transferRequestId, requestId);
  return requestId;
}

function storePendingRedemption(
  { secureStorage }: PlatformServices,
  json: string | null,
): Promise<void> {
  if (json === null) return secureStorage.removeItem(SECURE_KEYS.pendingRedemption);
  return writeSecureItem(secureStorage, SECURE_KEYS.pendingRedemption, json);
}

async function completeRedemption(
  { backend, platform }: CoreServices,
  customToken: string,
  openUserId: string | null,
): Promise<void> {
  if (openUserId === null && backend.auth.currentUser?.isAnonymous) {
    // An unfinished onboarding may have created an account. A failure must not block the restore.
    await backend.callFunction('discardUnusedAccount', {}).catch((error: unknown) => {
      platform.crashReporter.reportFailure('discard_failed', { reason: getFailureReason(error) });
    });
  }
  await backend.applyRequestTimeout(signInWithCustomToken(backend.auth, customToken));
  await storePendingRedemption(platform, null);
}

/** Signs Auth in as the account of `code`. The PIN is never stored. */
export async function redeemCode(
  services: CoreServices,
  { code, pin }: TransferCredentials,
  openUserId: string | null,
): Promise<void> {
  const { backend, platform } = services;
  const requestId = await getRequestId(platform);
  const previousJson = await platform.secureStorage.getItem(SECURE_KEYS.pendingRedemption);
  const redemption: PendingRedemption = { code, openUserId };
  await storePendingRedemption(platform, JSON.stringify(redemption));

  try {
    const { customToken } = await backend.callFunction('redeemTransfer', { code, pin, requestId });
    await completeRedemption(services, customToken, openUserId);
  } catch (error) {
    // The outcome of an earlier request, whose reply was lost, is still unknown.
    if (REDEMPTION_REFUSALS.includes(getFailureReason(error))) {
      await storePendingRedemption(platform, previousJson);
    }
    throw error;
  }
}

/** Completes a redemption that the server accepted earlier. Returns whether it signed Auth in. */
export async function resumeRedemption(
  services: CoreServices,
  openUserId: string | null,
): Promise<boolean> {
  const { backend, platform } = services;
  const json = await platform.secureStorage.getItem(SECURE_KEYS.pendingRedemption);
  if (json === null) return false;
  const redemption = JSON.parse(json) as PendingRedemption;
  // An account that was created after the attempt has no code, so replacing it would orphan it.
  if (openUserId !== null && openUserId !== redemption.openUserId) return false;

  try {
    const input = { code: redemption.code, requestId: await getRequestId(platform) };
    const { customToken } = await backend.callFunction('resumeTransfer', input);
    await completeRedemption(services, customToken, openUserId);
    return true;
  } catch (error) {
    if (getFailureReason(error) !== 'invalid_credentials') throw error;
    await storePendingRedemption(platform, null);
    return false;
  }
}
