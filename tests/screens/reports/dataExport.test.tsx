import { waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';
import { openMenuRow } from '../../support/menu/openMenuRow';
import { createEstablishedPhone } from '../../support/phone/establishedPhone';
import { network } from '../../support/phone/network';
import { expectText, launchApp, pressControl, waitForSync } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { createTestRecord } from '../../support/records/testRecords';
import { storeDailySteps } from '../../support/steps/storedSteps';

async function openExport(phone) {
  await launchApp(phone);
  await phone.account.refresh();
  await waitForSync();
  await pressControl('Menu', 'tab');
  await pressControl(/^Export my data/);
}

async function readSharedRows(phone) {
  await waitFor(() => expect(phone.sharing.shareCsv).toHaveBeenCalledTimes(1));
  const [, csv] = phone.sharing.shareCsv.mock.calls[0];
  return Papa.parse(csv, { header: true }).data;
}

it('exports steps, points and a record that is not uploaded, while offline', async () => {
  const phone = await createSignedInPhone();
  phone.healthStore.stepsByDate = { [phone.getDate()]: 5200 };
  await openExport(phone);
  network.setConnected(false);
  const value = createTestRecord(phone.clock.getTime(), { type: 'weight', weightKg: 64.2 });
  await phone.account.localStore.saveEntries([{ kind: 'record', value }]);

  await pressControl('Export everything');

  expect(await readSharedRows(phone)).toMatchObject([
    { Category: 'Steps', Steps: '5200' },
    { Category: 'Weight', 'Weight (kg)': '64.2' },
    { Category: 'Points', Details: 'Steps', Points: '5' },
  ]);
});

it('is offered before the account is deleted', async () => {
  const phone = await createSignedInPhone();
  await phone.account.steps.saveManualSteps(phone.getDate(), 3000);
  await openMenuRow(phone, /^Delete account/);
  await pressControl(/^Export my data/);

  await pressControl('Export everything');

  expect(await readSharedRows(phone)).toMatchObject([{ Steps: '3000', Details: 'Typed in' }]);
});

it('shows an error when the file cannot be shared', async () => {
  const phone = await createSignedInPhone();
  phone.sharing.shareCsv.mockRejectedValue(new Error('write failed'));
  await openExport(phone);

  await pressControl('Export everything');

  await expectText('Something went wrong. Please try again.');
});

describe('with months that the phone has evicted', () => {
  let phone;

  beforeEach(async () => {
    phone = await createEstablishedPhone();
    await storeDailySteps(phone.server, phone.getDate(-800), 1111);
    await storeDailySteps(phone.server, phone.getDate(-450), 2222);
    await storeDailySteps(phone.server, phone.getDate(-40), 3333);
    await openExport(phone);
  });

  it('downloads and exports them', async () => {
    await pressControl('Export everything');

    expect((await readSharedRows(phone)).map(({ Steps }) => Steps)).toEqual([
      '1111',
      '2222',
      '3333',
    ]);
  });

  it('shares nothing offline, and says why', async () => {
    network.setConnected(false);

    await pressControl('Export everything');

    await expectText('Your older data could not be downloaded');
    expect(phone.sharing.shareCsv).not.toHaveBeenCalled();
  });

  it('exports only the retained months offline when the resident asks for that', async () => {
    network.setConnected(false);
    await pressControl('Export everything');

    await pressControl(/^Export only from/);

    expect(await readSharedRows(phone)).toMatchObject([{ Steps: '3333' }]);
  });
});
