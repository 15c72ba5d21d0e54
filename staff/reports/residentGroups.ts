import { SEXES, type Sex } from '../../src/domain/account/profile';
import type { ReportData } from './readReportData';
import type { ResidentSummary } from './readResidentSummary';

const SEX_LABELS: Record<Sex, string> = { m: '男性', f: '女性', other: 'その他' };
const AGE_BAND_LABELS = new Map([
  [0, '19歳以下'],
  ...[20, 30, 40, 50, 60, 70].map((minAge): [number, string] => [minAge, `${minAge}歳代`]),
  [80, '80歳以上'],
]);

export interface ResidentGroup {
  label: string;
  residents: ResidentSummary[];
  /** Known for the prefecture and for each municipality. */
  population?: number;
}

/** Groups that together hold every resident once. */
export interface Breakdown {
  label: string;
  groups: ResidentGroup[];
}

export function getPrefectureGroup({ municipalities, residents }: ReportData): ResidentGroup {
  const population = municipalities.entries.reduce((total, entry) => total + entry.population, 0);
  return { label: '県全体', residents, population };
}

export function listBreakdowns(data: ReportData): Breakdown[] {
  const { municipalities, residents } = data;
  const byMunicipality = municipalities.entries.map(({ id, name, population }) => ({
    label: name,
    population,
    residents: residents.filter(({ municipalityId }) => municipalityId === id),
  }));
  const byAge = [...AGE_BAND_LABELS].map(([minAge, label]) => ({
    label,
    residents: residents.filter((resident) => resident.minAge === minAge),
  }));
  const bySex = SEXES.map((sex) => ({
    label: SEX_LABELS[sex],
    residents: residents.filter((resident) => resident.sex === sex),
  }));
  return [
    { label: '総数', groups: [getPrefectureGroup(data)] },
    { label: '市町村', groups: byMunicipality },
    { label: '年代', groups: byAge },
    { label: '性別', groups: bySex },
  ];
}
