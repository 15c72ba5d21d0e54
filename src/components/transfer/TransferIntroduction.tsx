import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TransferCodeKind } from '../../domain/transfer/transfer';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { IllustrationBanner } from '../ui/Illustration';

interface TransferIntroductionProps {
  kind: TransferCodeKind;
  title: string;
  description: string;
}

/** The picture and text above a form that issues or redeems a code. */
export function TransferIntroduction({
  kind,
  title,
  description,
}: TransferIntroductionProps): ReactNode {
  return (
    <>
      <IllustrationBanner name={kind} />
      <View style={styles.text}>
        <AppText role="heading" variant="value">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant">{description}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.xs, paddingVertical: SPACING.xs } });
