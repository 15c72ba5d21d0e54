import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { getContestPhase, getContestTitle } from '../../domain/contests/contest';
import type { ContestStatus } from '../../domain/contests/contestStatus';
import { getLastUploadDate } from '../../domain/periods';
import { useParticipationMessage } from '../../hooks/contests/useParticipationMessage';
import { usePhaseLabel } from '../../hooks/contests/usePhaseLabel';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { getEventPictureSvg } from '../../theme/eventPictures';
import { useTheme } from '../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { HeaderRow } from '../ui/HeaderRow';
import { Icon } from '../ui/Icon';
import { ContestFigures } from './ContestFigures';

/** The top of the contest screen: picture, title, figures, and any notice about the state. */
export function ContestSummary({ status }: { status: ContestStatus }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const { contest, participation, teamCount } = status;
  const phase = getContestPhase(contest, useToday());
  const phaseLabel = usePhaseLabel()(contest, participation);
  const lastUploadDate = formatter.formatDate(getLastUploadDate(contest), 'monthDay');
  const notices = [
    phase === 'counting' ? t('contests.countingNotice', { date: lastUploadDate }) : undefined,
    useParticipationMessage(status),
  ].filter(Boolean);
  const captionParts = [
    phase === 'final'
      ? formatter.formatDateRangeWithYear(contest)
      : formatter.formatDateRange(contest, 'monthDay'),
    teamCount && t('contests.teamCount', { count: teamCount }),
  ];
  // With large text the figures would fill the screen above the ranking. The rules repeat them.
  const hasFigures = !isLargeText || phase === 'announced';

  return (
    <>
      {!isLargeText && (
        <View aria-hidden style={styles.picture}>
          <SvgXml xml={getEventPictureSvg('walk')} width="100%" height="100%" />
        </View>
      )}
      <View>
        <AppText role="heading" variant="title">
          {getContestTitle(contest, formatter.language)}
        </AppText>
        <HeaderRow>
          <AppText variant="caption" color="onSurfaceVariant" maxScale={FIXED_TEXT_MAX_SCALE}>
            {captionParts.filter(Boolean).join(' · ')}
          </AppText>
          {(phase !== 'running' || !hasFigures) && (
            <Badge label={phaseLabel} color={phase === 'announced' ? 'info' : 'primary'} />
          )}
        </HeaderRow>
      </View>
      {hasFigures && <ContestFigures contest={contest} />}
      {notices.map((notice) => (
        <Card key={notice} tint="info" style={styles.notice}>
          {!isLargeText && <Icon icon={Info} color="info" />}
          <AppText>{notice}</AppText>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 3, borderRadius: RADIUS.card, overflow: 'hidden' },
  notice: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
});
