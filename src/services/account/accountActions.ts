import { TERMS_VERSION } from '../../domain/account/user';
import { hasAcceptedCurrentTerms } from '../../domain/legal/termsRevisions';
import type { AccountStores } from './AccountStores';
import { runServerAction } from './runServerAction';

export function acceptTerms(account: AccountStores): Promise<void> {
  return runServerAction(account, {
    async send() {
      await account.backend.callFunction('acceptTerms', { termsVersion: TERMS_VERSION });
      await account.user.update({ termsVersion: TERMS_VERSION });
    },
    isApplied: hasAcceptedCurrentTerms,
  });
}

export function cancelDeletion(account: AccountStores): Promise<void> {
  return runServerAction(account, {
    async send() {
      await account.backend.callFunction('cancelDeletion', {});
      await account.user.update({ deletionDueAt: null });
    },
    isApplied: ({ deletionDueAt }) => deletionDueAt === null,
  });
}
