import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NameTarget } from '../../domain/api/publicNames';
import { useAccount, useSetting } from '../../hooks/account/useAccount';
import { useToast } from '../../hooks/ui/useToast';
import { removeGroupMember } from '../../services/groups/groupActions';
import { HIDDEN_NAME_IDS, reportName, setNameHidden } from '../../services/publicNames/publicNames';
import { AppText } from '../ui/AppText';
import { ConfirmationButtons, type Confirmation } from '../ui/Confirmation';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export interface PressedName extends NameTarget {
  /** As the pressed row shows it. */
  name: string;
  /** The published name, or null when there is none. */
  label: string | null;
}

interface NameSheetProps {
  target: PressedName;
  canRemoveMember: boolean;
  onClose: () => void;
}

/** Confirms an action inside the sheet, because iOS cannot present a dialog beside it. */
export function NameSheet({ target, canRemoveMember, onClose }: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { showError } = useToast();
  const { scope, targetId, name, label } = target;
  const isHidden = useSetting(HIDDEN_NAME_IDS).includes(targetId);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  if (confirmation !== null) {
    return (
      <Sheet title={name} onClose={onClose}>
        <AppText>{confirmation.message}</AppText>
        <ConfirmationButtons confirmation={confirmation} onClose={onClose} />
      </Sheet>
    );
  }

  const report: Confirmation = {
    message: t('publicNames.reportQuestion'),
    confirmLabel: t('publicNames.confirmReport'),
    successMessage: t('publicNames.reported'),
    runAction: () => reportName(account, { scope, targetId, label: label ?? name }),
  };
  const removal: Confirmation = {
    message: t('groups.removeMember.message'),
    confirmLabel: t('groups.removeMember.confirm'),
    successMessage: t('groups.removeMember.done'),
    runAction: () => removeGroupMember(account, targetId),
  };

  return (
    <Sheet title={name} onClose={onClose}>
      <ListGroup>
        {label !== null && (
          <ListRow
            leading={<IconTile icon={isHidden ? Eye : EyeOff} color="blue" />}
            title={t(isHidden ? 'publicNames.unhide' : 'publicNames.hide')}
            subtitle={isHidden ? undefined : t('publicNames.hideDetail')}
            onPress={() => {
              setNameHidden(account, targetId, !isHidden).catch(showError);
              onClose();
            }}
          />
        )}
        {label !== null && (
          <ListRow
            leading={<IconTile icon={Flag} color="warning" />}
            title={t('publicNames.report')}
            subtitle={t('publicNames.reportDetail')}
            onPress={() => setConfirmation(report)}
          />
        )}
        {canRemoveMember && (
          <ListRow
            leading={<IconTile icon={UserMinus} color="error" />}
            title={t('groups.removeMember.action')}
            titleColor="error"
            onPress={() => setConfirmation(removal)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
