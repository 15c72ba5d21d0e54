const ERAS = [
  { era: 'meiji', firstYear: 1868, lastYear: 1912 },
  { era: 'taisho', firstYear: 1912, lastYear: 1926 },
  { era: 'showa', firstYear: 1926, lastYear: 1989 },
  { era: 'heisei', firstYear: 1989, lastYear: 2019 },
  { era: 'reiwa', firstYear: 2019, lastYear: Infinity },
] as const;

export interface EraYear {
  era: (typeof ERAS)[number]['era'];
  eraYear: number;
}

/** Returns two entries for a year in which the era changed. */
export function listEraYears(year: number): EraYear[] {
  return ERAS.filter(({ firstYear, lastYear }) => year >= firstYear && year <= lastYear).map(
    ({ era, firstYear }) => ({ era, eraYear: year - firstYear + 1 }),
  );
}
