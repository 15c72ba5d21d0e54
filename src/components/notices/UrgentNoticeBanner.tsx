import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getNoticeText } from '../../domain/notices/notice';
import { useUnreadNotices } from '../../hooks/notices/useNotices';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

/** Shows the newest unread urgent notice, if there is one. */
export function UrgentNoticeBanner(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, language } = useTheme();
  const navigation = useNavigation();
  const urgentNotices = useUnreadNotices().filter(({ isUrgent }) => isUrgent);
  const [newestNotice] = urgentNotices;
  if (newestNotice === undefined) return null;

  const heading =
    urgentNotices.length === 1
      ? t('notices.urgentNotice')
      : t('notices.urgentNotices', { noticeCount: urgentNotices.length });
  const title = getNoticeText(newestNotice, 'title', language);
  const action = { label: `${heading}, ${title}`, onPress: () => navigation.navigate('Notices') };
  return (
    <Card tint="error" action={action} style={styles.row}>
      {!isLargeText && <Icon icon={Megaphone} color="error" size="lg" />}
      <View style={styles.text}>
        <AppText variant="captionStrong" color="error">
          {heading}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
      </View>
      <Icon icon={ChevronRight} color="onSurfaceVariant" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
