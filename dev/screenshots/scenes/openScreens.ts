import type { PreviewPhone } from '../PreviewPhone';

/** Starts on Home. */
export function openPoints(phone: PreviewPhone): Promise<void> {
  const labelPattern = phone.t('home.balanceLabel', { points: 0 }).replace('0', '.+');
  return phone.pressControl(new RegExp(labelPattern));
}

/** Starts on any tab. */
export async function openChart(phone: PreviewPhone): Promise<void> {
  await phone.pressControl(phone.t('tabs.Records'), 'tab');
  await phone.pressControl(phone.t('recordTrends.open.bp'));
}
