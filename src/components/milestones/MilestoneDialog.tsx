import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Award from 'lucide-react-native/icons/award';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLocalizedName, type Language } from '../../domain/language';
import type { Milestone } from '../../domain/milestones/milestones';
import { useAnimatedNumber } from '../../hooks/ui/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';

const ICONS = { tier: Award, bloodPressureDays: HeartPulse, firstGoalDay: Flag };
const RING_DIAMETER = 120;
const RING_STROKE_WIDTH = 14;

function describeMilestone(
  milestone: Milestone,
  t: TFunction,
  language: Language,
): { title: string; message: string } {
  switch (milestone.kind) {
    case 'tier':
      return {
        title: t('milestones.tier.title', { name: getLocalizedName(milestone.tier, language) }),
        message: t('milestones.tier.message', { points: milestone.tier.minPoints }),
      };
    case 'bloodPressureDays':
      return {
        title: t('milestones.bloodPressureDays.title', { days: milestone.dayCount }),
        message: t('milestones.bloodPressureDays.message'),
      };
    case 'firstGoalDay':
      return {
        title: t('milestones.firstGoalDay.title'),
        message: t('milestones.firstGoalDay.message'),
      };
  }
}

function MilestoneRing({ kind }: Pick<Milestone, 'kind'>): ReactNode {
  const progress = useAnimatedNumber(1);
  return (
    <ProgressRing
      progress={progress}
      diameter={RING_DIAMETER}
      strokeWidth={RING_STROKE_WIDTH}
      hasGlow
    >
      <Icon icon={ICONS[kind]} size="xl" />
    </ProgressRing>
  );
}

interface MilestoneDialogProps {
  milestone: Milestone;
  /** Reached at the same time. Each is named below the message. */
  otherMilestones: Milestone[];
  onClose: () => void;
}

export function MilestoneDialog({
  milestone,
  otherMilestones,
  onClose,
}: MilestoneDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = usePreferences();
  const { title, message } = describeMilestone(milestone, t, language);
  useAnnouncement(title);

  function openBenefitCard(): void {
    onClose();
    navigation.navigate('BenefitCard');
  }

  return (
    <Dialog
      title={title}
      message={message}
      tint="primary"
      illustration={<MilestoneRing kind={milestone.kind} />}
      details={otherMilestones.map((otherMilestone) => (
        <View key={otherMilestone.id} style={styles.otherMilestone}>
          <Badge
            icon={ICONS[otherMilestone.kind]}
            color="primary"
            label={describeMilestone(otherMilestone, t, language).title}
          />
        </View>
      ))}
      onClose={onClose}
    >
      {milestone.kind === 'tier' ? (
        <>
          <Button label={t('milestones.openCard')} onPress={openBenefitCard} />
          <Button variant="text" label={t('milestones.later')} onPress={onClose} />
        </>
      ) : (
        <Button label={t('milestones.dismiss')} onPress={onClose} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  otherMilestone: { alignItems: 'center' },
});
