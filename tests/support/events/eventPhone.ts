import { handleListEvents } from '../../../functions/src/events/listEvents';
import { HOUR_MS } from '../../../src/domain/dates';
import { parseJapanTime } from '../parseJapanTime';
import { isCallTo, network } from '../phone/network';
import { createSignedInPhone } from '../phone/TestPhone';
import { createIsolatedContext } from '../server/contexts';

/**
 * Returns a phone whose clock shows 12:00 on Friday 8 January 2027. Its `listEvents` calls read the
 * empty project of `staff`, so the events of other tests do not appear.
 */
export async function createPhoneWithIsolatedEvents() {
  const staff = createIsolatedContext();
  let requestCount = 0;
  network.interceptor = async (request, send) => {
    if (!isCallTo('listEvents')(request)) return send();
    requestCount += 1;
    const context = { ...staff, now: staff.now + requestCount * HOUR_MS };
    const result = await handleListEvents(context, JSON.parse(request.body).data);
    return new Response(JSON.stringify({ result }));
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
