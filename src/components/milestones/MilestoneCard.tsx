import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Milestone } from '../../domain/milestones/milestones';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useIsNarrowWindow } from '../../hooks/ui/useIsNarrowWindow';
import { useTheme } from '../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { CardFace } from '../benefits/CardFace';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { CenteredMessage } from '../ui/CenteredMessage';
import { DialogCard } from '../ui/DialogCard';
import { IllustrationBanner } from '../ui/Illustration';
import { describeMilestone, MILESTONE_STYLES } from './describeMilestone';

const MILESTONE_ILLUSTRATIONS = { bloodPressureDays: 'records', firstGoalDay: 'steps' } as const;

interface MilestoneCardProps {
  milestone: Milestone;
  /** Reached at the same time. Each is named below the message. */
  otherMilestones?: Milestone[];
  onClose: () => void;
}

/** The content of an `Overlay`. */
export function MilestoneCard({
  milestone,
  otherMilestones = [],
  onClose,
}: MilestoneCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText, language } = useTheme();
  const { title, message } = describeMilestone(milestone, t, language);
  const isNarrowWindow = useIsNarrowWindow();
  const isCompact = isLargeText || (isNarrowWindow && otherMilestones.length > 0);
  useAnnouncement(title);

  function openBenefitCard(): void {
    onClose();
    navigation.navigate('BenefitCard');
  }

  const actions =
    milestone.kind === 'tier' ? (
      <>
        <Button label={t('milestones.openCard')} onPress={openBenefitCard} />
        <Button variant="text" label={t('milestones.later')} onPress={onClose} />
      </>
    ) : (
      <Button label={t('milestones.dismiss')} onPress={onClose} />
    );
  const tint = milestone.kind === 'bloodPressureDays' ? 'bloodPressure' : 'primary';
  return (
    <DialogCard tint={tint} actions={actions}>
      {milestone.kind !== 'tier' && (
        <IllustrationBanner name={MILESTONE_ILLUSTRATIONS[milestone.kind]} />
      )}
      <CenteredMessage title={title} message={message} maxScale={FIXED_TEXT_MAX_SCALE} />
      {otherMilestones.map((otherMilestone) => (
        <View key={otherMilestone.id} style={styles.otherMilestone}>
          <Badge
            icon={MILESTONE_STYLES[otherMilestone.kind].icon}
            color="primary"
            label={describeMilestone(otherMilestone, t, language).title}
          />
        </View>
      ))}
      {!isCompact && milestone.kind === 'tier' && <CardFace tier={milestone.tier} />}
    </DialogCard>
  );
}

const styles = StyleSheet.create({ otherMilestone: { alignItems: 'center' } });
