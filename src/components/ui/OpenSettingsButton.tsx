import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import { Button } from './Button';

/** Opens the app's page in the system settings. */
export function OpenSettingsButton(): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices().platform;
  const { showError } = useToast();
  return (
    <Button
      label={t('common.openSettings')}
      onPress={() => void links.openAppSettings().catch(showError)}
    />
  );
}
