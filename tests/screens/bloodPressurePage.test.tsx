import { act, fireEvent, screen } from '@testing-library/react-native';
import { openMenuRow } from '../support/menu/openMenuRow';
import { expectText, pressControl } from '../support/phone/screens';
import { createSignedInPhone } from '../support/phone/TestPhone';

let phone;
let webView;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await openMenuRow(phone, /^Blood pressure page/);
  webView = await screen.findByTestId('WebPageView');
});

it('passes the language, theme and text size to the page', () => {
  expect(webView.props.url).toMatch(/\/blood-pressure\?lang=en&theme=dark&scale=1$/);
});

it('covers the web view while it loads', () => {
  fireEvent(webView, 'progress', 0.5);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

it('shows "Cannot load page" for an error that follows the load event', async () => {
  fireEvent(webView, 'load');
  fireEvent(webView, 'error');
  await expectText('Cannot load page');
});

it('shows "Cannot load page" after 15 seconds without a load event', async () => {
  phone.clock.advanceTime(15_000);
  await expectText('Cannot load page');
});

it('keeps a loaded page after 15 seconds', () => {
  fireEvent(webView, 'load');
  act(() => phone.clock.advanceTime(15_000));
  expect(webView).toBeOnTheScreen();
});

it('opens the blood pressure form', async () => {
  await pressControl('Add a reading');
  expect(await screen.findByLabelText(/^Systolic/)).toBeVisible();
});
