import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLastEntryDate, type Contest } from '../../domain/contests/contest';
import { getLocalizedName } from '../../domain/language';
import { getLastUploadDate } from '../../domain/periods';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SectionLabel } from '../ui/SectionLabel';

const ENTRY_RULES = ['gather', 'enter', 'fixedTeam'] as const;
const SCORING_RULES = ['average', 'cap', 'upload'] as const;

function RuleList({ title, rules }: { title: string; rules: string[] }): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card>
        {rules.map((rule) => (
          <View key={rule} style={styles.rule}>
            {!isLargeText && <Icon icon={Check} color="primary" size="lg" />}
            <AppText>{rule}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

/** The staff's description, how to take part, and how teams are scored. */
export function ContestRules({ contest }: { contest: Contest }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const description = getLocalizedName(
    { name: contest.description ?? '', nameEn: contest.descriptionEn },
    formatter.language,
  );
  const values = {
    min: contest.minMemberCount,
    max: contest.maxMemberCount,
    cap: contest.dailyStepCap,
    lastEntryDate: formatter.formatDate(getLastEntryDate(contest), 'monthDay'),
    lastUploadDate: formatter.formatDate(getLastUploadDate(contest), 'monthDay'),
  };
  return (
    <>
      {description !== '' && <AppText>{description}</AppText>}
      <RuleList
        title={t('contests.entryTitle')}
        rules={ENTRY_RULES.map((rule) => t(`contests.rules.${rule}`, values))}
      />
      <RuleList
        title={t('contests.scoringTitle')}
        rules={SCORING_RULES.map((rule) => t(`contests.rules.${rule}`, values))}
      />
    </>
  );
}

const styles = StyleSheet.create({ rule: { flexDirection: 'row', gap: SPACING.sm } });
