import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';
import {
  getPagesCollection,
  getRankingsCollection,
} from '../../../functions/src/rankings/rankingDocuments';
import { toDateKey } from '../../../src/domain/dates';
import { getPeriod, getPreviousPeriod } from '../../../src/domain/periods';
import { getRankingId } from '../../../src/domain/rankings/ranking';
import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { PreviewPhone } from '../PreviewPhone';
import type { Scene } from '../Scene';

const LONG_NICKNAME = '毎日一万歩をめざす母さん';
const GAP_TEXT = /位との差|behind no\.|トップです|In the lead/;
const FIRST_ROW_LABEL = /^(1位,|Rank 1,)/;

async function selectOption(phone: PreviewPhone, label: string): Promise<void> {
  await phone.pressControl(label, 'radio');
  await phone.waitForText(GAP_TEXT);
}

/** Adds a page to last week's ranking that only `userId` finds, so it affects no other scene. */
async function addSixDigitPage({ server }: PreviewPhone, userId: string): Promise<void> {
  const period = getPreviousPeriod(getPeriod('week', toDateKey(server.now)));
  const rankingId = getRankingId({ scope: 'individual', period });
  const ranking = await getRankingsCollection(server.firestore).doc(rankingId).get();
  const targetIds = ['a', 'b', 'c', 'd', userId, 'e'];
  await getPagesCollection(server.firestore, rankingId).add({
    runId: ranking.get('runId'),
    pageIndex: 2345,
    targetIds,
    rows: targetIds.map((targetId, index) => ({
      targetId,
      label: LONG_NICKNAME,
      rank: 234_501 + index,
      avgSteps: 100_000 - 1234 * index,
    })),
    nextHigher: null,
  });
}

export const showRankingWithLargeFigures: Scene = async (phone, capture) => {
  const { t } = phone;
  await addSixDigitPage(phone, await phone.signInAsNewResident({ nickname: LONG_NICKNAME }));
  await phone.pressControl(t('tabs.Ranking'), 'tab');
  await phone.pressControl(t('rankings.previousPeriods.week'));
  await phone.waitForText('234,505');
  await capture('ranking-large-figures');
  await phone.pressControl(GAP_TEXT);
  await capture('ranking-nearby-large-figures');
};

export const showRankings: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signIn(DEMO_RESIDENT_ID);
  // On a Monday the resident's only steps of the week are those that this sign-in has uploaded.
  await handleComputeRankings({ ...phone.server, now: Date.now() });
  await phone.pressControl(t('rankings.weekRank'));
  await phone.waitForText(GAP_TEXT);
  await capture('ranking-individual');
  await phone.pressControl(GAP_TEXT);
  await capture('ranking-nearby');
  await phone.pressControl(t('common.back'));

  await selectOption(phone, t('rankings.scopes.group'));
  await capture('ranking-group');
  await phone.pressControl(FIRST_ROW_LABEL);
  await capture('ranking-name-actions');
  await phone.pressControl(t('publicNames.report'));
  await capture('ranking-name-report');
  await phone.pressControl(t('common.cancel'));

  await selectOption(phone, t('rankings.scopes.municipality'));
  await phone.pressControl(t('rankings.previousPeriods.week'));
  await selectOption(phone, t('rankings.periodTypes.month'));
  await phone.updateSimulator({ network: 'offline' });
  await capture('ranking-municipality-offline');
  await phone.pressControl(t('rankings.currentPeriods.month'));
  await phone.waitForText(t('common.loadFailed'));
  await capture('ranking-error');
};

export const showPublicName: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.updateSimulator({ healthAccess: 'denied' });
  await phone.signInAsNewResident({ nickname: LONG_NICKNAME, isNameHidden: true });
  await phone.pressControl(t('tabs.Ranking'), 'tab');
  await phone.pressControl(t('rankings.scopes.group'), 'radio');
  await phone.pressControl(FIRST_ROW_LABEL);
  await phone.pressControl(t('publicNames.hide'));
  await capture('ranking-without-own-row');

  await phone.pressControl(t('tabs.Menu'), 'tab');
  await phone.pressControl(t('publicNames.title'));
  await capture('public-name');
};
