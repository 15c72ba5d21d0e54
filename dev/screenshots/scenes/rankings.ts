import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { PreviewPhone } from '../PreviewPhone';
import type { Scene } from '../Scene';

const GAP_TEXT = /位まで|behind no\.|トップです|In the lead/;
const FIRST_ROW_LABEL = /^(1位、|Rank 1,)/;

async function selectOption(phone: PreviewPhone, label: string): Promise<void> {
  await phone.press(label, 'radio');
  await phone.waitForText(GAP_TEXT);
}

export const showRankings: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signIn(DEMO_RESIDENT_ID);
  await phone.press(t('rankings.weekRank'));
  await phone.waitForText(GAP_TEXT);
  await capture('ranking-individual');
  await phone.press(GAP_TEXT);
  await capture('ranking-nearby');
  await phone.press(t('common.back'));

  await selectOption(phone, t('rankings.scopes.group'));
  await capture('ranking-group');
  await phone.press(FIRST_ROW_LABEL);
  await capture('ranking-name-actions');
  await phone.press(t('publicNames.report'));
  await capture('ranking-name-report');
  await phone.press(t('common.cancel'));

  await selectOption(phone, t('rankings.scopes.municipality'));
  await phone.press(t('rankings.previousPeriods.week'));
  await selectOption(phone, t('rankings.periodTypes.month'));
  await phone.updateSimulator({ network: 'offline' });
  await capture('ranking-municipality-offline');
  await phone.press(t('rankings.currentPeriods.month'));
  await phone.waitForText(t('common.loadFailed'));
  await capture('ranking-error');
};

export const showPublicName: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.updateSimulator({ healthAccess: 'denied' });
  await phone.signInAsNewResident({ nickname: '毎日一万歩をめざす母さん', isNameHidden: true });
  await phone.press(t('tabs.Ranking'), 'tab');
  await phone.press(t('rankings.scopes.group'), 'radio');
  await phone.press(FIRST_ROW_LABEL);
  await phone.press(t('publicNames.hide'));
  await capture('ranking-without-own-row');

  await phone.press(t('tabs.Menu'), 'tab');
  await phone.press(t('publicNames.title'));
  await capture('public-name');
};
