import type { TestPhone } from './TestPhone';

/** Erases the phone's data but keeps its sign-in, so the next launch restores it from the server. */
export async function eraseLocalData(phone: TestPhone) {
  await phone.killApp();
  phone.plainStorage.items.clear();
}

/** iOS keeps the keychain when an app is removed. */
export async function reinstallApp(phone: TestPhone) {
  await eraseLocalData(phone);
  await phone.startApp();
  await phone.account.refresh();
}
