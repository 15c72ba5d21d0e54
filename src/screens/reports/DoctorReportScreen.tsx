import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayCountControl } from '../../components/records/chart/DayCountControl';
import { ExportIntroduction } from '../../components/reports/ExportIntroduction';
import { HealthDataNotice } from '../../components/reports/HealthDataNotice';
import { ReportContents } from '../../components/reports/ReportContents';
import { HistoryView } from '../../components/sync/HistoryView';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import { listReportDays } from '../../domain/reports';
import { useUser } from '../../hooks/account/useAccount';
import { useRecordPeriod } from '../../hooks/records/useRecordPeriod';
import { useThreshold } from '../../hooks/records/useThreshold';
import { useHistoryRange } from '../../hooks/sync/useHistoryRange';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { renderReportHtml } from '../../services/reports/reportHtml';

export function DoctorReportScreen({ route, navigation }: ScreenProps<'DoctorReport'>): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices().platform;
  const { showError } = useToast();
  const formatter = useFormatter();
  const profile = useUser();
  const [dayCount, setDayCount] = useState(route.params.dayCount);
  const threshold = useThreshold();
  const period = useRecordPeriod(dayCount);
  const { range } = period;
  const history = useHistoryRange(range);
  const isEmpty = listReportDays(period.days).length === 0;

  const report = { ...period, profile, threshold, t, formatter };
  const fileName = `sanpoint-report_${range.startDate}_${range.endDate}.pdf`;
  const share = useMutation({
    mutationFn: () => sharing.sharePdf(fileName, renderReportHtml(report)),
    onError: showError,
  });

  return (
    <Screen
      header={<StackHeader title={t('doctorReport.title')} />}
      footer={
        history.status === 'loaded' &&
        !isEmpty && (
          <Button
            icon={Share}
            label={t('doctorReport.share')}
            isBusy={share.isPending}
            onPress={share.mutate}
          />
        )
      }
    >
      <DayCountControl value={dayCount} onChange={setDayCount} />
      <HistoryView state={history} skeleton={<Skeleton blocks={['card', 'card']} />}>
        {isEmpty ? (
          <EmptyState
            illustration="records"
            title={t('doctorReport.emptyTitle')}
            message={t('doctorReport.emptyMessage')}
            action={{
              icon: Plus,
              label: t('recordForm.addTitle'),
              onPress: () => navigation.navigate('AddRecord', { type: 'bp' }),
            }}
          />
        ) : (
          <>
            <ExportIntroduction illustration="chart" text={t('doctorReport.introduction')} />
            <ReportContents report={report} />
            <HealthDataNotice />
          </>
        )}
      </HistoryView>
    </Screen>
  );
}
