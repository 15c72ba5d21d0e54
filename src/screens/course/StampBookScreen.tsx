import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckpointDownloadState } from '../../components/course/CheckpointDownloadState';
import { StampGrid } from '../../components/course/StampGrid';
import { MilestoneList } from '../../components/milestones/MilestoneList';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useCourseProgress } from '../../hooks/course/useCourseProgress';

export function StampBookScreen(): ReactNode {
  const { t } = useTranslation();
  const progress = useCourseProgress();
  return (
    <Screen header={<StackHeader title={t('stampBook.title')} />}>
      {progress === null ? <CheckpointDownloadState /> : <StampGrid stamps={progress.stamps} />}
      <MilestoneList />
    </Screen>
  );
}
