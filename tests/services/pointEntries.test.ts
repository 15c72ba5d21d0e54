import { handleAwardPoints } from '../../functions/src/points/awardPoints';
import { DAY_MS, getDayRange } from '../../src/domain/dates';
import { selectPointEntries } from '../../src/services/localStore/selectors';
import { storeRecord } from '../support/backend';
import { createSignedInPhone } from '../support/TestPhone';
import { DENTAL_CHECKUP } from '../support/TestResident';

it('receives the points that a call with a lost reply paid on the previous day', async () => {
  const phone = await createSignedInPhone();
  const previousDayContext = { ...phone.server, now: phone.clock.getTime() - DAY_MS };
  await storeRecord(previousDayContext, DENTAL_CHECKUP);
  await handleAwardPoints(previousDayContext, { dates: [], confirmedRevision: 0 });

  await phone.account.sync.syncAllEntries();

  const entries = selectPointEntries(
    phone.account.localStore.getData(),
    getDayRange(phone.getDate(-1)),
  );
  expect(entries).toMatchObject([{ reason: 'checkup', points: 30 }]);
});
