import { parseJapanTime } from '../parseJapanTime';
import { network } from './network';
import { createSignedInPhone, type TestPhone } from './TestPhone';

/** Restarts the services offline at `time`, with `valuesByKey` as the plain storage. */
export async function restartOfflineWithStorage(phone: TestPhone, valuesByKey: object, time) {
  await phone.killApp();
  phone.plainStorage.items.clear();
  for (const [key, value] of Object.entries(valuesByKey)) {
    phone.plainStorage.items.set(key, JSON.stringify(value));
  }
  phone.clock.setTime(time);
  network.setConnected(false);
  await phone.startApp();
}

/** Starts a new account offline on 2027-01-08, with its uid in place of `fixture-user`. */
export async function startOfflineWithStorage(fixture: object) {
  const phone = await createSignedInPhone();
  const json = JSON.stringify(fixture).replaceAll('fixture-user', phone.server.userId);
  await restartOfflineWithStorage(phone, JSON.parse(json), parseJapanTime('2027-01-08T12:00'));
  return phone;
}
