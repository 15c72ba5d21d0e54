import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalizedName } from '../../domain/language';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useServices } from '../../hooks/ui/useServices';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useContactAction } from './useContactAction';

export function ContactCard(): ReactNode {
  const { t } = useTranslation();
  const { config } = useServices();
  const { language } = usePreferences();
  const contactAction = useContactAction();

  return (
    <Card tint="primary" hasGradient>
      <AppText role="heading" variant="heading">
        {t('help.contact.title')}
      </AppText>
      <AppText color="onSurfaceVariant">
        {t('help.contact.message', { prefecture: getLocalizedName(config.prefecture, language) })}
      </AppText>
      <AppText selectable variant="bodyStrong" maxScale={contactAction.maxScale}>
        {config.contactEmail}
      </AppText>
      <Button
        variant="secondary"
        icon={Mail}
        label={t('help.contact.compose')}
        onPress={contactAction.onPress}
      />
    </Card>
  );
}
