import { NUMBER_FORMAT } from '../spreadsheets/printTables';
import type { ResidentSummary } from './readResidentSummary';
import type { ResidentGroup } from './residentGroups';
import { listSuppressionMarks } from './suppression';

const PERCENT_FORMAT = '0.0%';
export const NOT_APPLICABLE_MARK = '―';

type ResidentFilter = (resident: ResidentSummary) => boolean;

export interface Figure {
  heading: string;
  /** An Excel number format. */
  format: string;
  /** The sets of residents that the figure is based on. It is suppressed with any of them. */
  bases: ResidentFilter[];
  /** Returns null when the figure does not apply to `group`. */
  calculateValue(group: ResidentGroup): number | null;
}

export const isRegistered: ResidentFilter = () => true;

function countResidents({ residents }: ResidentGroup, filter: ResidentFilter): number {
  return residents.reduce((count, resident) => count + Number(filter(resident)), 0);
}

export function createCountFigure(heading: string, filter: ResidentFilter): Figure {
  return {
    heading,
    format: NUMBER_FORMAT,
    bases: [filter],
    calculateValue: (group) => countResidents(group, filter),
  };
}

export function createRateFigure(
  heading: string,
  numerator: ResidentFilter,
  denominator: ResidentFilter = isRegistered,
): Figure {
  return {
    heading,
    format: PERCENT_FORMAT,
    bases: [numerator, denominator],
    calculateValue: (group) =>
      countResidents(group, numerator) / countResidents(group, denominator),
  };
}

/** Returns the figure, or the mark that replaces it, for each group of one breakdown. */
export function calculateFigure(figure: Figure, groups: ResidentGroup[]): (number | string)[] {
  const marksByBasis = figure.bases.map((basis) =>
    listSuppressionMarks(groups.map((group) => countResidents(group, basis))),
  );
  return groups.map((group, index) => {
    const mark = marksByBasis.map((marks) => marks[index]).find(Boolean);
    return mark ?? figure.calculateValue(group) ?? NOT_APPLICABLE_MARK;
  });
}
