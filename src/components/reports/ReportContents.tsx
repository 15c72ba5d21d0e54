import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listReadings } from '../../domain/records/recordDays';
import { listDayWeights } from '../../domain/records/weight';
import type { Report } from '../../services/reports/Report';
import { RECORD_TYPE_STYLES } from '../records/recordTypeStyles';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function ReportContents({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={CalendarDays} color="primary" />}
        title={t('recordChart.period')}
        subtitle={report.formatter.formatDateRange(report.range, 'yearMonthDay')}
      />
      <ListRow
        leading={<IconTile {...RECORD_TYPE_STYLES.bp} />}
        title={t('recordTypes.bp')}
        subtitle={t('doctorReport.readingCount', { count: listReadings(report.days).length })}
      />
      <ListRow
        leading={<IconTile {...RECORD_TYPE_STYLES.weight} />}
        title={t('recordTypes.weight')}
        subtitle={t('doctorReport.weightDayCount', { count: listDayWeights(report.days).length })}
      />
    </ListGroup>
  );
}
