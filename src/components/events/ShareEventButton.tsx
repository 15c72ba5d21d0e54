import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HealthEvent } from '../../domain/events/healthEvent';
import { useEventActions } from '../../hooks/events/useEventActions';
import { IconButton } from '../ui/IconButton';

export function ShareEventButton({ event }: { event: HealthEvent }): ReactNode {
  const { t } = useTranslation();
  const { shareEvent } = useEventActions(event);
  return <IconButton icon={Share} label={t('events.share')} onPress={shareEvent} />;
}
