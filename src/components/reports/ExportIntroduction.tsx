import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/dimensions';
import type { IllustrationName } from '../../theme/illustrations';
import { AppText } from '../ui/AppText';
import { Illustration } from '../ui/Illustration';

interface ExportIntroductionProps {
  illustration: IllustrationName;
  text: string;
}

export function ExportIntroduction({ illustration, text }: ExportIntroductionProps): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <AppText align="center">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.lg, paddingVertical: SPACING.md } });
