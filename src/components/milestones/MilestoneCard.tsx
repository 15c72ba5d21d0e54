import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Milestone } from '../../domain/milestones/milestones';
import { useAnimatedNumber } from '../../hooks/ui/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { CardFace } from '../benefits/CardFace';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { CenteredMessage } from '../ui/CenteredMessage';
import { DialogCard } from '../ui/DialogCard';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';
import { describeMilestone, MILESTONE_STYLES } from './describeMilestone';

const RING_DIAMETER = 120;
const RING_STROKE_WIDTH = 14;

function MilestoneRing({ kind }: Pick<Milestone, 'kind'>): ReactNode {
  const progress = useAnimatedNumber(1);
  if (useTheme().isLargeText) return null;
  return (
    <View style={styles.ring}>
      <ProgressRing
        progress={progress}
        diameter={RING_DIAMETER}
        strokeWidth={RING_STROKE_WIDTH}
        hasGlow
      >
        <Icon icon={MILESTONE_STYLES[kind].icon} size="xl" />
      </ProgressRing>
    </View>
  );
}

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
  const { language } = usePreferences();
  const { title, message } = describeMilestone(milestone, t, language);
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
  return (
    <DialogCard tint="primary" actions={actions}>
      {milestone.kind !== 'tier' && <MilestoneRing kind={milestone.kind} />}
      <CenteredMessage title={title} message={message} />
      {milestone.kind === 'tier' && <CardFace tier={milestone.tier} />}
      {otherMilestones.map((otherMilestone) => (
        <View key={otherMilestone.id} style={styles.otherMilestone}>
          <Badge
            icon={MILESTONE_STYLES[otherMilestone.kind].icon}
            color="primary"
            label={describeMilestone(otherMilestone, t, language).title}
          />
        </View>
      ))}
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  // Without the padding, the scroll view would clip the ring's glow.
  ring: { alignItems: 'center', paddingTop: SPACING.md },
  otherMilestone: { alignItems: 'center' },
});
