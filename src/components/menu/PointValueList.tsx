import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { POINTS_PER_DIET_ITEM, RECORD_POINTS } from '../../domain/points/pointValues';
import { STEP_POINT_THRESHOLDS } from '../../domain/points/stepPoints';
import { RECORD_TYPES } from '../../domain/records/healthRecord';
import { POINT_REASON_STYLES } from '../points/pointReasonStyles';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

function PointBadge({ points }: { points: number }): ReactNode {
  const { t } = useTranslation();
  return <Badge color="points" label={t('units.pointAmount', { points })} />;
}

export function PointValueList(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {STEP_POINT_THRESHOLDS.map(({ minSteps, points }) => (
        <ListRow
          key={minSteps}
          leading={<IconTile {...POINT_REASON_STYLES.steps} />}
          title={t('help.pointValues.steps', { minSteps })}
          trailing={<PointBadge points={points} />}
        />
      ))}
      {RECORD_TYPES.map((type) => (
        <ListRow
          key={type}
          leading={<IconTile {...POINT_REASON_STYLES[type]} />}
          title={t(`recordTypes.${type}`)}
          subtitle={t(`help.pointValues.${type}`, {
            itemPoints: POINTS_PER_DIET_ITEM,
            maxPoints: RECORD_POINTS[type],
          })}
          trailing={<PointBadge points={RECORD_POINTS[type]} />}
        />
      ))}
      <ListRow
        leading={<IconTile {...POINT_REASON_STYLES.event} />}
        title={t('help.pointValues.event')}
        subtitle={t('help.pointValues.eventDetail')}
      />
    </ListGroup>
  );
}
