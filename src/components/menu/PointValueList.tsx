import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { POINTS_PER_DIET_ITEM, RECORD_POINTS } from '../../domain/points/pointValues';
import { STEP_POINT_THRESHOLDS } from '../../domain/points/stepPoints';
import { RECORD_TYPES } from '../../domain/records/healthRecord';
import { useTheme } from '../../theme/Theme';
import { POINT_REASON_STYLES } from '../points/pointReasonStyles';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface PointValueRowProps {
  reason: keyof typeof POINT_REASON_STYLES;
  title: string;
  subtitle?: string;
  points: number;
}

/** With large text, `points` moves below `title`, which needs the full width. */
function PointValueRow({ reason, points, ...textProps }: PointValueRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const label = t('units.pointAmount', { points });
  if (isLargeText) return <ListRow {...textProps} highlight={label} highlightColor="points" />;
  return (
    <ListRow
      {...textProps}
      leading={<IconTile {...POINT_REASON_STYLES[reason]} />}
      trailing={<Badge color="points" label={label} />}
    />
  );
}

export function PointValueList(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {STEP_POINT_THRESHOLDS.map(({ minSteps, points }) => (
        <PointValueRow
          key={minSteps}
          reason="steps"
          title={t('help.pointValues.steps', { minSteps })}
          points={points}
        />
      ))}
      {RECORD_TYPES.map((type) => (
        <PointValueRow
          key={type}
          reason={type}
          title={t(`recordTypes.${type}`)}
          subtitle={t(`help.pointValues.${type}`, {
            itemPoints: POINTS_PER_DIET_ITEM,
            maxPoints: RECORD_POINTS[type],
          })}
          points={RECORD_POINTS[type]}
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
