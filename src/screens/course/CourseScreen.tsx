import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckpointDownloadState } from '../../components/course/CheckpointDownloadState';
import { CourseMapCard } from '../../components/course/CourseMapCard';
import { NextWaypointRows } from '../../components/course/NextWaypointRows';
import { StampGrid } from '../../components/course/StampGrid';
import { SourcesLink } from '../../components/menu/SourcesLink';
import { MilestonePresenter } from '../../components/milestones/MilestonePresenter';
import { AppText } from '../../components/ui/AppText';
import { HeaderRow } from '../../components/ui/HeaderRow';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { TextLink } from '../../components/ui/TextLink';
import { isStampReached, type CourseProgress } from '../../domain/course/courseProgress';
import { useAccount } from '../../hooks/account/useAccount';
import { useCourseProgress } from '../../hooks/course/useCourseProgress';
import { useCourseText } from '../../hooks/course/useCourseText';

const PREVIEW_STAMP_COUNT = 6;

/** The stamps before and after the resident's position. */
function StampBookPreview({ progress }: { progress: CourseProgress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stamps, nextStamp } = progress;
  const endIndex = Math.max(nextStamp.index + PREVIEW_STAMP_COUNT / 2, PREVIEW_STAMP_COUNT);
  return (
    <>
      <HeaderRow>
        <AppText role="heading" variant="heading">
          {t('stampBook.heading', {
            reachedCount: stamps.filter(isStampReached).length,
            stampCount: stamps.length,
          })}
        </AppText>
        <TextLink label={t('stampBook.seeAll')} onPress={() => navigation.navigate('StampBook')} />
      </HeaderRow>
      <StampGrid stamps={stamps.slice(0, endIndex).slice(-PREVIEW_STAMP_COUNT)} />
    </>
  );
}

export function CourseScreen(): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useAccount();
  const progress = useCourseProgress();
  const { courseName } = useCourseText();

  return (
    <Screen header={<StackHeader title={courseName} />} onRefresh={refresh}>
      {progress === null ? (
        <CheckpointDownloadState />
      ) : (
        <>
          <CourseMapCard progress={progress} />
          <NextWaypointRows progress={progress} />
          <StampBookPreview progress={progress} />
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t('course.note')}
          </AppText>
          <SourcesLink topic="map" />
          <MilestonePresenter />
        </>
      )}
    </Screen>
  );
}
