import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SourceTopic } from '../../domain/sources';
import { Button } from '../ui/Button';

/** App Review (guideline 1.4.1) requires a citation beside each health figure. */
export function SourcesLink({ topic }: { topic: SourceTopic }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      icon={BookOpen}
      label={t('sources.link')}
      onPress={() => navigation.navigate('Sources', { topic })}
    />
  );
}
