import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ONBOARDING_STEPS, type OnboardingStepName } from '../../navigation/routes';
import { SCREEN_GUTTER, SPACING } from '../../theme/dimensions';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';

interface OnboardingStepProps {
  name: OnboardingStepName;
  title: string;
  description: string;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  name,
  title,
  description,
  footer,
  children,
}: OnboardingStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stepNumber = ONBOARDING_STEPS.indexOf(name) + 1;
  const stepCount = ONBOARDING_STEPS.length;

  const header = (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={styles.progress}>
        <ProgressBar progress={stepNumber / stepCount} />
      </View>
      <AppText variant="caption" color="onSurfaceVariant" maxScale={FIXED_TEXT_MAX_SCALE}>
        {t('onboarding.progress', { stepNumber, stepCount })}
      </AppText>
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant">{description}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingRight: SCREEN_GUTTER,
  },
  progress: { flex: 1, paddingRight: SPACING.md },
  introduction: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
