import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { getMonthRange, type MonthKey } from '../../src/domain/dates';
import { WHOLE_PREFECTURE } from '../cells/MunicipalityIndex';
import { readEvents, type StaffEvent } from '../events/readEvents';
import { CommandError } from '../runtime/CommandError';
import { createProgressCounter } from '../runtime/createProgressCounter';
import { readMunicipalities } from '../runtime/staffCollections';
import type { StaffContext } from '../runtime/StaffContext';
import { drawPoster } from './drawPoster';

/** A universal-design typeface. It is embedded, so no computer needs a Japanese font installed. */
const FONT_PATH =
  require.resolve('@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf');

async function renderPosters(
  { terminal }: StaffContext,
  events: StaffEvent[],
  prefectureName: string,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    font: FONT_PATH,
    lang: 'ja',
  });
  const addProgress = createProgressCounter(terminal, 'Posters drawn', events.length);
  for (const event of events) {
    await drawPoster(document.addPage(), event, prefectureName);
    addProgress(1);
  }
  document.end();
  return buffer(document);
}

export async function printPosters(
  context: StaffContext,
  { month, municipality, output }: { month: MonthKey; municipality?: string; output: string },
): Promise<void> {
  const municipalities = await readMunicipalities(context);
  const selectedId = municipality === undefined ? undefined : municipalities.findId(municipality);
  if (municipality !== undefined && selectedId === undefined) {
    throw new CommandError(`--municipality ${municipality} is not a loaded municipality or "all".`);
  }

  const events = (await readEvents(context, getMonthRange(month))).filter(
    ({ cancelledAt, municipalityId }) =>
      cancelledAt === undefined &&
      (selectedId === undefined || selectedId === (municipalityId ?? WHOLE_PREFECTURE)),
  );
  if (events.length === 0) {
    const area = selectedId === undefined ? '' : ` in ${municipalities.getName(selectedId)}`;
    throw new CommandError(`${month} has no event${area} that is not cancelled.`);
  }
  await writeFile(output, await renderPosters(context, events, municipalities.prefectureName));
  context.terminal.printLine(`Posters written to ${output}: ${events.length}`);
}
