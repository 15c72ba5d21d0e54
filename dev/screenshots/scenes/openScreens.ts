import type { PreviewPhone } from '../PreviewPhone';

/** Starts on Home. */
export function openPoints(phone: PreviewPhone): Promise<void> {
  const labelPattern = phone.t('home.balanceLabel', { points: 0 }).replace('0', '.+');
  return phone.pressControl(new RegExp(labelPattern));
}
