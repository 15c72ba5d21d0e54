import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SECOND_MS, toDateKey } from '../../domain/dates';
import { useNow } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StatusLine } from '../ui/StatusLine';

/** Its running seconds let shop staff tell the card from a screenshot. */
export function LiveClock(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow(SECOND_MS);
  const date = formatter.formatDate(toDateKey(now), 'monthDay');
  const seconds = String(new Date(now).getUTCSeconds()).padStart(2, '0');
  return (
    <Card tint="primary" style={styles.card}>
      <StatusLine icon={Radio} color="primary" message={t('benefitCard.showToStaff')} />
      <AppText variant="value" color="primary" align="center" style={styles.time}>
        {`${date} ${formatter.formatTime(now)}:${seconds}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm },
  time: { fontVariant: ['tabular-nums'] },
});
