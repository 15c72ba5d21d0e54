import { randomUUID } from 'node:crypto';
import { EventCache } from '../../functions/src/events/EventCache';
import { HOUR_MS } from '../../src/domain/dates';
import { createIsolatedContext, parseJapanTime } from './backend';
import { storeEvent } from './events';
import { isCallTo, network } from './network';
import { fillField, launchApp, press } from './screens';
import { createSignedInPhone } from './TestPhone';

/**
 * Returns a phone whose clock shows 12:00 on Friday 8 January 2027. Its `listEvents` calls read the
 * empty project of `staff`, so the events of other tests do not appear.
 */
export async function createPhoneWithIsolatedEvents() {
  const staff = createIsolatedContext();
  network.interceptor = async (request, send) => {
    if (!isCallTo('listEvents')(request)) return send();
    const events = await new EventCache().listEvents(staff, JSON.parse(request.body).data.month);
    return new Response(JSON.stringify({ result: { events } }));
  };
  const phone = await createSignedInPhone();
  phone.clock.setTime(staff.now);
  phone.lifecycle.enterForeground();
  return { phone, staff };
}

export function getTwoHourWindow(startDateTime: string) {
  const startsAt = parseJapanTime(startDateTime);
  return { startsAt, endsAt: startsAt + 2 * HOUR_MS };
}

/** Stores a running event in the shared project, and opens its page on a new phone. */
export async function openRunningEvent(fields = {}) {
  const phone = await createSignedInPhone();
  const title = `Walk ${randomUUID()}`;
  const eventId = await storeEvent(phone.server, { title, ...fields });
  await launchApp(phone);
  await press('Events', 'tab');
  await press(new RegExp(title));
  return { phone, eventId, title };
}

export async function sendCheckInCode(code: string) {
  await fillField('Event code', code);
  await press('Send code');
}
