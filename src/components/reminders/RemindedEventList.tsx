import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminders } from '../../hooks/reminders/useReminders';
import { EventSummaryRow } from '../events/EventSummaryRow';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';

export function RemindedEventList(): ReactNode {
  const { t } = useTranslation();
  const { remindedEvents } = useReminders();
  if (remindedEvents.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('reminders.remindedEvents')}</SectionLabel>
      <ListGroup>
        {remindedEvents.map((event) => (
          <EventSummaryRow key={event.id} event={event} />
        ))}
      </ListGroup>
    </>
  );
}
