import { screen } from '@testing-library/react-native';
import { parseJapanTime } from '../../support/parseJapanTime';
import {
  dropRequests,
  network,
  stallRequests,
  waitForIdleNetwork,
} from '../../support/phone/network';
import { eraseLocalData } from '../../support/phone/reinstallApp';
import { expectText, launchApp, pressControl } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { savePendingWeight, uploadRecord } from '../../support/records/phoneRecords';
import { BLOOD_PRESSURE } from '../../support/records/testRecords';

const isQuery = ({ url }) => url.includes(':runQuery');

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  phone.clock.setTime(parseJapanTime(`${phone.getDate()}T14:00`));
  await uploadRecord(phone, BLOOD_PRESSURE);
  await eraseLocalData(phone);
});

it('shows today’s steps on Home while the download gets no reply', async () => {
  phone.healthStore.stepsByDate = { [phone.getDate()]: 4200 };
  stallRequests(isQuery);

  await launchApp(phone);

  expect(await screen.findByRole('button', { name: /^Today: 4,200 of/ })).toBeVisible();
});

/** Records shows the chart's card only once the phone has a record. */
async function openChart() {
  await savePendingWeight(phone);
  await pressControl('Records', 'tab');
  await pressControl(/^Blood pressure chart/);
}

async function openReport() {
  await openChart();
  await pressControl('Share a report with your doctor');
}

describe.each([
  ['Home', () => pressControl('Home', 'tab'), 'Today’s points'],
  ['Records', () => pressControl('Records', 'tab'), '128/82'],
  ['the chart', openChart, 'Daytime average'],
  ['the report', openReport, '1 reading'],
  ['Points', () => pressControl(/^Points balance/), 'First reading of the day'],
])('%s, on a phone without local history,', (_name, openScreen, expectedText) => {
  it('shows a skeleton during the download', async () => {
    stallRequests(isQuery);
    await launchApp(phone);

    await openScreen();

    expect(await screen.findByRole('progressbar')).toBeVisible();
  });

  it('shows its content when a failed download is retried', async () => {
    dropRequests(isQuery);
    await launchApp(phone);
    await openScreen();
    await expectText('Could not load this');
    await waitForIdleNetwork();
    network.interceptor = null;

    await pressControl('Retry');

    await expectText(expectedText);
  });
});
