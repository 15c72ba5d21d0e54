import { fireEvent, screen } from '@testing-library/react-native';
import { openMenuRow } from '../support/menu/openMenuRow';
import { network } from '../support/phone/network';
import { expectText, pressControl } from '../support/phone/screens';
import { createSignedInPhone } from '../support/phone/TestPhone';

/** Requests the web view's URL and reports the result to the app, as the native view does. */
async function loadWebView() {
  const webView = await screen.findByTestId('WebPageView');
  const response = await fetch(webView.props.url).catch(() => null);
  fireEvent(webView, response?.ok ? 'load' : 'error');
  return response?.text();
}

beforeEach(async () => {
  await openMenuRow(await createSignedInPhone(), /^Blood pressure page/);
});

it('acceptance check 11: the blood pressure page loads inside the app', async () => {
  const html = await loadWebView();

  expect(html).toContain('<h1>Measure your blood pressure at home</h1>');
  expect(screen.queryByRole('progressbar')).toBeNull();
});

describe('acceptance check 11: after a load fails offline', () => {
  beforeEach(async () => {
    network.setConnected(false);
    await loadWebView();
  });

  it('the page shows "Cannot load page"', async () => {
    await expectText('Cannot load page');
  });

  it('Retry loads the page', async () => {
    network.setConnected(true);

    await pressControl('Retry');

    expect(await loadWebView()).toContain('135/85');
  });
});
