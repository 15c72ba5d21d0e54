import { parseJapanTime } from '../parseJapanTime';
import { waitForIdleNetwork } from '../phone/network';

/** Waits for the scheduler's own reaction to a change, without starting a run. */
export async function listPendingReminders(phone) {
  await waitForIdleNetwork();
  return [...phone.notifications.scheduled.values()];
}

export async function listPendingIds(phone) {
  return (await listPendingReminders(phone)).map(({ id }) => id);
}

export async function updatePreferences(phone, changes) {
  await phone.services.reminders.updatePreferences(phone.account, changes);
  await waitForIdleNetwork();
}

export function enterForegroundAt(phone, dateTime) {
  phone.clock.setTime(parseJapanTime(dateTime));
  phone.lifecycle.enterForeground();
}
