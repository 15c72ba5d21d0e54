import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';
import type { RankingScope, RankingView } from '../../../src/domain/rankings/ranking';
import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { PreviewPhone } from '../PreviewPhone';
import type { Scene } from '../Scene';
import { PINNED_ROW_LABEL, waitForPinnedRow } from './pinnedRow';

const LONG_NICKNAME = '毎日一万歩をめざす母さん';
const FIRST_ROW_LABEL = /^(1位,|Rank 1,)/;

async function selectScope(phone: PreviewPhone, scope: RankingScope): Promise<void> {
  if (phone.variant.textScale > 1) await phone.pressControl(phone.t('rankings.scopeLabel'));
  await phone.pressControl(phone.t(`rankings.scopes.${scope}`), 'radio');
}

/** Answers this phone's ranking calls with ranks that no seed is large enough to have. */
async function serveSixDigitRanks(phone: PreviewPhone, userId: string): Promise<void> {
  const rows = ['a', 'b', 'c', 'd', userId].map((targetId, index) => ({
    targetId,
    label: LONG_NICKNAME,
    rank: index < 3 ? index + 1 : 234_501 + index,
    avgSteps: 100_000 - 1234 * index,
    nextHigher: { rank: 234_500 + index, avgSteps: 100_000 - 1234 * (index - 1) },
  }));
  const ranking: RankingView = {
    computedAt: Date.now(),
    rowCount: rows.length,
    rows,
    ownRank: rows.at(-1) ?? null,
    cohortAverages: {},
  };
  await phone.page.route('**/getRanking', (route) =>
    route.fulfill({ json: { result: { ranking } } }),
  );
}

export const showRankingWithLargeFigures: Scene = async (phone, capture) => {
  await serveSixDigitRanks(phone, await phone.signInAsNewResident({ nickname: LONG_NICKNAME }));
  await phone.pressControl(phone.t('tabs.Ranking'), 'tab');
  await waitForPinnedRow(phone);
  await capture('ranking-large-figures');
  await phone.pressControl(PINNED_ROW_LABEL);
  await phone.waitForText('234,504');
  await capture('ranking-nearby-large-figures');
};

export const showRankings: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signIn(DEMO_RESIDENT_ID);
  // On a Monday the resident's only steps of the week are those that this sign-in has uploaded.
  await handleComputeRankings({ ...phone.server, now: Date.now() });
  await phone.pressControl(t('rankings.weekRank'));
  await waitForPinnedRow(phone);
  await capture('ranking-individual');

  await selectScope(phone, 'group');
  await waitForPinnedRow(phone);
  await capture('ranking-group');
  await phone.pressControl(FIRST_ROW_LABEL);
  await phone.pressControl(t('publicNames.report'));
  await capture('ranking-name-report');
  await phone.pressControl(t('common.cancel'));

  await selectScope(phone, 'municipality');
  await waitForPinnedRow(phone);
  await capture('ranking-municipality');
  await phone.updateSimulator({ network: 'offline' });
  await phone.page.getByRole('img', { name: t('rankings.map.summary') }).click();
  await capture('ranking-map-selection-offline');
  await phone.pressControl(`${t('rankings.periodLabel')},`);
  await capture('ranking-periods');
  await phone.pressControl(t('rankings.periods.lastMonth'), 'radio');
  await phone.waitForText(t('common.loadFailed'));
  await capture('ranking-error');
};

export const showPublicName: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.launchApp();
  await phone.updateSimulator({ healthAccess: 'denied' });
  await phone.signInAsNewResident({ nickname: LONG_NICKNAME, isNameHidden: true });
  await phone.pressControl(t('tabs.Ranking'), 'tab');
  await selectScope(phone, 'group');
  await phone.waitForText(t('rankings.missingRow.noGroup'));
  await phone.pressControl(FIRST_ROW_LABEL);
  await phone.pressControl(t('publicNames.hide'));
  await capture('ranking-without-own-row');

  await phone.pressControl(t('tabs.Menu'), 'tab');
  await phone.pressControl(t('publicNames.title'));
  await capture('public-name');
};
