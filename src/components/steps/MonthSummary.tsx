import Crown from 'lucide-react-native/icons/crown';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StepSummary } from '../../domain/steps/stepSummary';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { HeaderRow } from '../ui/HeaderRow';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Quantity } from '../ui/Quantity';
import { StepMetrics } from './StepMetrics';

interface MonthSummaryProps {
  summary: StepSummary;
  goalDayCount: number;
  /** True when `summary` counts today in its totals but not in its average. */
  isTodayExcluded: boolean;
}

export function MonthSummary({
  summary,
  goalDayCount,
  isTodayExcluded,
}: MonthSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { totals, averageSteps, bestDay } = summary;

  return (
    <>
      <Card>
        <HeaderRow>
          <AppText role="heading" variant="heading">
            {t('stepHistory.monthTotal')}
          </AppText>
          {goalDayCount > 0 && (
            <Badge color="primary" label={t('stepHistory.goalDays', { count: goalDayCount })} />
          )}
        </HeaderRow>
        <Quantity
          variant="display"
          value={formatter.formatNumber(totals.steps)}
          unit={t('units.steps')}
        />
        <StepMetrics metrics={totals} />
      </Card>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Footprints} color="primary" />}
          title={t('units.stepCount', { count: averageSteps })}
          subtitle={t(isTodayExcluded ? 'stepHistory.averageBeforeToday' : 'stepHistory.average')}
        />
        <ListRow
          leading={<IconTile icon={Crown} color="points" />}
          title={t('units.stepCount', { count: bestDay.steps })}
          subtitle={t('stepHistory.bestDay', {
            date: formatter.formatDate(bestDay.date, 'monthDay'),
          })}
        />
      </ListGroup>
    </>
  );
}
