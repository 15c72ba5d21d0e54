import Mail from 'lucide-react-native/icons/mail';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCode } from '../../domain/input';
import { getLocalizedName } from '../../domain/language';
import { AccountContext } from '../../hooks/account/useAccount';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

export function ContactCard(): ReactNode {
  const { t } = useTranslation();
  const { config, platform } = useServices();
  const { language } = usePreferences();
  const { showToast } = useToast();
  const cardNumber = useContext(AccountContext)?.user.get().cardNumber;

  function composeEmail(): void {
    const subject = encodeURIComponent(t('help.contact.subject', { version: config.appVersion }));
    const body =
      cardNumber === undefined
        ? ''
        : encodeURIComponent(
            `${t('menu.cardNumber', { cardNumber: formatCode(cardNumber) })}\r\n\r\n`,
          );
    platform.links
      .openUrl(`mailto:${config.contactEmail}?subject=${subject}&body=${body}`)
      .catch(() => showToast({ tone: 'error', message: t('help.contact.noMailApp') }));
  }

  return (
    <Card tint="primary" hasGradient>
      <AppText role="heading" variant="heading">
        {t('help.contact.title')}
      </AppText>
      <AppText color="onSurfaceVariant">
        {t('help.contact.message', { prefecture: getLocalizedName(config.prefecture, language) })}
      </AppText>
      <AppText selectable variant="bodyStrong">
        {config.contactEmail}
      </AppText>
      <Button
        variant="secondary"
        icon={Mail}
        label={t('help.contact.compose')}
        onPress={composeEmail}
      />
    </Card>
  );
}
