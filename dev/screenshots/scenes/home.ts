import { toDateKey } from '../../../src/domain/dates';
import { generateHistoryDay, writeHistoryDay } from '../../seed/historyDay';
import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { PreviewPhone } from '../PreviewPhone';
import type { Scene } from '../Scene';
import { scrollToText } from './scrollToText';

const HEIGHT_CM = 158;

function openWeeklySummary({ page }: PreviewPhone): Promise<void> {
  return page.evaluate(() => window.previewControls?.tapReminder({ type: 'weeklySummary' }));
}

export const showHome: Scene = async (phone, capture) => {
  await phone.signIn(DEMO_RESIDENT_ID);
  await scrollToText(phone, phone.t('weeklySummary.title'));
  await capture('home-weekly-summary');
  await phone.pressControl(phone.t('weeklySummary.dismiss'));
  // Resets the scroll position.
  await phone.page.reload();
  await phone.waitForSync();
  await capture('home');
  await scrollToText(phone, phone.t('home.lastSevenDays'));
  await capture('home-week-chart');
  await openWeeklySummary(phone);
  await capture('weekly-summary');
};

export const showHomePrompts: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident();
  await scrollToText(phone, t('welcomeCard.title', { nickname: 'はる' }));
  await capture('home-welcome');
  await openWeeklySummary(phone);
  await capture('weekly-summary-empty');

  await phone.signInAsNewResident({
    historyDayCount: 8,
    dailyStepGoal: 4000,
    recoveryCodeStatus: 'active',
  });
  await phone.pressControl(t('weeklySummary.dismiss'));
  await scrollToText(phone, t('home.todayPoints'));
  await capture('home-goal-prompt');
};

export const showHomeTiles: Scene = async (phone, capture) => {
  const userId = await phone.signInAsNewResident();
  const today = toDateKey(Date.now());
  const batch = phone.server.firestore.batch();
  writeHistoryDay(
    { ...phone.server, userId, tokenVersion: 0 },
    batch,
    generateHistoryDay(today, today, HEIGHT_CM),
  );
  await batch.commit();
  await phone.signIn(userId);
  await phone.pressControl(phone.t('welcomeCard.dismiss'));
  await scrollToText(phone, phone.t('home.todayPoints'));
  await capture('home-tiles');
};

export const showHomeWithLargeFigures: Scene = async (phone, capture) => {
  await phone.launchApp();
  await phone.updateSimulator({ todaySteps: 123_456 });
  await phone.signInAsNewResident({ pointsBalance: 123_456, nickname: 'やまぐちのさんぽだいすき' });
  await capture('home-large-figures');
};

export const showHealthBanners: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.launchApp();
  await phone.updateSimulator({ healthReadResult: 'empty', healthProvider: 'healthKit' });
  await phone.signInAsNewResident();
  await capture('home-health-noData');

  await phone.updateSimulator({ healthReadResult: 'error', healthProvider: 'healthConnect' });
  await phone.waitForText(t('health.readFailed.title'));
  await capture('home-health-readFailed');

  for (const healthAccess of ['notRequested', 'needsInstall', 'unsupported', 'denied'] as const) {
    await phone.updateSimulator({ healthAccess });
    await phone.waitForText(t(`health.${healthAccess}.title`));
    await capture(`home-health-${healthAccess}`);
  }
};
