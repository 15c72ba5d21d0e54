import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated } from 'react-native';
import type { DateKey } from '../../domain/dates';
import { useAccount } from '../../hooks/account/useAccount';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import type { Setting } from '../../services/account/AccountSettings';
import { useTheme } from '../../theme/Theme';

const GOAL_CELEBRATED_ON: Setting<DateKey | null> = { key: 'goalCelebratedOn', defaultValue: null };

/** Delays the pulse until the ring's progress animation is nearly complete. */
const PULSE_DELAY_MS = 500;
const PULSE_GROWTH_MS = 220;
const PULSE_SCALE = 1.08;

function startPulse(scale: Animated.Value): void {
  Animated.sequence([
    Animated.timing(scale, {
      toValue: PULSE_SCALE,
      delay: PULSE_DELAY_MS,
      duration: PULSE_GROWTH_MS,
      useNativeDriver: true,
    }),
    Animated.spring(scale, { toValue: 1, friction: 3, useNativeDriver: true }),
  ]).start();
}

interface GoalCelebrationProps {
  isGoalMet: boolean;
  children: ReactNode;
}

/** Pulses its children and plays a haptic, once a day, when the screen shows the goal as met. */
export function GoalCelebration({ isGoalMet, children }: GoalCelebrationProps): ReactNode {
  const { settings, platform } = useAccount();
  const { isMotionReduced } = useTheme();
  const isFocused = useIsFocused();
  const today = useToday();
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (!isGoalMet || !isFocused || settings.get(GOAL_CELEBRATED_ON) === today) return;
    settings
      .set(GOAL_CELEBRATED_ON, today)
      .catch((error: unknown) => platform.crashReporter.reportError(error));
    platform.playHaptic('success');
    if (!isMotionReduced) startPulse(scale);
  }, [isGoalMet, isFocused, isMotionReduced, today, settings, platform, scale]);

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
