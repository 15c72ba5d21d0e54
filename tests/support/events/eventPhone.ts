import { randomUUID } from 'node:crypto';
import { InstanceCache } from '../../../functions/src/runtime/InstanceCache';
import { HOUR_MS } from '../../../src/domain/dates';
import { parseJapanTime } from '../parseJapanTime';
import { createSignedInPhone } from '../phone/TestPhone';
import { createTestContext } from '../server/contexts';
import { setServerClock } from '../server/serverClock';

const { getValue } = InstanceCache.prototype;

/** Tests of one file share a server and a time, so each needs its own cache keys. */
function emptyServerCaches() {
  const keyPrefix = randomUUID();
  jest.spyOn(InstanceCache.prototype, 'getValue').mockImplementation(function (
    context,
    key,
    ...rest
  ) {
    return getValue.call(this, context, keyPrefix + key, ...rest);
  });
}

export async function clearEventsAndNotices() {
  for (const collectionName of ['events', 'notices']) {
    const { docs } = await createTestContext().firestore.collection(collectionName).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
  emptyServerCaches();
}

/**
 * Returns a phone whose clock, which the server follows, shows 12:00 on Friday 8 January 2027. The
 * events and notices of earlier tests are deleted.
 */
export async function createPhoneWithIsolatedEvents() {
  const staff = { ...createTestContext(), now: parseJapanTime('2027-01-08T12:00') };
  await clearEventsAndNotices();
  const phone = await createSignedInPhone();
  emptyServerCaches();
  phone.clock.setTime(staff.now);
  setServerClock(phone.clock);
  phone.lifecycle.enterForeground();
  return { phone, staff };
}

export function getTwoHourWindow(startDateTime: string) {
  const startsAt = parseJapanTime(startDateTime);
  return { startsAt, endsAt: startsAt + 2 * HOUR_MS };
}
