import { mean, stdev, studentt } from 'jstat';
import { getMonthRange, listMonths } from '../../src/domain/dates';
import { CHECKUP_KINDS } from '../../src/domain/records/healthRecord';
import { checkupKinds as CHECKUP_LABELS } from '../../src/i18n/ja/records';
import { NUMBER_FORMAT } from '../spreadsheets/printTables';
import { createCountFigure, createRateFigure, isRegistered, type Figure } from './figures';
import type { ReportData } from './readReportData';
import { RETENTION_MONTH_COUNTS, type ResidentSummary } from './readResidentSummary';
import type { StepChange } from './readStepChange';

const SIGNED_FORMAT = '+#,##0;-#,##0;0';
const POPULATION_RATE_FORMAT = '0.00%';
/** The upper quantile of a two-sided 95% interval. */
const INTERVAL_QUANTILE = 0.975;

/** One sheet, with a column per figure and a row per group of residents. */
export interface ReportTable {
  name: string;
  title: string;
  figures: Figure[];
}

function listRegistrationFigures(): Figure[] {
  return [
    {
      heading: '人口（人）',
      format: NUMBER_FORMAT,
      bases: [],
      calculateValue: ({ population }) => population ?? null,
    },
    createCountFigure('登録者（人）', isRegistered),
    {
      heading: '人口に対する登録率',
      format: POPULATION_RATE_FORMAT,
      bases: [isRegistered],
      calculateValue: ({ residents, population }) =>
        population ? residents.length / population : null,
    },
    createCountFigure('年度内の新規登録者（人）', ({ isNew }) => isNew),
  ];
}

function listMonthlyFigures({ period }: ReportData): Figure[] {
  return listMonths(period).map((month, index) => {
    const suffix = getMonthRange(month).endDate > period.lastCompleteDate ? '（途中）' : '';
    return createCountFigure(
      `${Number(month.slice(-2))}月${suffix}`,
      ({ isActiveByMonth }) => isActiveByMonth[index] === true,
    );
  });
}

function listRetentionFigures(): Figure[] {
  return RETENTION_MONTH_COUNTS.flatMap((monthCount, index) => {
    const isEligible = (resident: ResidentSummary): boolean =>
      resident.isRetainedByWindow[index] !== null;
    const isRetained = (resident: ResidentSummary): boolean =>
      resident.isRetainedByWindow[index] === true;
    return [
      createCountFigure(`${monthCount}か月後の対象者（人）`, isEligible),
      createRateFigure(`${monthCount}か月後の継続率`, isRetained, isEligible),
    ];
  });
}

function listDifferences(changes: StepChange[]): number[] {
  return changes.map(({ before, after }) => after - before);
}

/** Returns a bound of the paired t interval: the lower for `sign` -1, the upper for 1. */
function calculateIntervalBound(changes: StepChange[], sign: -1 | 1): number {
  const differences = listDifferences(changes);
  const standardError = stdev(differences, true) / Math.sqrt(differences.length);
  const criticalValue = studentt.inv(INTERVAL_QUANTILE, differences.length - 1);
  return mean(differences) + sign * criticalValue * standardError;
}

function listStepFigures(): Figure[] {
  const hasStepChange = ({ stepChange }: ResidentSummary): boolean => stepChange !== null;
  const statistics: [string, string, (changes: StepChange[]) => number][] = [
    [
      '登録前の平均（歩/日）',
      NUMBER_FORMAT,
      (changes) => mean(changes.map(({ before }) => before)),
    ],
    ['登録後の平均（歩/日）', NUMBER_FORMAT, (changes) => mean(changes.map(({ after }) => after))],
    ['変化（歩/日）', SIGNED_FORMAT, (changes) => mean(listDifferences(changes))],
    ['95%信頼区間の下限', SIGNED_FORMAT, (changes) => calculateIntervalBound(changes, -1)],
    ['95%信頼区間の上限', SIGNED_FORMAT, (changes) => calculateIntervalBound(changes, 1)],
  ];
  return [
    createCountFigure('比較できた人（人）', hasStepChange),
    ...statistics.map(([heading, format, calculateStatistic]): Figure => ({
      heading,
      format,
      bases: [hasStepChange],
      calculateValue: ({ residents }) =>
        Math.round(calculateStatistic(residents.flatMap(({ stepChange }) => stepChange ?? []))),
    })),
  ];
}

/** Returns the number of matching residents, and their share of all registered ones. */
function listShareFigures(label: string, filter: (resident: ResidentSummary) => boolean): Figure[] {
  return [createCountFigure(`${label}（人）`, filter), createRateFigure(`${label}の割合`, filter)];
}

function listTierFigures({ tiers }: ReportData): Figure[] {
  return tiers.flatMap((tier) =>
    listShareFigures(`${tier.name}到達者`, ({ reachedTiers }) => reachedTiers.includes(tier)),
  );
}

function listHealthFigures(): Figure[] {
  return [
    ...listShareFigures('健診の記録者', ({ checkupKinds }) => checkupKinds.length > 0),
    ...CHECKUP_KINDS.map((kind) =>
      createCountFigure(`うち${CHECKUP_LABELS[kind]}（人）`, ({ checkupKinds }) =>
        checkupKinds.includes(kind),
      ),
    ),
    ...listShareFigures('血圧の記録者', ({ hasBloodPressure }) => hasBloodPressure),
  ];
}

function listAttendanceFigures(): Figure[] {
  const hasAttended = ({ checkInCount }: ResidentSummary): boolean => checkInCount > 0;
  return [
    ...listShareFigures('参加者', hasAttended),
    {
      heading: '延べ参加回数（回）',
      format: NUMBER_FORMAT,
      bases: [hasAttended],
      calculateValue: ({ residents }) =>
        residents.reduce((total, { checkInCount }) => total + checkInCount, 0),
    },
  ];
}

/** Omits the tier table of a year without tiers. */
export function listReportTables(data: ReportData): ReportTable[] {
  return [
    { name: '登録者', title: '登録者数と人口に対する登録率', figures: listRegistrationFigures() },
    { name: '月別利用者', title: '月別の利用者数（人）', figures: listMonthlyFigures(data) },
    { name: '継続率', title: '登録後の継続率', figures: listRetentionFigures() },
    { name: '歩数の変化', title: '同じ人の登録前後の歩数', figures: listStepFigures() },
    { name: '特典カード', title: '特典カードの到達者', figures: listTierFigures(data) },
    { name: '健診・血圧', title: '健診と血圧を記録した人', figures: listHealthFigures() },
    { name: 'イベント参加', title: 'イベントに参加した人', figures: listAttendanceFigures() },
  ].filter(({ figures }) => figures.length > 0);
}
