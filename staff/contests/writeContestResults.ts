import { readContestResults } from '../../functions/src/contests/readContestResults';
import { toDateKey } from '../../src/domain/dates';
import { toTimeText } from '../cells/timeCells';
import { CommandError } from '../runtime/CommandError';
import { formatDate, formatDateRange } from '../runtime/japaneseDates';
import type { StaffContext } from '../runtime/StaffContext';
import {
  createNumberCell,
  createTextCell,
  writePrintTables,
  type PrintTable,
} from '../spreadsheets/printTables';

const STATUS_LABELS = {
  ranked: '',
  entered: 'エントリー済み',
  dropped: '人数が条件外',
  excluded: '集計対象外',
};

function describeProgress(isFinal: boolean, computedAt: number | null): string {
  if (isFinal) return '最終結果';
  if (computedAt === null) return '集計前';
  const date = toDateKey(computedAt);
  return `途中経過：${formatDate(date)} ${toTimeText(computedAt, date)} 時点`;
}

export async function writeContestResults(
  context: StaffContext,
  { contestId, output }: { contestId: string; output: string },
): Promise<void> {
  const results = await readContestResults(context, contestId);
  if (results === null) {
    throw new CommandError(
      `No valid contest has the id ${contestId}. "export contests" lists the ids.`,
    );
  }

  const { contest, isFinal, computedAt, teams } = results;
  const table: PrintTable = {
    name: '対抗戦の結果',
    title: contest.title,
    subtitle: `${formatDateRange(contest)}（${describeProgress(isFinal, computedAt)}）`,
    columns: [
      ['順位', 8],
      ['チーム', 44],
      ['平均歩数（歩/日）', 20],
      ['人数', 8],
      ['備考', 18],
      ['グループID', 28],
    ],
    rows: teams.map(({ rank, name, avgSteps, memberCount, status, groupId }) => [
      createNumberCell(rank ?? ''),
      createTextCell(name ?? '（非公開）'),
      createNumberCell(avgSteps ?? ''),
      createNumberCell(memberCount),
      createTextCell(STATUS_LABELS[status]),
      createTextCell(groupId),
    ]),
    footnote: `平均歩数は、1人1日${contest.dailyStepCap.toLocaleString('ja')}歩を上限とした合計を、人数と日数で割った値です。`,
  };
  await writePrintTables(output, [table]);
  const stage = isFinal ? 'final' : 'provisional';
  context.terminal.printLine(
    `Teams written to ${output}: ${teams.length}. The results are ${stage}.`,
  );
}
