import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PointEntry } from '../../domain/points/pointEntry';
import { RECORD_POINTS } from '../../domain/points/pointValues';
import { STEP_POINT_THRESHOLDS } from '../../domain/points/stepPoints';
import { describeDietItems } from '../../i18n/describeRecord';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Quantity } from '../ui/Quantity';
import { POINT_REASON_STYLES } from './pointReasonStyles';

function describeEntry({ reason, points, dietItems = [] }: PointEntry, t: TFunction): string {
  if (reason === 'diet') return describeDietItems(dietItems, t);
  if (reason === 'checkup')
    return t('points.entryDetails.checkup', { points: RECORD_POINTS.checkup });
  if (reason !== 'steps') return t(`points.entryDetails.${reason}`);

  const threshold = STEP_POINT_THRESHOLDS.find((candidate) => candidate.points === points);
  return t('points.entryDetails.steps', { steps: threshold?.minSteps });
}

export function PointEntryRow({ entry }: { entry: PointEntry }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible>
      <ListRow
        title={t(`pointReasons.${entry.reason}`)}
        subtitle={describeEntry(entry, t)}
        leading={<IconTile {...POINT_REASON_STYLES[entry.reason]} />}
        trailing={<Quantity variant="heading" color="points" value={`+${entry.points}`} />}
      />
    </View>
  );
}
