import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HealthEvent } from '../../domain/events/healthEvent';
import { useEventActions } from '../../hooks/events/useEventActions';
import { useEventPhase } from '../../hooks/events/useEventStatus';
import { Button } from '../ui/Button';

/** The page's primary action until check-in opens. */
export function AddToCalendarButton({ event }: { event: HealthEvent }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant={useEventPhase(event) === 'upcoming' ? 'primary' : 'secondary'}
      icon={CalendarPlus}
      label={t('events.addToCalendar')}
      onPress={useEventActions(event).addToCalendar}
    />
  );
}
