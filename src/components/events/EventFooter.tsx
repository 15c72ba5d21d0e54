import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toDateKey } from '../../domain/dates';
import { getEventText, type HealthEvent } from '../../domain/events/healthEvent';
import {
  canAttend,
  useEventPhase,
  useEventStatus,
  type EventStatus,
} from '../../hooks/events/useEventStatus';
import { useIsConnected } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useTheme } from '../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { StatusLine } from '../ui/StatusLine';
import { Touchable } from '../ui/Touchable';
import { AddToCalendarButton } from './AddToCalendarButton';

function CheckInHint({ event, status }: { event: HealthEvent; status: EventStatus }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isConnected = useIsConnected();

  if (status === 'checkedIn') {
    return (
      <StatusLine
        icon={CircleCheck}
        color="primary"
        message={t('checkIn.hints.checkedIn')}
        maxScale={FIXED_TEXT_MAX_SCALE}
      />
    );
  }
  if (status === 'running' && !isConnected) {
    return (
      <StatusLine
        icon={CloudOff}
        color="warning"
        message={t('checkIn.hints.offline')}
        maxScale={FIXED_TEXT_MAX_SCALE}
      />
    );
  }
  return (
    <AppText
      variant="caption"
      color="onSurfaceVariant"
      align="center"
      maxScale={FIXED_TEXT_MAX_SCALE}
    >
      {t(`checkIn.hints.${status}`, {
        date: formatter.formatDate(toDateKey(event.startsAt), 'monthDay'),
        time: formatter.formatTime(event.startsAt),
      })}
    </AppText>
  );
}

export function EventFooter({ event }: { event: HealthEvent }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, language } = useTheme();
  const navigation = useNavigation();
  const status = useEventStatus(event);
  const isRunning = useEventPhase(event) === 'running';

  function openCheckIn(): void {
    navigation.navigate('CheckIn', {
      eventId: event.id,
      eventTitle: getEventText(event, 'title', language),
    });
  }

  return (
    <>
      {status !== 'checkedIn' && (
        <Columns>
          {!isLargeText && canAttend(status) && <AddToCalendarButton event={event} />}
          <Button label={t('checkIn.title')} isDisabled={!isRunning} onPress={openCheckIn} />
        </Columns>
      )}
      <CheckInHint event={event} status={status} />
      {status === 'checkedIn' && isRunning && (
        <Touchable label={t('checkIn.enterAgain')} onPress={openCheckIn} style={styles.link}>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            maxScale={FIXED_TEXT_MAX_SCALE}
            style={styles.linkText}
          >
            {t('checkIn.enterAgain')}
          </AppText>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
