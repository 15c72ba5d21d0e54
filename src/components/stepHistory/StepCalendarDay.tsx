import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateKey } from '../../domain/dates';
import { useToday } from '../../hooks/useDeviceStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../AppText';
import { CALENDAR_MAX_TEXT_SCALE } from '../MonthCalendar';
import { ProgressRing } from '../ProgressRing';
import { Touchable } from '../Touchable';

const RING_DIAMETER = 33;
const RING_STROKE_WIDTH = 3;
const SELECTION_BORDER_WIDTH = 2;

interface StepCalendarDayProps {
  date: DateKey;
  /** Undefined when the day has no value. */
  steps: number | undefined;
  goal: number;
  isSelected: boolean;
  onSelect: (date: DateKey) => void;
}

/** A ring that shows the day's progress, and is filled once the goal is met. */
export function StepCalendarDay({
  date,
  steps,
  goal,
  isSelected,
  onSelect,
}: StepCalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const progress = (steps ?? 0) / goal;
  const isGoalMet = progress >= 1;

  const labelParts = [formatter.formatDate(date, 'monthDayWeekday')];
  if (steps !== undefined) labelParts.push(t('units.stepCount', { count: steps }));
  if (isGoalMet) labelParts.push(t('stepHistory.goalMet'));

  return (
    <Touchable
      role="radio"
      label={labelParts.join(', ')}
      aria-checked={isSelected}
      disabled={date > today}
      onPress={() => onSelect(date)}
      style={[styles.cell, isSelected && { borderColor: colors.onSurface }]}
    >
      <View style={[styles.disc, isGoalMet && { backgroundColor: colors.primary }]}>
        <ProgressRing progress={progress} diameter={RING_DIAMETER} strokeWidth={RING_STROKE_WIDTH}>
          <AppText
            variant="captionStrong"
            color={isGoalMet ? 'onPrimary' : 'onSurface'}
            maxScale={CALENDAR_MAX_TEXT_SCALE}
          >
            {Number(date.slice(-2))}
          </AppText>
        </ProgressRing>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: SELECTION_BORDER_WIDTH,
    borderColor: 'transparent',
  },
  disc: { borderRadius: RADIUS.round },
});
