import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays, toDateKey } from '../../../domain/dates';
import { sumRecordPoints } from '../../../domain/points/recordPoints';
import { listReadings, type RecordDay } from '../../../domain/records/recordDays';
import { DAY_PARTS, toWallClockTime, type RecordTime } from '../../../domain/records/recordTime';
import { useUser } from '../../../hooks/account/useAccount';
import { usePointEntries } from '../../../hooks/sync/useLocalData';
import type { LocalRecord } from '../../../services/storage/localDataSelectors';
import { SPACING } from '../../../theme/dimensions';
import { DayHeading } from '../../sync/DayHeading';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Columns } from '../../ui/Columns';
import { ListGroup } from '../../ui/ListGroup';
import { StatusLine } from '../../ui/StatusLine';
import { RECORD_TYPE_STYLES, type IconStyle } from '../recordTypeStyles';
import { DayPartColumn } from './DayPartColumn';
import { EntryButton } from './EntryButton';

interface RecordDayCardProps {
  day: RecordDay<LocalRecord>;
  now: RecordTime;
  /** Shows the morning and evening columns even without a reading, and offers to add one. */
  canAddReadings: boolean;
}

export function RecordDayCard({ day, now, canAddReadings }: RecordDayCardProps): ReactNode {
  const { t } = useTranslation();
  const { date, readings, otherRecords } = day;
  const records = [...listReadings([day]), ...otherRecords];
  const pointState = {
    // Points have the Japan date, which differs by one after midnight or abroad.
    entries: usePointEntries({ startDate: addDays(date, -1), endDate: addDays(date, 1) }),
    claims: useUser().checkupClaims,
  };
  const { paidPoints } = sumRecordPoints(records, pointState);
  const isUploaded =
    records.length > 0 && records.every(({ syncState }) => syncState === 'uploaded');
  const failureReasons = new Set(
    records.flatMap(({ syncState, failureReason }) =>
      syncState === 'failed' && failureReason ? failureReason : [],
    ),
  );
  const hasColumns = canAddReadings || listReadings([day], DAY_PARTS).length > 0;

  function renderEntry(record: LocalRecord, iconStyle?: IconStyle): ReactElement {
    const points = sumRecordPoints([record], pointState);
    return <EntryButton key={record.id} record={record} points={points} iconStyle={iconStyle} />;
  }

  return (
    <>
      <DayHeading date={date} today={toDateKey(toWallClockTime(now))}>
        {isUploaded && <StatusLine icon={CloudCheck} message={t('records.syncStates.uploaded')} />}
        {paidPoints > 0 && (
          <Badge color="points" label={t('units.pointGain', { points: paidPoints })} />
        )}
      </DayHeading>
      <ListGroup>
        {hasColumns && (
          <View style={styles.columns}>
            <Columns>
              {DAY_PARTS.map((dayPart) => (
                <DayPartColumn
                  key={dayPart}
                  dayPart={dayPart}
                  entries={readings[dayPart].map((reading) => renderEntry(reading))}
                  now={now}
                  canAddReading={canAddReadings}
                />
              ))}
            </Columns>
          </View>
        )}
        {[...readings.daytime, ...otherRecords].map((record) =>
          renderEntry(record, RECORD_TYPE_STYLES[record.type]),
        )}
        {[...failureReasons].map((reason) => (
          <AppText key={reason} variant="caption" color="error" style={styles.failure}>
            {t(`failure.${reason}`)}
          </AppText>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  failure: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
