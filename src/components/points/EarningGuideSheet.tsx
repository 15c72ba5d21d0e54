import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { POINT_REASONS, type PointReason } from '../../domain/points/pointEntry';
import { DAILY_POINT_CAP, RECORD_POINTS } from '../../domain/points/pointValues';
import { STEP_POINT_THRESHOLDS } from '../../domain/points/stepPoints';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { POINT_REASON_STYLES } from './pointReasonStyles';

export function EarningGuideSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  function describeRule(reason: PointReason): string {
    if (reason === 'event') return t('earningGuide.eventRule');
    if (reason !== 'steps') {
      return t(`earningGuide.recordRules.${reason}`, { points: RECORD_POINTS[reason] });
    }
    const thresholds = STEP_POINT_THRESHOLDS.map((values) =>
      t('earningGuide.stepThreshold', values),
    );
    return thresholds.join(t('records.listSeparator'));
  }

  return (
    <Sheet title={t('earningGuide.title')} onClose={onClose}>
      <ListGroup>
        {POINT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={t(`pointReasons.${reason}`)}
            subtitle={describeRule(reason)}
            leading={<IconTile {...POINT_REASON_STYLES[reason]} />}
          />
        ))}
      </ListGroup>
      <AppText color="onSurfaceVariant">
        {t('earningGuide.capNote', { cap: DAILY_POINT_CAP })}
      </AppText>
      <AppText color="onSurfaceVariant">{t('earningGuide.cardNote')}</AppText>
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}
