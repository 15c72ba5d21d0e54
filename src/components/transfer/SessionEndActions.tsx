import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/account/useAccount';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import { shareLoadedHistory } from '../../services/reports/exportHistory';
import type { SessionEndCause } from '../../services/session/SessionState';
import { SPACING } from '../../theme/dimensions';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface SessionEndActionsProps {
  cause: SessionEndCause;
  /** One line of text for each entry that was never uploaded. */
  unsentLines: string[];
}

/** The ways to keep a closed account's local data, and the button that erases it. */
export function SessionEndActions({ cause, unsentLines }: SessionEndActionsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { session, platform } = useServices();
  const account = useAccount();
  const { showError } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  const eraseAccount = (): void => void session.eraseAccount(account);

  return (
    <View style={styles.buttons}>
      {unsentLines.length > 0 && (
        <Button
          variant="secondary"
          icon={Share}
          label={t('sessionEnd.share')}
          onPress={() => void platform.sharing.shareText(unsentLines.join('\n')).catch(showError)}
        />
      )}
      {cause !== 'transferred' && (
        <Button
          variant={cause === 'missing' ? 'primary' : 'secondary'}
          icon={FileSpreadsheet}
          label={t('sessionEnd.export')}
          onPress={() => void shareLoadedHistory(account, t, formatter).catch(showError)}
        />
      )}
      {(cause === 'tokenRevoked' || cause === 'unknown') && (
        <Button
          icon={KeyRound}
          label={t('sessionEnd.restore')}
          onPress={() => navigation.navigate('Restore')}
        />
      )}
      {cause === 'missing' ? (
        <>
          <Button
            variant="secondary"
            label={t('sessionEnd.checkAgain')}
            onPress={() => void session.resume()}
          />
          <Button
            variant="text"
            label={t('sessionEnd.startAgain')}
            onPress={() => setIsConfirming(true)}
          />
        </>
      ) : (
        <Button variant="destructive" label={t('sessionEnd.erase')} onPress={eraseAccount} />
      )}
      {isConfirming && (
        <Dialog
          title={t('sessionEnd.confirmTitle')}
          message={t('sessionEnd.confirmMessage')}
          tint="error"
          onClose={closeDialog}
        >
          <Button variant="destructive" label={t('sessionEnd.erase')} onPress={eraseAccount} />
          <Button variant="secondary" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm, paddingVertical: SPACING.lg } });
