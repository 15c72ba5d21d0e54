import {
  formatBloodPressure,
  isAtOrAboveThreshold,
  type BloodPressure,
} from '../../domain/records/bloodPressure';
import type { Report } from './Report';

export const EMPTY_VALUE = '–';

export function renderBloodPressure({ threshold }: Report, pressure: BloodPressure | null): string {
  if (pressure === null) return EMPTY_VALUE;
  const text = formatBloodPressure(pressure);
  return isAtOrAboveThreshold(pressure, threshold) ? `<strong class="high">${text}</strong>` : text;
}

/** `value` is already rounded to `fractionDigits`. */
export function formatMeasurement(
  { formatter }: Report,
  value: number | null,
  fractionDigits = 0,
): string {
  return value === null ? EMPTY_VALUE : formatter.formatNumber(value, fractionDigits);
}

/** `contents` is HTML: the caller escapes any text that a resident typed. */
export function renderCells(tagName: 'td' | 'th', contents: string[]): string {
  return contents.map((content) => `<${tagName}>${content}</${tagName}>`).join('');
}
