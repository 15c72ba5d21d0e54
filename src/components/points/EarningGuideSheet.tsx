import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DAILY_POINT_CAP } from '../../domain/points/pointValues';
import { PointValueList } from '../menu/PointValueList';
import { AppText } from '../ui/AppText';
import { Sheet } from '../ui/Sheet';

export function EarningGuideSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('earningGuide.title')} onClose={onClose}>
      <PointValueList />
      <AppText color="onSurfaceVariant">
        {t('earningGuide.capNote', { cap: DAILY_POINT_CAP })}
      </AppText>
      <AppText color="onSurfaceVariant">{t('earningGuide.cardNote')}</AppText>
    </Sheet>
  );
}
