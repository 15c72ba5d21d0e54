import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { ScheduledDeletionBanner } from '../../components/account/ScheduledDeletionBanner';
import { BenefitCardMenuRow } from '../../components/benefits/BenefitCardMenuRow';
import { LegalLinks } from '../../components/menu/LegalLinks';
import { DataExportRow } from '../../components/reports/DataExportRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { SubmitFooter } from '../../components/ui/form/SubmitFooter';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { TabHeader } from '../../components/ui/TabHeader';
import { listTermsChanges } from '../../domain/legal/termsRevisions';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { acceptTerms } from '../../services/account/accountActions';

interface TermsUpdateScreenProps {
  /** Offered after a failure, so that a phone without a connection can still take records. */
  onPostpone: () => void;
}

export function TermsUpdateScreen({ onPostpone }: TermsUpdateScreenProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const changes = listTermsChanges(useUser(), usePreferences().language);
  const acceptance = useMutation({ mutationFn: () => acceptTerms(account) });

  const footer = (
    <>
      <SubmitFooter
        label={t('onboarding.terms.accept')}
        mutation={acceptance}
        onPress={acceptance.mutate}
      />
      {acceptance.isError && (
        <Button variant="text" label={t('termsUpdate.postpone')} onPress={onPostpone} />
      )}
    </>
  );

  return (
    <Screen header={<TabHeader title={t('termsUpdate.title')} />} footer={footer}>
      <ScheduledDeletionBanner />
      <AppText color="onSurfaceVariant">{t('termsUpdate.description')}</AppText>
      {changes.length > 0 && (
        <Card tint="info">
          <AppText role="heading" variant="heading">
            {t('termsUpdate.changes')}
          </AppText>
          {changes.map((change) => (
            <AppText key={change}>{change}</AppText>
          ))}
        </Card>
      )}
      <LegalLinks />
      <SectionLabel>{t('termsUpdate.alternatives')}</SectionLabel>
      <ListGroup>
        <BenefitCardMenuRow />
        <DataExportRow />
        <DeleteAccountRow />
      </ListGroup>
    </Screen>
  );
}
