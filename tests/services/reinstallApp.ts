import type { TestPhone } from '../support/TestPhone';

/** iOS keeps the keychain when an app is removed. */
export async function reinstallApp(phone: TestPhone) {
  await phone.killApp();
  phone.plainStorage.items.clear();
  await phone.startApp();
  await phone.account.refresh();
}
