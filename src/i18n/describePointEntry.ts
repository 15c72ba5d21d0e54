import type { TFunction } from 'i18next';
import { getLocalizedName, type Language } from '../domain/language';
import { findClaimedKind } from '../domain/points/checkupClaims';
import type { CheckupClaims, PointEntry } from '../domain/points/pointEntry';
import { RECORD_POINTS } from '../domain/points/pointValues';
import { STEP_POINT_THRESHOLDS } from '../domain/points/stepPoints';
import { describeDietItems } from './describeRecord';
import type { Formatter } from './Formatter';

interface EntryContext {
  t: TFunction;
  language: Language;
  claims: CheckupClaims;
  /** The steps of the entry's date. */
  stepCount: number;
}

export function formatSignedPoints(points: number, formatter: Formatter): string {
  return `${points < 0 ? '−' : '+'}${formatter.formatNumber(Math.abs(points))}`;
}

/** Step points never decrease, so a corrected `stepCount` can be below the threshold that paid. */
function describeSteps({ points }: PointEntry, { t, stepCount }: EntryContext): string {
  const minSteps =
    STEP_POINT_THRESHOLDS.find((threshold) => threshold.points === points)?.minSteps ?? 0;
  if (stepCount < minSteps) return t('points.entryDetails.steps', { steps: minSteps });
  return t('units.stepCount', { count: stepCount });
}

export function describePointEntry(
  entry: PointEntry,
  context: EntryContext,
): { title: string; subtitle?: string } {
  const { t, language, claims } = context;
  const { reason, refId, points, dietItems = [] } = entry;
  const storedTitle = getLocalizedName(
    { name: entry.title ?? '', nameEn: entry.titleEn },
    language,
  );
  switch (reason) {
    case 'steps':
      return { title: t('pointReasons.steps'), subtitle: describeSteps(entry, context) };
    case 'bp':
    case 'weight':
      return { title: t(`pointReasons.${reason}`), subtitle: t(`points.entryDetails.${reason}`) };
    case 'diet':
      return { title: t('pointReasons.diet'), subtitle: describeDietItems(dietItems, t) };
    case 'checkup': {
      const kind = findClaimedKind(claims, refId);
      return {
        title: t(kind ? `checkupKinds.${kind}` : 'pointReasons.checkup'),
        subtitle: t('points.entryDetails.checkup', { points, total: RECORD_POINTS.checkup }),
      };
    }
    case 'event':
      return {
        title: storedTitle || t('pointReasons.event'),
        subtitle: t('points.entryDetails.event'),
      };
    case 'adjustment':
      return { title: t('pointReasons.adjustment'), subtitle: storedTitle || undefined };
    // A newer server can write a reason that this version does not know.
    default:
      return { title: storedTitle || t('pointReasons.other') };
  }
}
