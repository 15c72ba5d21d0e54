import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listReadings, listWeights } from '../../domain/report/notebook';
import type { Report } from '../../services/report/Report';
import { IconTile } from '../IconTile';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { RECORD_TYPE_STYLES } from '../records/recordTypeStyles';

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
        subtitle={t('doctorReport.weightDayCount', { count: listWeights(report.days).length })}
      />
    </ListGroup>
  );
}
