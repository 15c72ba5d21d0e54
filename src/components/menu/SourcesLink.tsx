import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SourceTopic } from '../../domain/sources';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** App Review (guideline 1.4.1) requires a citation beside each health figure. */
export function SourcesLink({ topic }: { topic: SourceTopic }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('sources.link')}
      onPress={() => navigation.navigate('Sources', { topic })}
      style={styles.link}
    >
      <Icon icon={BookOpen} color="primary" size="sm" />
      <AppText variant="captionStrong" color="primary">
        {t('sources.link')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    // The touch target extends into the gaps above and below the text.
    marginVertical: -SPACING.sm,
  },
});
