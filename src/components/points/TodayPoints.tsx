import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDayRange } from '../../domain/dates';
import { sumPoints } from '../../domain/points/pointEntry';
import { useToday } from '../../hooks/useDeviceStatus';
import { usePointEntries } from '../../hooks/useLocalData';
import { AppText } from '../AppText';
import { Columns } from '../Columns';
import { HeaderRow } from '../HeaderRow';
import { Quantity } from '../Quantity';
import { RecordTile } from './RecordTile';

export function TodayPoints(): ReactNode {
  const { t } = useTranslation();
  const points = sumPoints(usePointEntries(getDayRange(useToday())));
  return (
    <>
      <View accessible role="heading" aria-label={t('home.todayPointsLabel', { points })}>
        <HeaderRow>
          <AppText variant="heading">{t('home.todayPoints')}</AppText>
          <Quantity value={`+${points}`} unit={t('units.points')} color="points" />
        </HeaderRow>
      </View>
      <Columns>
        <RecordTile type="bp" />
        <RecordTile type="weight" />
      </Columns>
      <Columns>
        <RecordTile type="diet" />
        <RecordTile type="checkup" />
      </Columns>
    </>
  );
}
