import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCourseProgress } from '../../hooks/course/useCourseProgress';
import { useCourseText } from '../../hooks/course/useCourseText';
import { useServices } from '../../hooks/ui/useServices';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Quantity } from '../ui/Quantity';
import { StampPicture } from './StampPicture';

const STAMP_SIZE = 56;

/** Home's summary of the course. Renders nothing when the prefecture has none. */
export function CourseCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { course } = useServices().config;
  const progress = useCourseProgress();
  const { courseName, getWaypointName, formatRemainingKm } = useCourseText();
  const openCourse = (): void => navigation.navigate('Course');

  if (course === null) return null;
  if (progress === null) {
    return (
      <ListGroup>
        <ListRow
          leading={<IconTile icon={MapIcon} color="primary" />}
          title={courseName}
          onPress={openCourse}
        />
      </ListGroup>
    );
  }

  const { nextStamp, nextWaypoint, nextWaypointKm, segmentFraction } = progress;
  const caption = t('course.nextStamp', { name: getWaypointName(nextStamp.waypoint) });
  const title = t('course.cardTitle', { name: getWaypointName(nextWaypoint) });
  const distancePrefix = t('course.distancePrefix');
  const distance = formatRemainingKm(nextWaypointKm);
  const label = `${courseName}, ${caption}, ${title} ${distancePrefix} ${distance} ${t('units.km')}`;
  const phraseStyle = [styles.phrase, { columnGap: isLargeText ? SPACING.sm : SPACING.xs }];
  return (
    <Card action={{ label, onPress: openCourse }} style={styles.card}>
      {!isLargeText && <StampPicture stamp={nextStamp} size={STAMP_SIZE} isColored={false} />}
      <View style={styles.text}>
        <View style={styles.caption}>
          <AppText variant="captionStrong" color="onSurfaceVariant">
            {courseName}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        </View>
        <View style={[phraseStyle, styles.title]}>
          <AppText variant="bodyStrong">{title}</AppText>
          <View style={phraseStyle}>
            <AppText variant="bodyStrong">{distancePrefix}</AppText>
            <Quantity value={distance} unit={t('units.km')} />
          </View>
        </View>
        <ProgressBar progress={segmentFraction} />
      </View>
      <Icon icon={ChevronRight} color="onSurfaceVariant" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  text: { flex: 1, paddingLeft: SPACING.xs },
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  title: { paddingBottom: SPACING.xs },
  phrase: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', maxWidth: '100%' },
});
