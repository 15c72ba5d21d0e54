import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { DateKey } from '../../domain/dates';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { RADIUS } from '../../theme/dimensions';
import { Touchable } from './Touchable';

export interface SelectableDay {
  date: DateKey;
  isSelected: boolean;
  onSelect: (date: DateKey) => void;
}

interface CalendarCellProps extends SelectableDay {
  /** What a screen reader speaks after the date. */
  details: string[];
  isDisabled?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One day of a `MonthCalendar`. */
export function CalendarCell({
  date,
  isSelected,
  onSelect,
  details,
  isDisabled,
  style,
  children,
}: CalendarCellProps): ReactNode {
  const dateText = useFormatter().formatDate(date, 'monthDayWeekday');
  return (
    <Touchable
      role="radio"
      label={[dateText, ...details].join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.cell, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
