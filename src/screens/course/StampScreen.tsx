import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TownShopList } from '../../components/benefits/TownShopList';
import { CheckpointDownloadState } from '../../components/course/CheckpointDownloadState';
import { StampDescription } from '../../components/course/StampDescription';
import { StampPicture } from '../../components/course/StampPicture';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StackHeader } from '../../components/ui/StackHeader';
import { isStampReached, type Stamp } from '../../domain/course/courseProgress';
import { useCourseProgress } from '../../hooks/course/useCourseProgress';
import { useCourseText } from '../../hooks/course/useCourseText';
import { useFormatter } from '../../hooks/ui/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/dimensions';

const STAMP_SIZE = 176;

function StampDetails({ stamp }: { stamp: Stamp }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getWaypointName, formatRemainingKm } = useCourseText();
  const { waypoint, lapCount, remainingKm, firstDate, lastDate } = stamp;

  return (
    <>
      <Card>
        <View style={styles.picture}>
          <StampPicture stamp={stamp} size={STAMP_SIZE} isColored={isStampReached(stamp)} />
        </View>
        <StampDescription stamp={stamp} />
      </Card>
      <ListGroup>
        {firstDate !== undefined && (
          <ListRow
            leading={<IconTile icon={CalendarCheck} color="primary" />}
            title={formatter.formatDate(firstDate, 'yearMonthDay')}
            subtitle={t('stampBook.firstDate')}
          />
        )}
        {lapCount > 1 && lastDate !== undefined && (
          <ListRow
            leading={<IconTile icon={Repeat} color="blue" />}
            title={formatter.formatDate(lastDate, 'yearMonthDay')}
            subtitle={t('stampBook.lapDate', { lap: lapCount })}
          />
        )}
        {!isStampReached(stamp) && (
          <ListRow
            leading={<IconTile icon={MapPin} color="primary" />}
            title={t('stampBook.remaining', { distance: formatRemainingKm(remainingKm) })}
            subtitle={t('stampBook.remainingHint')}
          />
        )}
      </ListGroup>
      <SectionLabel>{t('stampBook.shops', { name: getWaypointName(waypoint) })}</SectionLabel>
      <TownShopList municipalityId={waypoint.municipalityId} />
    </>
  );
}

export function StampScreen({ route }: ScreenProps<'Stamp'>): ReactNode {
  const { t } = useTranslation();
  const { getWaypointName } = useCourseText();
  const stamp = useCourseProgress()?.stamps.find(
    ({ waypoint }) => waypoint.municipalityId === route.params.municipalityId,
  );
  const title = stamp ? getWaypointName(stamp.waypoint) : t('stampBook.title');
  return (
    <Screen header={<StackHeader title={title} />}>
      {stamp ? <StampDetails stamp={stamp} /> : <CheckpointDownloadState />}
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center', padding: SPACING.sm } });
