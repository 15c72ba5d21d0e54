import { toDateKey } from '../../domain/dates';
import type { RecordPointContext } from '../../domain/points/recordPoints';
import type { AccountStores } from '../account/AccountStores';

/** Unlike `selectRecords`, it keeps deleted records: one can still hold its day's award. */
export function getRecordPointContext(account: AccountStores): RecordPointContext {
  const { months, outbox } = account.localStore.getData();
  const { checkupClaims, createdAt } = account.user.get();
  const histories = Object.values(months);
  const records = [
    ...histories.flatMap((history) => history.records),
    ...outbox.flatMap((entry) => (entry.kind === 'record' ? entry.value : [])),
  ];
  return {
    records: [...new Map(records.map((record) => [record.id, record])).values()],
    entries: histories.flatMap(({ pointEntries }) => pointEntries),
    claims: checkupClaims,
    signUpDate: toDateKey(createdAt),
    today: toDateKey(account.platform.clock.getTime()),
  };
}
