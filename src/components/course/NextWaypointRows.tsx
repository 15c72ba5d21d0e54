import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CourseProgress } from '../../domain/course/courseProgress';
import { estimateDayCount, estimateStepCount } from '../../domain/course/estimates';
import { useUser } from '../../hooks/account/useAccount';
import { useCourseText } from '../../hooks/course/useCourseText';
import { useRecentSteps } from '../../hooks/steps/useStepGoal';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StampPicture } from './StampPicture';

const STAMP_SIZE = 40;
/** The unfinished today alone would understate the pace. */
const MIN_PACE_DAY_COUNT = 2;

export function NextWaypointRows({ progress }: { progress: CourseProgress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { heightCm } = useUser();
  const recentSteps = useRecentSteps();
  const { getWaypointName, formatRemainingKm } = useCourseText();
  const { nextWaypoint, nextWaypointKm, nextStamp } = progress;
  const { waypoint, remainingKm } = nextStamp;
  const isStampNext = nextWaypointKm === remainingKm;
  const stepEstimate = t('course.stepEstimate', {
    steps: estimateStepCount(nextWaypointKm, heightCm),
  });

  function describePace(): string {
    if (recentSteps === null || recentSteps.dayCount < MIN_PACE_DAY_COUNT)
      return t('course.noPace');
    const count = estimateDayCount(remainingKm, recentSteps.averageSteps, heightCm);
    return t('course.dayEstimate', { count });
  }

  return (
    <ListGroup>
      {!isStampNext && (
        <ListRow
          leading={<IconTile icon={MapPin} color="primary" />}
          title={t('course.nextWaypoint', {
            name: getWaypointName(nextWaypoint),
            distance: formatRemainingKm(nextWaypointKm),
          })}
          subtitle={stepEstimate}
        />
      )}
      <ListRow
        leading={<StampPicture stamp={nextStamp} size={STAMP_SIZE} isColored={false} />}
        title={t('course.nextStampDistance', {
          name: getWaypointName(waypoint),
          distance: formatRemainingKm(remainingKm),
        })}
        subtitle={isStampNext ? `${stepEstimate}\n${describePace()}` : describePace()}
        onPress={() => navigation.navigate('Stamp', { municipalityId: waypoint.municipalityId })}
      />
    </ListGroup>
  );
}
