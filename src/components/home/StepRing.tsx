import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedNumber } from '../../hooks/ui/useAnimatedNumber';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { ProgressRing } from '../ui/ProgressRing';

const DIAMETER = 184;
const LARGE_TEXT_DIAMETER = 232;
const STROKE_WIDTH = 14;
const CAPTION_MAX_SCALE = 1.5;
/** From this count on, the `display` text variant is wider than the ring. */
const MIN_SIX_DIGIT_STEPS = 100_000;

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
      <AppText variant="caption" color="onSurfaceVariant" maxScale={CAPTION_MAX_SCALE}>
        {t('home.ringTitle')}
      </AppText>
      <AppText
        variant={animatedSteps < MIN_SIX_DIGIT_STEPS ? 'display' : 'title'}
        color={hasSteps ? 'onSurface' : 'onSurfaceVariant'}
      >
        {hasSteps ? formatter.formatNumber(animatedSteps) : '–'}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" maxScale={CAPTION_MAX_SCALE}>
        {t('home.goal', { goal })}
      </AppText>
    </ProgressRing>
  );
}
