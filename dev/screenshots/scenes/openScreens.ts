import type { PreviewPhone } from '../PreviewPhone';

/** Starts on Home. */
export function openPoints(phone: PreviewPhone): Promise<void> {
  const labelPattern = phone.t('home.balanceLabel', { points: 0 }).replace('0', '.+');
  return phone.press(new RegExp(labelPattern));
}

/** Starts on any tab. */
export async function openChart(phone: PreviewPhone): Promise<void> {
  await phone.press(phone.t('tabs.Records'), 'tab');
  await phone.press(phone.t('recordChart.title'));
}
