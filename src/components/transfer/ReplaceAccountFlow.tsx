import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useAccount';
import { Banner } from '../ui/Banner';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { RecoveryCodeSetup } from './RecoveryCodeSetup';
import { RedeemCodeForm } from './RedeemCodeForm';
import { TransferLayout, type TransferHeader } from './TransferLayout';

/**
 * "Enter code" on a phone that has an account. That account first gets a recovery code: no phone
 * will be signed in to it, so it would be lost when a transfer code expired.
 */
export function ReplaceAccountFlow({ header }: { header: TransferHeader }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nickname, pointsBalance } = useUser();
  const [step, setStep] = useState<'choice' | 'recoveryCode' | 'redemption'>('choice');

  // Omits the mode control, which would discard the new recovery code or the input without a prompt.
  const stepHeader = { title: header.title };
  if (step === 'redemption') return <RedeemCodeForm header={stepHeader} />;
  if (step === 'recoveryCode') {
    return <RecoveryCodeSetup header={stepHeader} onComplete={() => setStep('redemption')} />;
  }
  return (
    <TransferLayout header={header}>
      <Banner
        title={t('replaceAccount.title')}
        message={t('replaceAccount.message', { nickname, points: pointsBalance })}
      />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={KeyRound} color="points" />}
          title={t('replaceAccount.keep')}
          subtitle={t('replaceAccount.keepDetail')}
          onPress={() => setStep('recoveryCode')}
        />
        <ListRow
          leading={<IconTile icon={Trash} color="error" />}
          title={t('replaceAccount.delete')}
          titleColor="error"
          subtitle={t('replaceAccount.deleteDetail')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </TransferLayout>
  );
}
