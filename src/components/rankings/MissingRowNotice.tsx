import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_RANKED_MEMBER_COUNT } from '../../domain/groups/group';
import type { PeriodRankingKey } from '../../domain/rankings/ranking';
import { DAILY_STEP_LIMIT } from '../../domain/steps/dailySteps';
import { useMissingRowReason } from '../../hooks/rankings/useMissingRowReason';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { PINNED_MAX_TEXT_SCALE } from './PinnedRow';

/** Replaces the pinned row when the resident has no row. */
export function MissingRowNotice({ rankingKey }: { rankingKey: PeriodRankingKey }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = useMissingRowReason(rankingKey);
  if (reason === null) return null;

  const message = t(`rankings.missingRow.${reason}`, {
    minMemberCount: MIN_RANKED_MEMBER_COUNT,
    stepLimit: DAILY_STEP_LIMIT,
  });
  const action =
    rankingKey.scope === 'group'
      ? { label: message, onPress: () => navigation.navigate('Group') }
      : undefined;
  return (
    <Card tint="info" action={action} style={styles.card}>
      <Icon icon={Info} color="info" />
      <AppText maxScale={PINNED_MAX_TEXT_SCALE} style={styles.message}>
        {message}
      </AppText>
      {action && <Icon icon={ChevronRight} color="onSurfaceVariant" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: -SPACING.sm, padding: SPACING.md },
  message: { flex: 1 },
});
