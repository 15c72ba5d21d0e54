import type { StaffContext } from '../runtime/StaffContext';
import { writePrintTables } from '../spreadsheets/printTables';
import { readReportData } from './readReportData';
import { getReportPeriod } from './reportPeriod';
import { createReportSheets } from './reportSheets';

export async function writeReport(
  context: StaffContext,
  { fiscalYear, output }: { fiscalYear: number; output: string },
): Promise<void> {
  const period = getReportPeriod(fiscalYear, context.now);
  await writePrintTables(output, createReportSheets(await readReportData(context, period)));
  context.terminal.printLine(
    `Wrote the report for ${period.startDate} to ${period.endDate} to ${output}`,
  );
}
