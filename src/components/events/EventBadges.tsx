import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coins from 'lucide-react-native/icons/coins';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventStatus } from '../../hooks/events/useEvents';
import { SPACING } from '../../theme/dimensions';
import { Badge } from '../ui/Badge';

const STATUS_STYLES = {
  running: { color: 'primary', icon: Radio },
  checkedIn: { color: 'primary', icon: CircleCheck },
  cancelled: { color: 'error' },
  ended: { color: 'onSurfaceVariant' },
} as const;

interface EventBadgesProps {
  status: EventStatus;
  /** Null for an event that earns no points. */
  pointsLabel: string | null;
}

export function EventBadges({ status, pointsLabel }: EventBadgesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      {pointsLabel !== null && <Badge icon={Coins} color="points" label={pointsLabel} />}
      {status !== 'upcoming' && (
        <Badge {...STATUS_STYLES[status]} label={t(`events.statuses.${status}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
