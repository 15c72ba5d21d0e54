import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toDateKey } from '../../domain/dates';
import { getNoticeText, type Notice } from '../../domain/notices/notice';
import { useUser } from '../../hooks/account/useAccount';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import { useAreaName } from '../../hooks/useMunicipalities';
import { SPACING } from '../../theme/dimensions';
import { CancelDeletionButton } from '../account/CancelDeletionButton';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { HeaderRow } from '../ui/HeaderRow';

function AudienceBadge({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const areaName = useAreaName(notice.municipalityId || null);
  if (notice.isPrivate) return <Badge color="points" label={t('notices.private')} />;
  if (areaName === undefined) return null;
  return <Badge color={notice.municipalityId ? 'blue' : 'primary'} label={areaName} />;
}

export function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { links } = useServices().platform;
  const { showError } = useToast();
  const { startsAt, url } = notice;
  const date = formatter.formatRelativeDate(toDateKey(startsAt), 'monthDay');
  const isToday = toDateKey(startsAt) === useToday();
  const { deletionDueAt } = useUser();
  const isDeletionNotice = notice.action === 'cancelDeletion';

  return (
    <Card>
      <HeaderRow>
        <BadgeRow>
          {notice.isUrgent && <Badge color="error" label={t('notices.urgent')} />}
          <AudienceBadge notice={notice} />
        </BadgeRow>
        <AppText variant="caption" color="onSurfaceVariant">
          {isToday ? `${date} ${formatter.formatTime(startsAt)}` : date}
        </AppText>
      </HeaderRow>
      {isDeletionNotice && !deletionDueAt && (
        <BadgeRow>
          <Badge icon={CircleCheck} color="primary" label={t('scheduledDeletion.notScheduled')} />
        </BadgeRow>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="bodyStrong">
          {getNoticeText(notice, 'title', formatter.language)}
        </AppText>
        <AppText color="onSurfaceVariant">
          {getNoticeText(notice, 'body', formatter.language)}
        </AppText>
      </View>
      {url ? (
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={t('notices.openLink')}
          onPress={() => void links.openUrl(url).catch(showError)}
        />
      ) : null}
      {isDeletionNotice && Boolean(deletionDueAt) && <CancelDeletionButton />}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.xs } });
