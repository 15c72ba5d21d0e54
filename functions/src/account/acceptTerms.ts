import { Timestamp } from 'firebase-admin/firestore';
import type { AcceptTermsInput } from '../../../src/domain/api/account';
import type { EmptyPayload } from '../../../src/domain/api/emptyPayload';
import { getUserRef } from '../firestore/collections';
import { readCurrentUser } from '../runtime/currentUser';
import type { CallerContext } from '../runtime/serverContext';

/** Ignores a version that is already accepted, so a retry keeps the first `termsAcceptedAt`. */
export function handleAcceptTerms(
  context: CallerContext,
  { termsVersion }: AcceptTermsInput,
): Promise<EmptyPayload> {
  const { firestore, userId, now } = context;
  return firestore.runTransaction(async (transaction) => {
    const user = await readCurrentUser(context, transaction);
    if (termsVersion > user.termsVersion) {
      const termsAcceptedAt = Timestamp.fromMillis(now);
      transaction.update(getUserRef(firestore, userId), { termsVersion, termsAcceptedAt });
    }
    return {};
  });
}
