import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { RADIUS } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { CalendarCell, type SelectableDay } from '../ui/CalendarCell';
import { CALENDAR_MAX_TEXT_SCALE } from '../ui/MonthCalendar';
import { ProgressRing } from '../ui/ProgressRing';

const RING_DIAMETER = 33;
const RING_STROKE_WIDTH = 3;
const SELECTION_BORDER_WIDTH = 2;

interface StepCalendarDayProps extends SelectableDay {
  /** Undefined when the day has no value. */
  steps: number | undefined;
  goal: number;
}

/** A ring that shows the day's progress, and is filled once the goal is met. */
export function StepCalendarDay({ steps, goal, ...day }: StepCalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const progress = (steps ?? 0) / goal;
  const isGoalMet = progress >= 1;

  const details: string[] = [];
  if (steps !== undefined) details.push(t('units.stepCount', { count: steps }));
  if (isGoalMet) details.push(t('stepHistory.goalMet'));

  return (
    <CalendarCell
      {...day}
      details={details}
      isDisabled={day.date > today}
      style={[styles.cell, day.isSelected && { borderColor: colors.onSurface }]}
    >
      <View style={[styles.disc, isGoalMet && { backgroundColor: colors.primary }]}>
        <ProgressRing progress={progress} diameter={RING_DIAMETER} strokeWidth={RING_STROKE_WIDTH}>
          <AppText
            variant="captionStrong"
            color={isGoalMet ? 'onPrimary' : 'onSurface'}
            maxScale={CALENDAR_MAX_TEXT_SCALE}
          >
            {Number(day.date.slice(-2))}
          </AppText>
        </ProgressRing>
      </View>
    </CalendarCell>
  );
}

const styles = StyleSheet.create({
  cell: { borderWidth: SELECTION_BORDER_WIDTH, borderColor: 'transparent' },
  disc: { borderRadius: RADIUS.round },
});
