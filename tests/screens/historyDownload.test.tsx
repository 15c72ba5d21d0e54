import { screen } from '@testing-library/react-native';
import { dropRequests, network, stallRequests, waitForIdleNetwork } from '../support/network';
import { eraseLocalData } from '../support/progress';
import { uploadRecord } from '../support/records';
import { expectText, launchApp, press } from '../support/screens';
import { createSignedInPhone } from '../support/TestPhone';
import { BLOOD_PRESSURE } from '../support/TestResident';

const isQuery = ({ url }) => url.includes(':runQuery');

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await uploadRecord(phone, BLOOD_PRESSURE);
  await eraseLocalData(phone);
});

async function openChart() {
  await press('Records', 'tab');
  await press('Chart');
}

async function openReport() {
  await openChart();
  await press('Share a report with your doctor');
}

describe.each([
  ['Home', () => press('Home', 'tab'), 'Today’s points'],
  ['Records', () => press('Records', 'tab'), '128/82'],
  ['the chart', openChart, '30-day average'],
  ['the report', openReport, '1 reading'],
  ['Points', () => press(/^Points balance/), 'First reading of the day'],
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

    await press('Retry');

    await expectText(expectedText);
  });
});
