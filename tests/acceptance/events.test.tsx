import { fireEvent, screen } from '@testing-library/react-native';
import { readPointEntries } from '../support/backend';
import { openRunningEvent, sendCheckInCode } from '../support/eventPhone';
import { openMenuRow } from '../support/menu';
import { network } from '../support/network';
import { expectText, press } from '../support/screens';
import { createSignedInPhone } from '../support/TestPhone';

/** Requests the web view's URL and reports the result to the app, as the native view does. */
async function loadWebView() {
  const webView = await screen.findByTestId('WebPageView');
  const response = await fetch(webView.props.url).catch(() => null);
  fireEvent(webView, response?.ok ? 'load' : 'error');
  return response?.text();
}

async function openBloodPressurePage() {
  await openMenuRow(await createSignedInPhone(), /^Blood pressure page/);
}

it('acceptance check 8: the correct code earns the points once, then shows "Already checked in"', async () => {
  const { phone } = await openRunningEvent();

  await press('Check in');
  await sendCheckInCode('WALK25');
  await expectText('You are checked in');
  await press('Done');
  await press('Enter the code again');
  await sendCheckInCode('WALK25');

  await expectText('Already checked in');
  expect(await readPointEntries(phone.server)).toMatchObject([{ reason: 'event', points: 20 }]);
});

it('acceptance check 11: the blood pressure page loads inside the app', async () => {
  await openBloodPressurePage();

  const html = await loadWebView();

  expect(html).toContain('<h1>Measure your blood pressure at home</h1>');
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('acceptance check 11: offline, it shows "Cannot load page", and Retry loads it', async () => {
  await openBloodPressurePage();
  network.setConnected(false);

  await loadWebView();
  await expectText('Cannot load page');
  network.setConnected(true);
  await press('Retry');

  expect(await loadWebView()).toContain('135/85');
});
