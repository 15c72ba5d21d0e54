import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HealthAccessControls } from '../../hooks/useHealthAccess';
import { Button } from '../Button';
import { SubmitFooter } from '../form/SubmitFooter';

interface HealthAccessFooterProps {
  healthAccess: HealthAccessControls;
  /** The label of the only button on a phone without a usable health store. */
  finishLabel: string;
  /** Runs after the permission prompt, or without one when the resident postpones it. */
  onFinish: () => Promise<void>;
}

export function HealthAccessFooter({
  healthAccess: { canRequestAccess, requestAccess },
  finishLabel,
  onFinish,
}: HealthAccessFooterProps): ReactNode {
  const { t } = useTranslation();
  const finish = useMutation({
    mutationFn: async ({ shouldRequestAccess }: { shouldRequestAccess: boolean }) => {
      if (shouldRequestAccess) await requestAccess();
      await onFinish();
    },
  });

  return (
    <>
      <SubmitFooter
        label={canRequestAccess ? t('onboarding.health.allow') : finishLabel}
        mutation={finish}
        onPress={() => finish.mutate({ shouldRequestAccess: canRequestAccess })}
      />
      {canRequestAccess && (
        <Button
          variant="text"
          label={t('onboarding.health.skip')}
          isDisabled={finish.isPending}
          onPress={() => finish.mutate({ shouldRequestAccess: false })}
        />
      )}
    </>
  );
}
