import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedNumber } from '../../hooks/ui/useAnimatedNumber';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';

const DIAMETER = 216;
const LARGE_TEXT_DIAMETER = 252;
const STROKE_WIDTH = 14;

interface StepRingProps {
  /** Undefined when the day has no value. */
  steps: number | undefined;
  goal: number;
}

export function StepRing({ steps, goal }: StepRingProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const formatter = useFormatter();
  const animatedSteps = useAnimatedNumber(steps ?? 0);
  const hasSteps = steps !== undefined;

  return (
    <ProgressRing
      progress={animatedSteps / goal}
      diameter={isLargeText ? LARGE_TEXT_DIAMETER : DIAMETER}
      strokeWidth={STROKE_WIDTH}
      hasGlow
    >
      <Icon
        icon={animatedSteps >= goal ? CircleCheckBig : Footprints}
        color={hasSteps ? 'primary' : 'onSurfaceVariant'}
        size="lg"
      />
      <AppText variant="display" color={hasSteps ? 'onSurface' : 'onSurfaceVariant'}>
        {hasSteps ? formatter.formatNumber(animatedSteps) : '–'}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" maxScale={1.6}>
        {t('home.goal', { goal })}
      </AppText>
    </ProgressRing>
  );
}
