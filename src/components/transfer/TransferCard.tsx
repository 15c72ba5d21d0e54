import KeyRound from 'lucide-react-native/icons/key-round';
import MoveRight from 'lucide-react-native/icons/move-right';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TransferCodeKind } from '../../domain/transfer/transfer';
import { SPACING } from '../../theme/dimensions';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

const SOURCE_ICONS = {
  transfer: { icon: Smartphone, color: 'onSurfaceVariant' },
  recovery: { icon: KeyRound, color: 'points' },
} as const;

interface TransferCardProps {
  kind: TransferCodeKind;
  children: ReactNode;
}

/** A card that illustrates the move to a new phone, with centred content below it. */
export function TransferCard({ kind, children }: TransferCardProps): ReactNode {
  return (
    <Card tint="primary" hasGradient style={styles.card}>
      <View style={styles.illustration}>
        <Icon {...SOURCE_ICONS[kind]} size="xl" />
        <Icon icon={MoveRight} color="primary" size="lg" />
        <Icon icon={Smartphone} color="primary" size="xl" />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl },
  illustration: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
