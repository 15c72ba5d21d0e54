import { launchApp, pressControl, waitForSync } from '../phone/screens';
import type { TestPhone } from '../phone/TestPhone';

/** Launches the app, and presses the Menu row with this label. */
export async function openMenuRow(phone: TestPhone, name: string | RegExp) {
  const app = await launchApp(phone);
  await waitForSync();
  await pressControl('Menu', 'tab');
  await pressControl(name);
  return app;
}
