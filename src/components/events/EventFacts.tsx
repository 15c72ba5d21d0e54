import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../domain/dates';
import { getEventText, type HealthEvent } from '../../domain/events/healthEvent';
import { createPhoneUrl } from '../../domain/links';
import { canRemindOfEvent } from '../../domain/reminders/eventReminders';
import { useEventActions } from '../../hooks/events/useEventActions';
import { useNow } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useAreaName } from '../../hooks/useMunicipalities';
import { formatEventSchedule } from '../../i18n/eventSchedule';
import { EventReminderSwitch } from '../reminders/EventReminderSwitch';
import { NotificationsDeniedBanner } from '../reminders/NotificationsDeniedBanner';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** The rows of an event's page: time, venue, application, fee, phone and reminder. */
export function EventFacts({ event }: { event: HealthEvent }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { openMap, openUrl } = useEventActions(event);
  const areaName = useAreaName(event.municipalityId);
  const canRemind = canRemindOfEvent(event, useNow(MINUTE_MS));
  const { address, applicationText, feeText, phone } = event;
  const phoneUrl = phone ? createPhoneUrl(phone) : null;

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Clock} color="blue" />}
          {...formatEventSchedule(event, formatter, t)}
          subtitleVariant="body"
        />
        <ListRow
          leading={<IconTile icon={MapPin} color="pink" />}
          title={getEventText(event, 'venue', formatter.language)}
          subtitle={[address || areaName, t('events.openMap')].filter(Boolean).join(' · ')}
          trailing={<Icon icon={ExternalLink} color="onSurfaceVariant" />}
          onPress={openMap}
        />
        {applicationText ? (
          <ListRow
            leading={<IconTile icon={Ticket} color="purple" />}
            title={t('events.application')}
            subtitle={applicationText}
            subtitleVariant="body"
          />
        ) : null}
        {feeText ? (
          <ListRow
            leading={<IconTile icon={JapaneseYen} color="primary" />}
            title={t('events.fee')}
            subtitle={feeText}
            subtitleVariant="body"
          />
        ) : null}
        {phone ? (
          <ListRow
            leading={<IconTile icon={Phone} color="cyan" />}
            title={phone}
            subtitle={t(phoneUrl === null ? 'events.contact' : 'events.call')}
            onPress={phoneUrl === null ? undefined : () => openUrl(phoneUrl)}
          />
        ) : null}
        {canRemind && <EventReminderSwitch event={event} />}
      </ListGroup>
      {canRemind && <NotificationsDeniedBanner />}
    </>
  );
}
