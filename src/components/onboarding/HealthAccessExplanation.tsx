import Coins from 'lucide-react-native/icons/coins';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STEP_POINT_THRESHOLDS } from '../../domain/points/stepPoints';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Shown before the system's permission prompt. */
export function HealthAccessExplanation(): ReactNode {
  const { t } = useTranslation();
  const [, { minSteps, points }] = STEP_POINT_THRESHOLDS;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={ShieldCheck} color="primary" />}
        title={t('onboarding.health.readTitle')}
        subtitle={t('onboarding.health.readDetail')}
      />
      <ListRow
        leading={<IconTile icon={Coins} color="points" />}
        title={t('onboarding.health.pointsTitle', { steps: minSteps, points })}
        subtitle={t('onboarding.health.pointsDetail')}
      />
      <ListRow
        leading={<IconTile icon={Settings} color="blue" />}
        title={t('onboarding.health.controlTitle')}
        subtitle={t('onboarding.health.controlDetail')}
      />
    </ListGroup>
  );
}
