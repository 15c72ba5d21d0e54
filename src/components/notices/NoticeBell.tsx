import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadNotices } from '../../hooks/notices/useNotices';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const DOT_DIAMETER = 11;

export function NoticeBell(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const count = useUnreadNotices().length;
  const title = t('notices.title');

  return (
    <Touchable
      label={count === 0 ? title : `${title}, ${t('notices.unreadCount', { count })}`}
      onPress={() => navigation.navigate('Notices')}
      style={[
        styles.button,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <Icon icon={Bell} size="lg" />
      {count > 0 && <View style={[styles.dot, { backgroundColor: colors.error }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH,
  },
  dot: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: RADIUS.round,
  },
});
