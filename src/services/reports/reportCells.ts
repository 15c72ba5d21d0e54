import { formatBloodPressure, type BloodPressure } from '../../domain/records/bloodPressure';
import { isAtOrAboveThreshold } from '../../domain/reports/reportDays';
import type { Formatter } from '../../i18n/Formatter';

const EMPTY_VALUE = '–';

export function renderBloodPressure(bloodPressure: BloodPressure | null): string {
  if (bloodPressure === null) return EMPTY_VALUE;
  const text = formatBloodPressure(bloodPressure);
  return isAtOrAboveThreshold(bloodPressure) ? `<strong class="high">${text}</strong>` : text;
}

export function formatMeasurement(
  formatter: Formatter,
  value: number | null,
  fractionDigits = 0,
): string {
  return value === null ? EMPTY_VALUE : formatter.formatNumber(value, fractionDigits);
}

/** `contents` is HTML: the caller escapes any text that a resident typed. */
export function renderCells(tagName: 'td' | 'th', contents: string[]): string {
  return contents.map((content) => `<${tagName}>${content}</${tagName}>`).join('');
}
