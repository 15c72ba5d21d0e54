import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/account/useAccount';
import { useCheckInPoints } from '../../hooks/events/useEventStatus';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import type { CheckInOutcome } from '../../services/events/checkIns';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

interface CheckInConfirmationProps {
  outcome: CheckInOutcome;
  eventId: string;
  eventTitle: string;
}

export function CheckInConfirmation({
  outcome,
  eventId,
  eventTitle,
}: CheckInConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const syncedPoints = useCheckInPoints(eventId) ?? 0;
  const syncedBalance = useUser().pointsBalance;
  const { isRepeat, points = syncedPoints, pointsBalance = syncedBalance } = outcome;
  const title = isRepeat ? t('failure.already_checked_in') : t('checkIn.confirmation');
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <EmptyState illustration="success" title={title} message={eventTitle} />
      {points > 0 && (
        <Card>
          {isRepeat && <AppText align="center">{t('checkIn.alreadyEarned')}</AppText>}
          <AppText variant="display" color="points" align="center">
            {t('units.pointGain', { points })}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {t('checkIn.balance', { points: pointsBalance })}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginVertical: 'auto' } });
