import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HealthAccessControls } from '../../hooks/steps/useHealthAccess';
import { SubmitFooter } from '../ui/form/SubmitFooter';

interface HealthAccessFooterProps {
  healthAccess: HealthAccessControls;
  /** The button's label on a phone without a usable health store. */
  finishLabel: string;
  /** Runs after the permission prompt, whatever its result. */
  onFinish: () => Promise<void>;
}

/** App Review (guideline 5.1.1) allows only one button before a prompt, with a neutral label. */
export function HealthAccessFooter({
  healthAccess: { canRequestAccess, requestAccess },
  finishLabel,
  onFinish,
}: HealthAccessFooterProps): ReactNode {
  const { t } = useTranslation();
  const finish = useMutation({
    mutationFn: async () => {
      if (canRequestAccess) await requestAccess();
      await onFinish();
    },
  });

  return (
    <SubmitFooter
      label={canRequestAccess ? t('common.continue') : finishLabel}
      mutation={finish}
      onPress={() => finish.mutate()}
    />
  );
}
