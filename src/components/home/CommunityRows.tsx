import type { ReactNode } from 'react';
import { useNextEvent } from '../../hooks/events/useEventStatus';
import { EventSummaryRow } from '../events/EventSummaryRow';
import { ListGroup } from '../ui/ListGroup';
import { GroupRow } from './GroupRow';

/** The resident's group and the next local event. */
export function CommunityRows(): ReactNode {
  const nextEvent = useNextEvent();
  return (
    <ListGroup>
      <GroupRow />
      {nextEvent && <EventSummaryRow event={nextEvent} />}
    </ListGroup>
  );
}
