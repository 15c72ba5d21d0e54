import type { PreviewPhone } from '../PreviewPhone';

/** Starts on Home. */
export function openPoints(phone: PreviewPhone): Promise<void> {
  const labelPattern = phone.t('home.balanceLabel', { points: 0 }).replace('0', '.+');
  return phone.pressControl(new RegExp(labelPattern));
}

/** Starts on any tab. */
export async function openGroupScreen(phone: PreviewPhone): Promise<void> {
  await phone.pressControl(phone.t('tabs.Menu'), 'tab');
  await phone.pressControl(new RegExp(`^${phone.t('groups.title')},`));
}
