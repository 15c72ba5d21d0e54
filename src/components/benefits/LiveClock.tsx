import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SECOND_MS, toDateKey } from '../../domain/dates';
import { useNow } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { HeaderRow } from '../ui/HeaderRow';

/** Its running seconds let shop staff tell the card from a screenshot. */
export function LiveClock(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow(SECOND_MS);
  const date = formatter.formatDate(toDateKey(now), 'monthDay');
  const seconds = String(new Date(now).getUTCSeconds()).padStart(2, '0');
  return (
    <Card tint="primary" style={styles.card}>
      <HeaderRow>
        <AppText variant="caption" color="primary" maxScale={FIXED_TEXT_MAX_SCALE}>
          {t('benefitCard.showToStaff')}
        </AppText>
        <AppText
          variant="heading"
          color="primary"
          maxScale={FIXED_TEXT_MAX_SCALE}
          style={styles.time}
        >
          {`${date} ${formatter.formatTime(now)}:${seconds}`}
        </AppText>
      </HeaderRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  time: { fontVariant: ['tabular-nums'] },
});
