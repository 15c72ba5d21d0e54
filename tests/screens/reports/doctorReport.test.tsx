import { waitFor } from '@testing-library/react-native';
import { DAY_MS } from '../../../src/domain/dates';
import { network } from '../../support/phone/network';
import { expectText, launchApp, pressControl } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { createTestRecord } from '../../support/records/testRecords';

/** Opens the report offline, with one pending reading of 128/82 that is `ageDays` old. */
async function openReport(ageDays) {
  const phone = await createSignedInPhone();
  network.setConnected(false);
  const value = createTestRecord(phone.clock.getTime() - ageDays * DAY_MS, {
    type: 'bp',
    systolic: 128,
    diastolic: 82,
  });
  await phone.account.localStore.saveEntries([{ kind: 'record', value }]);
  await launchApp(phone);
  await pressControl('Records', 'tab');
  await pressControl(/^Blood pressure chart/);
  await pressControl('90 days', 'radio');
  await pressControl('Share a report with your doctor');
  return phone;
}

it('shares a PDF of the chart’s period while offline', async () => {
  const phone = await openReport(40);

  await pressControl('Share or print the PDF');

  await waitFor(() =>
    expect(phone.sharing.sharePdf).toHaveBeenCalledWith(
      `sanpoint-report_${phone.getDate(-89)}_${phone.getDate()}.pdf`,
      expect.stringContaining('128/82'),
    ),
  );
});

it('says what to log when the period has no reading', async () => {
  await openReport(40);

  await pressControl('30 days', 'radio');

  await expectText('Log your blood pressure or weight to make a report.');
});

it('shows an error when the PDF cannot be printed', async () => {
  const phone = await openReport(0);
  phone.sharing.sharePdf.mockRejectedValue(new Error('print failed'));

  await pressControl('Share or print the PDF');

  await expectText('Something went wrong. Please try again.');
});
