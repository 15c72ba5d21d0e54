import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLine } from '../ui/StatusLine';

/** Shown wherever a file with health data can leave the app. */
export function HealthDataNotice(): ReactNode {
  const { t } = useTranslation();
  return <StatusLine icon={Lock} message={t('dataExport.healthDataNotice')} />;
}
