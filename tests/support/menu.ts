import { launchApp, press, waitForSync } from './screens';
import type { TestPhone } from './TestPhone';

/** Launches the app, and presses the Menu row with this label. */
export async function openMenuRow(phone: TestPhone, name: string | RegExp) {
  const app = await launchApp(phone);
  await waitForSync();
  await press('Menu', 'tab');
  await press(name);
  return app;
}
