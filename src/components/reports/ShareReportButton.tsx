import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChartDayCount } from '../../domain/records/chartSeries';
import { Button } from '../ui/Button';

/** `dayCount` preselects the report's period. */
export function ShareReportButton({ dayCount }: { dayCount: ChartDayCount }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon={Share}
      label={t('doctorReport.open')}
      onPress={() => navigation.navigate('DoctorReport', { dayCount })}
    />
  );
}
