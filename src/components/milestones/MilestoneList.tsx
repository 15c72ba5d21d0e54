import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Milestone } from '../../domain/milestones/milestones';
import { useReachedMilestones } from '../../hooks/milestones/useReachedMilestones';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Overlay } from '../ui/Overlay';
import { SectionLabel } from '../ui/SectionLabel';
import { describeMilestone, MILESTONE_STYLES } from './describeMilestone';
import { MilestoneCard } from './MilestoneCard';

/** The reached milestones. Each row opens its dialog again. */
export function MilestoneList(): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const milestones = useReachedMilestones();
  const [openMilestone, setOpenMilestone] = useState<Milestone | null>(null);
  const closeCard = (): void => setOpenMilestone(null);

  return (
    <>
      <SectionLabel>{t('milestones.title')}</SectionLabel>
      {milestones.length === 0 ? (
        <Card>
          <AppText color="onSurfaceVariant">{t('milestones.empty')}</AppText>
        </Card>
      ) : (
        <ListGroup>
          {milestones.map((milestone) => (
            <ListRow
              key={milestone.id}
              leading={<IconTile {...MILESTONE_STYLES[milestone.kind]} />}
              title={describeMilestone(milestone, t, language).title}
              onPress={() => setOpenMilestone(milestone)}
            />
          ))}
        </ListGroup>
      )}
      {openMilestone && (
        <Overlay label={t('milestones.title')} justifyContent="center" onClose={closeCard}>
          <MilestoneCard milestone={openMilestone} onClose={closeCard} />
        </Overlay>
      )}
    </>
  );
}
