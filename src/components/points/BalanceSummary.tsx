import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFERRED_DAILY_LIMIT } from '../../domain/points/pointValues';
import { useUser } from '../../hooks/account/useAccount';
import { useTiers } from '../../hooks/benefits/useTiers';
import { useTodayPoints } from '../../hooks/points/useTodayPoints';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { TierOverview } from '../benefits/TierOverview';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { HeaderRow } from '../ui/HeaderRow';
import { Quantity } from '../ui/Quantity';

export function BalanceSummary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { pointsBalance, deferredPoints } = useUser();
  const { data: tiers = [] } = useTiers();
  const todayPoints = useTodayPoints();

  return (
    <View style={styles.container}>
      <Card tint="points">
        <HeaderRow>
          <View accessible>
            <AppText variant="caption" color="onSurfaceVariant">
              {t('points.balance')}
            </AppText>
            <Quantity
              variant="display"
              value={formatter.formatNumber(pointsBalance)}
              unit={t('units.points')}
            />
          </View>
          {todayPoints > 0 && (
            <Badge color="points" label={t('points.earnedToday', { points: todayPoints })} />
          )}
        </HeaderRow>
        <TierOverview tiers={tiers} />
        <Button
          icon={WalletCards}
          label={t('benefitCard.show')}
          onPress={() => navigation.navigate('BenefitCard')}
        />
      </Card>
      {deferredPoints > 0 && (
        <Banner
          icon={Hourglass}
          color="checkup"
          title={t('points.deferredTitle', { points: deferredPoints })}
          message={t('points.deferredMessage', { limit: DEFERRED_DAILY_LIMIT })}
        />
      )}
      <SyncStatusLine />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md } });
