import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Group } from '../../domain/groups/group';
import { createInvitationUrl } from '../../domain/groups/invitation';
import { formatCode } from '../../domain/input';
import { useServices } from '../../hooks/ui/useServices';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { CodeButtons } from '../ui/CodeButtons';
import { QrCode } from '../ui/QrCode';
import { Sheet } from '../ui/Sheet';

interface InvitationProps {
  group: Group;
  shareLabel: string;
  onCopied?: () => void;
}

function Invitation({ group, shareLabel, onCopied }: InvitationProps): ReactNode {
  const { t } = useTranslation();
  const url = createInvitationUrl(useServices().config.invitationPageUrl, group.joinCode);
  const joinCode = formatCode(group.joinCode);
  const text = t('groups.invitation.message', { name: group.name, url, joinCode });
  return (
    <>
      <QrCode text={url} label={t('groups.invitation.qrCode')} />
      <View>
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('groups.joinCode')}
        </AppText>
        <AppText variant="title" align="center" maxScale={FIXED_TEXT_MAX_SCALE} selectable>
          {joinCode}
        </AppText>
      </View>
      <CodeButtons
        code={group.joinCode}
        share={{ label: shareLabel, variant: 'primary', text }}
        onCopied={onCopied}
      />
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('groups.invitation.hint')}
      </AppText>
    </>
  );
}

interface InvitationCardProps {
  group: Group;
  missingMemberCount: number;
}

/** For a group that is too small to be ranked. */
export function InvitationCard({ group, missingMemberCount }: InvitationCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tint="primary" hasGradient>
      <AppText variant="bodyStrong" align="center">
        {t('groups.missingMembers', { count: missingMemberCount })}
      </AppText>
      <Invitation group={group} shareLabel={t('groups.invite')} />
    </Card>
  );
}

export function InvitationButton({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Chip icon={UserPlus} label={t('groups.invitation.open')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('groups.invitation.title')} onClose={closeSheet}>
          {/* Copying closes the sheet, which would cover the toast. */}
          <Invitation
            group={group}
            shareLabel={t('groups.invitation.sendLink')}
            onCopied={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
