import { municipalities } from '../../../dev/seed/municipalities.json';
import { MunicipalityIndex } from '../../../staff/cells/MunicipalityIndex';
import { describeProblem } from '../../../staff/imports/describeProblem';
import { planImport } from '../../../staff/imports/planImport';
import { createLayout } from '../../../staff/layouts/layouts';
import { parseCsv } from '../../../staff/spreadsheets/parseCsv';
import { parseJapanTime } from '../parseJapanTime';

/** Plans the import of CSV `lines` into a collection that holds the `stored` documents. */
export function planCsv(collection, lines: string[], { stored = [], fiscalYear, ...options } = {}) {
  const layout = createLayout(collection, {
    municipalities: new MunicipalityIndex(municipalities),
    tierNames: ['シルバー', 'ゴールド'],
    fiscalYear,
    now: parseJapanTime('2027-01-08T12:00'),
  });
  return planImport(parseCsv(Buffer.from(lines.join('\n'))), layout, stored, options);
}

/** Plans one row, given as its cells by heading. `refusal` is the text that the terminal shows. */
export function planRow(collection, cellsByHeading: object, options = {}) {
  const entries = Object.entries(cellsByHeading).filter(([, text]) => text !== undefined);
  const lines = [0, 1].map((index) => entries.map((entry) => `"${entry[index]}"`).join(','));
  const plan = planCsv(collection, lines, options);
  const [rowPlan] = plan.rowPlans;
  const texts = rowPlan.problems?.map((problem) => describeProblem(problem, rowPlan.row, plan).en);
  return { ...rowPlan, refusal: texts?.join('\n') };
}
