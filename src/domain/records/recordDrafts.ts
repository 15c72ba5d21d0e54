import type { EpochMs } from '../dates';
import type { RecordDraft } from './healthRecord';
import type { RecordFields } from './recordSchema';
import type { RecordTime } from './recordTime';

type DraftWithoutId = Omit<RecordDraft, 'id'>;

/** Returns one draft for each reading and each other type. `getTime` resolves a picked time. */
export function listRecordDrafts(
  fields: RecordFields,
  getTime: (pickedTime: EpochMs | null) => RecordTime,
): DraftWithoutId[] {
  const drafts: DraftWithoutId[] = [];
  if (fields.bp) {
    const { first, second, note, tookMedication, pickedTime } = fields.bp;
    const time = getTime(pickedTime);
    drafts.push({ type: 'bp', ...first, note, tookMedication, ...time });
    // The extra millisecond keeps the two readings in order.
    if (second) drafts.push({ type: 'bp', ...second, ...time, recordedAt: time.recordedAt + 1 });
  }
  for (const type of ['weight', 'diet', 'checkup'] as const) {
    if (fields[type] === undefined) continue;
    const { pickedTime, ...values } = fields[type];
    drafts.push({ type, ...values, ...getTime(pickedTime) });
  }
  return drafts;
}
