import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTodayPoints } from '../../hooks/points/useTodayPoints';
import { AppText } from '../ui/AppText';
import { Columns } from '../ui/Columns';
import { HeaderRow } from '../ui/HeaderRow';
import { Quantity } from '../ui/Quantity';
import { RecordTile } from './RecordTile';

export function TodayPoints(): ReactNode {
  const { t } = useTranslation();
  const points = useTodayPoints();
  return (
    <>
      <View accessible role="heading" aria-label={t('home.todayPointsLabel', { points })}>
        <HeaderRow>
          <AppText variant="heading">{t('home.todayPoints')}</AppText>
          <Quantity
            value={points > 0 ? `+${points}` : '0'}
            unit={t('units.points')}
            color="points"
          />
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
