import type { ReportNameInput } from '../../domain/api/publicNames';
import type { Account } from '../account/Account';
import type { Setting } from '../account/AccountSettings';
import { runServerAction } from '../account/runServerAction';
import { invalidateGroup } from '../groups/groupQueries';
import { invalidateRankings } from '../rankings/rankingQueries';

/** The users and groups whose names the resident has hidden on this phone. */
export const HIDDEN_NAME_IDS: Setting<string[]> = { key: 'hiddenNameIds', defaultValue: [] };

export async function setAnonymity(account: Account, isAnonymous: boolean): Promise<void> {
  try {
    await runServerAction(account, {
      async send() {
        await account.backend.callFunction('setAnonymity', { isAnonymous });
        await account.user.update({ isAnonymous });
      },
      isApplied: (user) => user.isAnonymous === isAnonymous,
    });
  } finally {
    void invalidateRankings(account);
    void invalidateGroup(account);
  }
}

export function setNameHidden(
  { settings }: Account,
  targetId: string,
  isHidden: boolean,
): Promise<void> {
  const otherIds = settings.get(HIDDEN_NAME_IDS).filter((id) => id !== targetId);
  return settings.set(HIDDEN_NAME_IDS, isHidden ? [...otherIds, targetId] : otherIds);
}

export function unhideAllNames({ settings }: Account): Promise<void> {
  return settings.set(HIDDEN_NAME_IDS, []);
}

/** Also hides the name on this phone. */
export async function reportName(account: Account, target: ReportNameInput): Promise<void> {
  await runServerAction(account, {
    send: () => account.backend.callFunction('reportName', target),
  });
  await setNameHidden(account, target.targetId, true);
}
