import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventStatus } from '../../hooks/events/useEventStatus';
import { Badge } from '../ui/Badge';

const STATUS_COLORS = {
  running: 'primary',
  checkedIn: 'primary',
  cancelled: 'error',
  ended: 'onSurfaceVariant',
} as const;

export function EventStatusBadge({ status }: { status: EventStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'upcoming') return null;
  return <Badge color={STATUS_COLORS[status]} label={t(`events.statuses.${status}`)} />;
}
