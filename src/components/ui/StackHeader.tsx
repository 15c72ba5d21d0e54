import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/dimensions';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title: string;
  dismissAction?: 'back' | 'close';
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
}

export function StackHeader({
  title,
  dismissAction = 'back',
  action,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissAction === 'back' ? ChevronLeft : X}
        label={t(`common.${dismissAction}`)}
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        maxScale={FIXED_TEXT_MAX_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
