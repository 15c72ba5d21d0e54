import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Group } from '../../domain/groups';
import { formatCode } from '../../domain/input';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { HeaderRow } from '../HeaderRow';
import { IconButton } from '../IconButton';

export function JoinCodeCard({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices().platform;
  const { showToast, showError } = useToast();
  const joinCode = formatCode(group.joinCode);

  async function copyCode(): Promise<void> {
    await sharing.copyText(group.joinCode);
    showToast({ tone: 'success', message: t('groups.copied') });
  }

  function shareCode(): Promise<void> {
    return sharing.shareText(t('groups.invitation', { name: group.name, joinCode }));
  }

  return (
    <Card>
      <HeaderRow>
        <View>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('groups.joinCode')}
          </AppText>
          <AppText variant="value" selectable>
            {joinCode}
          </AppText>
        </View>
        <View style={styles.actions}>
          <IconButton
            icon={Copy}
            fill="surfaceVariant"
            label={t('groups.copyCode')}
            onPress={() => void copyCode().catch(showError)}
          />
          <IconButton
            icon={Share}
            color="onPrimary"
            fill="primary"
            label={t('groups.shareCode')}
            onPress={() => void shareCode().catch(showError)}
          />
        </View>
      </HeaderRow>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: SPACING.sm } });
