import { useNavigation, type RouteProp } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HighPressureAdvice } from '../../components/records/HighPressureAdvice';
import { RecordDayCard } from '../../components/records/list/RecordDayCard';
import { ThresholdLegend } from '../../components/records/list/ThresholdLegend';
import { TrendCards } from '../../components/records/list/TrendCards';
import { RecordsEmptyState } from '../../components/records/RecordsEmptyState';
import { RecordTypeFilter } from '../../components/records/RecordTypeFilter';
import { RetryUploadButton } from '../../components/records/RetryUploadButton';
import { HistoryList } from '../../components/sync/HistoryList';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { isBloodPressureRecord, isVeryHighBloodPressure } from '../../domain/records/bloodPressure';
import { listRecordDays } from '../../domain/records/recordDays';
import { getReadingDate } from '../../domain/records/recordTime';
import { useAccount } from '../../hooks/account/useAccount';
import { useCurrentRecordTime } from '../../hooks/records/useCurrentRecordTime';
import { useRecordTypeFilter } from '../../hooks/records/useRecordTypeFilter';
import { useHistoryPages } from '../../hooks/sync/useHistoryPages';
import { useRecords } from '../../hooks/sync/useLocalData';
import type { TabParams } from '../../navigation/routes';
import { SPACING } from '../../theme/dimensions';

export function RecordsScreen({ route }: { route: RouteProp<TabParams, 'Records'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const addedTypes = route.params?.addedTypes;
  const [typeFilter, setTypeFilter] = useRecordTypeFilter(addedTypes);
  const pages = useHistoryPages();
  const records = useRecords(pages.range);

  const now = useCurrentRecordTime();
  const readingDate = getReadingDate(now);
  const latestReading = records.find(isBloodPressureRecord);
  const showsReadings = latestReading !== undefined && (typeFilter ?? 'bp') === 'bp';
  const needsAdvice =
    latestReading !== undefined &&
    getReadingDate(latestReading) === readingDate &&
    isVeryHighBloodPressure(latestReading);

  const days = useMemo(() => {
    const visibleRecords = records.filter(({ type }) => typeFilter === null || type === typeFilter);
    return listRecordDays(visibleRecords, showsReadings ? [readingDate] : []).reverse();
  }, [records, typeFilter, showsReadings, readingDate]);

  const openForm = (): void => navigation.navigate('AddRecord', { type: typeFilter ?? 'bp' });
  const listHeader = (
    <View style={styles.listHeader}>
      {needsAdvice && <HighPressureAdvice reading={latestReading} />}
      <TrendCards />
      <RecordTypeFilter value={typeFilter} onChange={setTypeFilter} />
      {showsReadings && <ThresholdLegend />}
    </View>
  );

  return (
    <Screen
      hasList
      header={
        <TabHeader title={t('tabs.Records')}>
          <IconButton
            icon={Plus}
            label={t('recordForm.addTitle')}
            color="onPrimary"
            fill="primary"
            onPress={openForm}
          />
        </TabHeader>
      }
      footer={records.some(({ syncState }) => syncState === 'failed') && <RetryUploadButton />}
    >
      <HistoryList
        pages={pages}
        days={days}
        renderDay={(day) => (
          <RecordDayCard
            day={day}
            now={now}
            canAddReadings={showsReadings && day.date === readingDate}
          />
        )}
        header={records.length > 0 || typeFilter !== null ? listHeader : null}
        emptyState={
          <RecordsEmptyState
            typeFilter={typeFilter}
            hasEarlierPage={pages.hasEarlierPage}
            onAdd={openForm}
          />
        }
        scrollToTopTrigger={addedTypes}
        onRefresh={account.refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: SPACING.md } });
