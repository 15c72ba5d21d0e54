import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../AppText';
import { IconHalo } from '../IconHalo';
import type { IconStyle } from '../records/recordTypeStyles';

export function ExportIntroduction({
  text,
  ...iconStyle
}: IconStyle & { text: string }): ReactNode {
  return (
    <View style={styles.container}>
      <IconHalo {...iconStyle} />
      <AppText align="center">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.lg, paddingVertical: SPACING.md } });
