import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import { Button, type ButtonProps } from './Button';
import { Columns } from './Columns';

interface CodeButtonsProps {
  code: string;
  /** Adds a button that opens the share sheet with `text`. */
  share?: Pick<ButtonProps, 'label' | 'variant'> & { text: string };
  onCopied?: () => void;
}

/** Copies or shares a transfer, recovery or join code. */
export function CodeButtons({ code, share, onCopied }: CodeButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices().platform;
  const { showToast, showError } = useToast();

  async function copyCode(): Promise<void> {
    await sharing.copyText(code);
    showToast({ tone: 'success', message: t('common.copied') });
    onCopied?.();
  }

  return (
    <Columns>
      <Button
        variant="secondary"
        icon={Copy}
        label={t('common.copy')}
        onPress={() => void copyCode().catch(showError)}
      />
      {share && (
        <Button
          variant={share.variant ?? 'secondary'}
          icon={Share}
          label={share.label}
          onPress={() => void sharing.shareText(share.text).catch(showError)}
        />
      )}
    </Columns>
  );
}
