import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function BloodPressurePageMenuCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card tint="bloodPressure" style={styles.card}>
      <ListRow
        leading={<IconTile icon={HeartPulse} color="bloodPressure" />}
        title={t('bloodPressurePage.title')}
        subtitle={t('bloodPressurePage.subtitle')}
        onPress={() => navigation.navigate('BloodPressurePage')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
