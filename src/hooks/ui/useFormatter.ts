import { useMemo } from 'react';
import { Formatter } from '../../i18n/Formatter';
import { useToday } from './useDeviceStatus';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';

export function useFormatter(): Formatter {
  const { i18n } = useServices();
  const { language } = usePreferences();
  const today = useToday();
  return useMemo(
    () => new Formatter(language, i18n.getFixedT(language), today),
    [i18n, language, today],
  );
}
