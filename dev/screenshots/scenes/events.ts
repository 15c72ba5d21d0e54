import { addDays, toDateKey, toMonthKey } from '../../../src/domain/dates';
import { Formatter } from '../../../src/i18n/Formatter';
import { DEMO_CHECK_IN_CODE, DEMO_EVENTS } from '../../seed/demoEvents';
import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { PreviewPhone } from '../PreviewPhone';
import type { Scene } from '../Scene';

function getTitle({ variant }: PreviewPhone, name: keyof typeof DEMO_EVENTS): string {
  return variant.language === 'ja' ? DEMO_EVENTS[name].title : DEMO_EVENTS[name].titleEn;
}

/** Requires the calendar to show the current month. */
async function selectDay(phone: PreviewPhone, dayOffset: number): Promise<void> {
  const { t, variant } = phone;
  const today = toDateKey(Date.now());
  const date = addDays(today, dayOffset);
  if (toMonthKey(date) !== toMonthKey(today)) {
    await phone.pressControl(t(dayOffset > 0 ? 'common.nextMonth' : 'common.previousMonth'));
  }
  await phone.pressControl(
    new Formatter(variant.language, t, today).formatDate(date, 'monthDayWeekday'),
    'radio',
  );
}

export const showUpcomingEvents: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident();
  await phone.updateSimulator({ network: 'offline' });
  await phone.pressControl(t('tabs.Events'), 'tab');
  await phone.waitForText(t('common.loadFailed'));
  await capture('events-error');

  await phone.updateSimulator({ network: 'online' });
  await phone.waitForText(getTitle(phone, 'townWalk'));
  await capture('events');
  await phone.pressControl(t('events.statuses.cancelled'));
  await capture('event-cancelled');
  await phone.pressControl(t('common.back'));
  await phone.pressControl(getTitle(phone, 'cookingClass'));
  await phone.pressControl(t('reminders.markEvent'), 'switch');
  await capture('event-upcoming');
};

export const showPastEvents: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signIn(DEMO_RESIDENT_ID);
  await phone.pressControl(t('tabs.Events'), 'tab');
  await selectDay(phone, -3);
  await phone.waitForText(t('events.statuses.checkedIn'));
  await phone.updateSimulator({ network: 'offline' });
  await capture('events-past-offline');
};

export const showMissingEvents: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident();
  await phone.page.evaluate(
    (month) => window.previewControls?.tapReminder({ type: 'event', eventId: 'removed', month }),
    toMonthKey(toDateKey(Date.now())),
  );
  await phone.waitForText(t('events.notFound.title'));
  await capture('event-not-found');
  await phone.pressControl(t('events.notFound.action'));
  await selectDay(phone, 27);
  await phone.waitForText(t('events.emptyArea.action'));
  await capture('events-empty-area');
  await phone.pressControl(`${t('common.area')},`);
  await capture('events-area-filter');
};

export const showEventCheckIn: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident();
  await phone.pressControl(t('tabs.Events'), 'tab');
  await phone.pressControl(getTitle(phone, 'walkingWeek'));
  await phone.updateSimulator({ network: 'offline' });
  await capture('event-offline');

  await phone.updateSimulator({ network: 'online', cameraPermission: 'denied' });
  await phone.pressControl(t('checkIn.title'));
  await phone.pressControl(t('checkIn.methods.camera'), 'radio');
  await capture('check-in-camera-denied');
  await phone.updateSimulator({ cameraPermission: 'granted' });
  await phone.pressControl(t('common.retry'));
  await capture('check-in-scanner');

  await phone.pressControl(t('checkIn.methods.keyboard'), 'radio');
  await phone.fillField(t('checkIn.code'), 'RUN99');
  await phone.pressControl(t('checkIn.submit'));
  await phone.waitForText(t('failure.invalid_code'));
  await capture('check-in-wrong-code');
  await phone.fillField(t('checkIn.code'), DEMO_CHECK_IN_CODE);
  await phone.pressControl(t('checkIn.submit'));
  await phone.waitForText(t('checkIn.confirmation'));
  await capture('check-in-confirmation');
  await phone.pressControl(t('common.done'));
  await capture('event-checked-in');
  await phone.pressControl(t('checkIn.enterAgain'));
  await phone.fillField(t('checkIn.code'), DEMO_CHECK_IN_CODE);
  await phone.pressControl(t('checkIn.submit'));
  await phone.waitForText(t('checkIn.alreadyEarned'));
  await capture('check-in-repeated');
};
