import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/dimensions';
import type { IconStyle } from '../records/recordTypeStyles';
import { AppText } from '../ui/AppText';
import { IconHalo } from '../ui/IconHalo';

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
