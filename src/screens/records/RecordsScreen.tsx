import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HighPressureAdvice } from '../../components/records/HighPressureAdvice';
import { RecordRow } from '../../components/records/RecordRow';
import { RecordsEmptyState } from '../../components/records/RecordsEmptyState';
import { RecordTypeFilter } from '../../components/records/RecordTypeFilter';
import { RetryUploadButton } from '../../components/records/RetryUploadButton';
import { HistoryList } from '../../components/sync/HistoryList';
import { Chip } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { getDayRange } from '../../domain/dates';
import { isBloodPressureRecord, isVeryHighBloodPressure } from '../../domain/records/bloodPressure';
import { getRecordDate } from '../../domain/records/healthRecord';
import { isWeightRecord } from '../../domain/records/weight';
import { useAccount } from '../../hooks/account/useAccount';
import { useRecordTypeFilter } from '../../hooks/records/useRecordTypeFilter';
import { useHistoryPages } from '../../hooks/sync/useHistoryPages';
import { useRecords } from '../../hooks/sync/useLocalData';
import { useToday } from '../../hooks/ui/useDeviceStatus';

export function RecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const [typeFilter, setTypeFilter] = useRecordTypeFilter();
  const pages = useHistoryPages();
  const records = useRecords(pages.range);
  const visibleRecords = records.filter(({ type }) => typeFilter === null || type === typeFilter);
  const latestReading = useRecords(getDayRange(useToday())).find(isBloodPressureRecord);
  const needsAdvice = latestReading !== undefined && isVeryHighBloodPressure(latestReading);
  const hasFailedRecord = records.some(({ syncState }) => syncState === 'failed');

  const openForm = (): void => navigation.navigate('AddRecord', { type: typeFilter ?? 'bp' });

  function openChart(): void {
    const hasOnlyWeights =
      visibleRecords.some(isWeightRecord) && !visibleRecords.some(isBloodPressureRecord);
    navigation.navigate('RecordChart', { type: hasOnlyWeights ? 'weight' : 'bp' });
  }

  return (
    <Screen
      hasList
      header={
        <TabHeader title={t('tabs.Records')}>
          <Chip icon={ChartLine} label={t('recordChart.title')} onPress={openChart} />
          <IconButton
            icon={Plus}
            label={t('recordForm.addTitle')}
            color="onPrimary"
            fill="primary"
            onPress={openForm}
          />
        </TabHeader>
      }
      footer={hasFailedRecord && <RetryUploadButton />}
    >
      {(records.length > 0 || typeFilter !== null) && (
        <RecordTypeFilter value={typeFilter} onChange={setTypeFilter} />
      )}
      <HistoryList
        // A new key returns to the top, where a record that was just saved and its advice appear.
        key={`${typeFilter}_${records[0]?.id}`}
        pages={pages}
        items={visibleRecords}
        getDate={getRecordDate}
        renderRow={(record) => (
          <RecordRow
            record={record}
            onPress={() => navigation.navigate('EditRecord', { record })}
          />
        )}
        header={needsAdvice ? <HighPressureAdvice reading={latestReading} /> : null}
        emptyState={<RecordsEmptyState typeFilter={typeFilter} onAdd={openForm} />}
        onRefresh={account.refresh}
      />
    </Screen>
  );
}
