import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import type { CheckInOutcome } from '../../services/events/checkIns';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

interface CheckInConfirmationProps {
  outcome: CheckInOutcome;
  eventTitle: string;
}

export function CheckInConfirmation({ outcome, eventTitle }: CheckInConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const isNew = outcome.status === 'checkedIn';
  const title = isNew ? t('checkIn.confirmation') : t('failure.already_checked_in');
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <EmptyState illustration="success" title={title} message={eventTitle} />
      {isNew && outcome.points > 0 && (
        <Card tint="points" hasGradient>
          <AppText variant="display" color="points" align="center">
            {t('units.pointGain', { points: outcome.points })}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {t('checkIn.balance', { points: outcome.pointsBalance })}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginVertical: 'auto' } });
