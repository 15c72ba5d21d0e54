import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HealthStore } from '../../platform/health/HealthStore';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { HELP_FIGURES } from './helpTopics';

interface InstructionCardProps {
  procedure: HealthStore['provider'] | 'transfer';
}

/** The numbered instructions of one procedure. */
export function InstructionCard({ procedure }: InstructionCardProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const instructions = t(`help.procedures.${procedure}.instructions`, {
    returnObjects: true,
    ...HELP_FIGURES,
  });
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t(`help.procedures.${procedure}.heading`)}
      </AppText>
      {instructions.map((instruction, index) => (
        <View key={instruction} style={!isLargeText && styles.row}>
          <Avatar name={String(index + 1)} />
          <AppText selectable style={styles.instruction}>
            {instruction}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  instruction: { paddingTop: SPACING.xs },
});
