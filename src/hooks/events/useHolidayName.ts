import { useTranslation } from 'react-i18next';
import type { DateKey } from '../../domain/dates';
import { getHolidayName } from '../../domain/events/holidays';

export function useHolidayName(date: DateKey): string | undefined {
  const { t, i18n } = useTranslation();
  const name = getHolidayName(date);
  // The holiday library has only Japanese names.
  return name === undefined || i18n.language === 'ja' ? name : t('events.holiday');
}
