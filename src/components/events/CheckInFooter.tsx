import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toDateKey } from '../../domain/dates';
import { getEventText, type HealthEvent } from '../../domain/events/healthEvent';
import { useEventPhase, useEventStatus, type EventStatus } from '../../hooks/events/useEvents';
import { useIsConnected } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { StatusLine } from '../ui/StatusLine';

function CheckInHint({ event, status }: { event: HealthEvent; status: EventStatus }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isConnected = useIsConnected();

  if (status === 'checkedIn') {
    return <StatusLine icon={CircleCheck} color="primary" message={t('checkIn.hints.checkedIn')} />;
  }
  if (status === 'running' && !isConnected) {
    return <StatusLine icon={CloudOff} color="warning" message={t('checkIn.hints.offline')} />;
  }
  return (
    <AppText variant="caption" color="onSurfaceVariant" align="center">
      {t(`checkIn.hints.${status}`, {
        date: formatter.formatDate(toDateKey(event.startsAt), 'monthDay'),
        time: formatter.formatTime(event.startsAt),
      })}
    </AppText>
  );
}

export function CheckInFooter({ event }: { event: HealthEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useEventStatus(event);
  const isRunning = useEventPhase(event) === 'running';
  const eventTitle = getEventText(event, 'title', usePreferences().language);

  function openCheckIn(): void {
    navigation.navigate('CheckIn', { eventId: event.id, eventTitle });
  }

  return (
    <>
      <CheckInHint event={event} status={status} />
      {status === 'checkedIn' && isRunning && (
        <Button variant="secondary" label={t('checkIn.enterAgain')} onPress={openCheckIn} />
      )}
      {status !== 'checkedIn' && (
        <Button
          icon={ScanLine}
          label={t('checkIn.title')}
          isDisabled={!isRunning}
          onPress={openCheckIn}
        />
      )}
    </>
  );
}
