import Mail from 'lucide-react-native/icons/mail';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCode } from '../../domain/input';
import { AccountContext } from '../../hooks/account/useAccount';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import type { ButtonProps } from '../ui/Button';

/** An address has no line break opportunity, so larger text would split it inside a word. */
const ADDRESS_MAX_SCALE = 1.3;

/** Returns the props of a button that shows the contact address and opens an email to it. */
export function useContactAction(): ButtonProps {
  const { t } = useTranslation();
  const { config, platform } = useServices();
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

  return {
    variant: 'text',
    icon: Mail,
    label: config.contactEmail,
    maxScale: ADDRESS_MAX_SCALE,
    onPress: composeEmail,
  };
}
