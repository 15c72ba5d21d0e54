import { readFileSync } from 'node:fs';
import readExcelFile from 'read-excel-file/universal';
import { seedMunicipalities } from '../../../dev/seed/seedMunicipalities';
import { runStaffCommand } from '../../../staff/runStaffCommand';
import { createIsolatedContext } from '../server/contexts';

/** Returns a context on a new emulator project that holds only the municipalities. */
export async function createStaffProject(now?: number) {
  const context = createIsolatedContext(now);
  await seedMunicipalities(context);
  return context;
}

/** Runs a command line in-process, at `context.now`. */
export async function runStaff({ firestore, auth, now }, ...commandArguments: string[]) {
  const lines = [];
  const addLine = (text) => lines.push(text);
  const exitCode = await runStaffCommand(commandArguments, {
    defaultProjectId: 'unused',
    connectToProject: async () => ({ firestore, auth, now }),
    operator: 'sato@office',
    terminal: { printLine: addLine, printStatus: addLine },
  });
  return { exitCode, output: lines.join('\n') };
}

/** Runs a command line that must exit with 0, and returns its output. */
export async function runStaffOrThrow(context, ...commandArguments: string[]) {
  const { exitCode, output } = await runStaff(context, ...commandArguments);
  if (exitCode !== 0) throw new Error(`exit code ${exitCode}:\n${output}`);
  return output;
}

export function applyCommand(context, ...commandArguments: string[]) {
  return runStaffOrThrow(context, ...commandArguments, '--apply');
}

export async function readCollection({ firestore }, path: string) {
  const { docs } = await firestore.collection(path).get();
  return docs.map((document) => ({ ...document.data(), id: document.id }));
}

/** Returns each sheet's rows by its name. */
export async function readWorkbook(filePath: string) {
  const sheets = await readExcelFile(readFileSync(filePath));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}
