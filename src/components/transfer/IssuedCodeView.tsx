import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IssuedCode } from '../../domain/api/transfer';
import { formatCode } from '../../domain/input';
import { useLocalData } from '../../hooks/sync/useLocalData';
import { useRevocationPolling } from '../../hooks/transfer/useRevocationPolling';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useTheme } from '../../theme/Theme';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { CodeButtons } from '../ui/CodeButtons';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { StatusLine } from '../ui/StatusLine';

/** Below a code, the usual "Uploaded at" line would read as if the code had been sent somewhere. */
function UploadStatusLine(): ReactNode {
  const { t } = useTranslation();
  if (useLocalData().outbox.length > 0) return <SyncStatusLine />;
  return <StatusLine icon={CloudCheck} message={t('transfer.allUploaded')} />;
}

interface InstructionRowProps {
  stepNumber: number;
  title: string;
  subtitle?: string;
}

/** With large text `ListRow` omits `leading`, so `stepNumber` moves into the title. */
function InstructionRow({ stepNumber, title, subtitle }: InstructionRowProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <ListRow
      leading={<Avatar name={String(stepNumber)} />}
      title={isLargeText ? `${stepNumber}. ${title}` : title}
      subtitle={subtitle}
    />
  );
}

/** A new transfer or recovery code, and how to use it. */
export function IssuedCodeView({ code, expiresAt }: IssuedCode): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  useRevocationPolling();

  const kind = expiresAt === null ? 'recovery' : 'transfer';
  const formattedCode = formatCode(code);
  const validity =
    expiresAt === null
      ? t('recoveryCode.validity')
      : t('transfer.validity', { time: formatter.formatTimestamp(expiresAt) });
  const share = {
    label: t('recoveryCode.share'),
    text: t('recoveryCode.shareText', { code: formattedCode }),
  };

  return (
    <>
      <Card tint="primary" hasGradient style={styles.card}>
        <AppText color="onSurfaceVariant" align="center">
          {t(`transfer.kinds.${kind}.codeLabel`)}
        </AppText>
        {/* The label makes a screen reader spell the code. */}
        <AppText
          selectable
          variant="title"
          align="center"
          role="heading"
          aria-label={[...code].join(' ')}
        >
          {formattedCode}
        </AppText>
        <Badge icon={Clock} color="info" label={validity} />
        <View style={styles.actions}>
          <CodeButtons code={formattedCode} share={kind === 'recovery' ? share : undefined} />
        </View>
      </Card>
      <SectionLabel>{t(`transfer.kinds.${kind}.stepsTitle`)}</SectionLabel>
      <ListGroup>
        <InstructionRow stepNumber={1} title={t(`transfer.kinds.${kind}.firstStep`)} />
        <InstructionRow stepNumber={2} title={t(`transfer.kinds.${kind}.secondStep`)} />
        <InstructionRow
          stepNumber={3}
          title={t(`transfer.kinds.${kind}.thirdStep`)}
          subtitle={t(`transfer.kinds.${kind}.thirdStepDetail`)}
        />
      </ListGroup>
      <UploadStatusLine />
      <Banner
        icon={ShieldAlert}
        title={t('transfer.warningTitle')}
        message={t('transfer.warningMessage')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  actions: { alignSelf: 'stretch' },
});
