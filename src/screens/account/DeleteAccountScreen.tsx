import { useMutation } from '@tanstack/react-query';
import Coins from 'lucide-react-native/icons/coins';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataExportRow } from '../../components/reports/DataExportRow';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { SubmitFooter } from '../../components/ui/form/SubmitFooter';
import { IconTile } from '../../components/ui/IconTile';
import { Illustration } from '../../components/ui/Illustration';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StackHeader } from '../../components/ui/StackHeader';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useServices } from '../../hooks/ui/useServices';
import type { ScreenProps } from '../../navigation/routes';

const DELETED_DATA_CATEGORIES = [
  { name: 'records', icon: HeartPulse, color: 'bloodPressure' },
  { name: 'points', icon: Coins, color: 'points' },
  { name: 'profile', icon: Users, color: 'cyan' },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const account = useAccount();
  const { nickname, pointsBalance: points } = useUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  const deletion = useMutation({
    mutationFn: () => session.deleteAccount(account),
    onMutate: closeDialog,
  });

  return (
    <Screen
      header={<StackHeader title={t('menu.deleteAccount')} />}
      footer={
        <SubmitFooter
          variant="destructive"
          label={t('deleteAccount.submit')}
          mutation={deletion}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Banner
        color="error"
        title={t('deleteAccount.warningTitle')}
        message={t('deleteAccount.warningMessage')}
      />
      <SectionLabel>{t('deleteAccount.categoriesTitle')}</SectionLabel>
      <ListGroup>
        {DELETED_DATA_CATEGORIES.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} color={color} />}
            title={t(`deleteAccount.categories.${name}.title`, { points })}
            subtitle={t(`deleteAccount.categories.${name}.detail`)}
          />
        ))}
      </ListGroup>
      <SectionLabel>{t('deleteAccount.alternativesTitle')}</SectionLabel>
      <ListGroup>
        <DataExportRow />
        <ListRow
          leading={<IconTile icon={Smartphone} color="blue" />}
          title={t('deleteAccount.transferTitle')}
          subtitle={t('deleteAccount.transferDetail')}
          onPress={() => navigation.navigate('Transfer')}
        />
      </ListGroup>
      {isConfirming && (
        <Dialog
          title={t('deleteAccount.confirmTitle')}
          message={t('deleteAccount.confirmMessage', { nickname, points })}
          illustration={<Illustration name="deletion" />}
          tint="error"
          onClose={closeDialog}
        >
          <Button
            variant="destructive"
            label={t('deleteAccount.confirm')}
            onPress={deletion.mutate}
          />
          {/* Last, because with large text it covers the footer and receives a double tap. */}
          <Button variant="secondary" label={t('deleteAccount.keep')} onPress={closeDialog} />
        </Dialog>
      )}
    </Screen>
  );
}
