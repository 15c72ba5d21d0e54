import { parseJapanTime } from '../parseJapanTime';
import { network } from './network';
import { createSignedInPhone } from './TestPhone';

/** Starts the services offline on the date of the storage fixtures, with `fixture` as the storage. */
export async function startOfflineWithStorage(fixture: object) {
  const phone = await createSignedInPhone();
  const json = JSON.stringify(fixture).replaceAll('fixture-user', phone.server.userId);
  await phone.killApp();
  phone.plainStorage.items.clear();
  for (const [key, value] of Object.entries(JSON.parse(json))) {
    phone.plainStorage.items.set(key, JSON.stringify(value));
  }
  phone.clock.setTime(parseJapanTime('2027-01-08T12:00'));
  network.setConnected(false);
  await phone.startApp();
  return phone;
}
