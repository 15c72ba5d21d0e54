import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../domain/groups/group';
import { formatCode } from '../../domain/input';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CodeButtons } from '../ui/CodeButtons';
import { HeaderRow } from '../ui/HeaderRow';

export function JoinCodeCard({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const joinCode = formatCode(group.joinCode);
  const invitation = t('groups.invitation', { name: group.name, joinCode });
  return (
    <Card>
      <HeaderRow>
        <AppText color="onSurfaceVariant">{t('groups.joinCode')}</AppText>
        <AppText variant="value" selectable>
          {joinCode}
        </AppText>
      </HeaderRow>
      <CodeButtons code={group.joinCode} share={{ label: t('groups.invite'), text: invitation }} />
    </Card>
  );
}
