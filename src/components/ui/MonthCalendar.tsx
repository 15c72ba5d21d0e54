import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import {
  addMonths,
  getWeekRange,
  listDates,
  type DateKey,
  type MonthKey,
} from '../../domain/dates';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';

/** Seven columns leave room for no larger text. */
export const CALENDAR_MAX_TEXT_SCALE = 1.25;

const MONDAY_INDEX = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

type DayRenderer = (date: DateKey) => ReactNode;

// The library memoises its days. A context updates them without remounting, which would lose focus.
const DayRendererContext = createContext<DayRenderer>(() => null);

function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const renderDay = useContext(DayRendererContext);
  return date && renderDay(date.dateString);
}

/** Replaces the library's header, whose locale is global and does not follow a language change. */
function EmptyHeader(): ReactNode {
  return null;
}

interface MonthCalendarProps {
  month: MonthKey;
  minMonth?: MonthKey;
  maxMonth?: MonthKey;
  onMonthChange: (month: MonthKey) => void;
  /** Returns the `CalendarCell` of `date`. */
  renderDay: DayRenderer;
  legend?: ReactNode;
}

export function MonthCalendar({
  month,
  minMonth,
  maxMonth,
  onMonthChange,
  renderDay,
  legend,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  // The library parses this date in the phone's zone. Mid-month is the same month in every zone.
  const midMonthDate = `${month}-15`;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          isDisabled={minMonth !== undefined && month <= minMonth}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <AppText
          role="heading"
          variant="heading"
          align="center"
          maxScale={CALENDAR_MAX_TEXT_SCALE}
          style={styles.cell}
        >
          {formatter.formatDate(month, 'yearMonth')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          isDisabled={maxMonth !== undefined && month >= maxMonth}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listDates(getWeekRange(midMonthDate)).map((date) => (
          <AppText
            key={date}
            variant="captionStrong"
            color="onSurfaceVariant"
            align="center"
            maxScale={CALENDAR_MAX_TEXT_SCALE}
            style={styles.cell}
          >
            {formatter.formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
      <DayRendererContext value={renderDay}>
        <Calendar
          key={month}
          current={midMonthDate}
          firstDay={MONDAY_INDEX}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.grid}
        />
      </DayRendererContext>
      {legend}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.xs, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
