import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatBloodPressure, type BloodPressure } from '../../domain/records/bloodPressure';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { SourcesLink } from '../menu/SourcesLink';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

/** Unlike a `Banner`, it gives its safety instructions the full width and the full contrast. */
export function HighPressureAdvice({ reading }: { reading: BloodPressure }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const title = t('highPressureAdvice.title', { value: formatBloodPressure(reading) });
  const message = t('highPressureAdvice.message');
  const emergencyMessage = t('highPressureAdvice.emergencyMessage');
  useAnnouncement(`${title} ${message} ${emergencyMessage}`);
  return (
    <Card tint="bloodPressure" style={styles.card}>
      <View style={styles.title}>
        {!isLargeText && <Icon icon={TriangleAlert} color="bloodPressure" size="lg" />}
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
      </View>
      <AppText>{message}</AppText>
      <AppText variant="bodyStrong" color="bloodPressure">
        {emergencyMessage}
      </AppText>
      <SourcesLink topic="bloodPressure" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
