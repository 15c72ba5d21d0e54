import { setImmediate } from 'node:timers/promises';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../../src/App';
import { listUnlabelledControls } from '../audits/listUnlabelledControls';
import { listUnwrappedStrings } from '../audits/listUnwrappedStrings';
import { isCallTo, network } from './network';
import type { TestPhone } from './TestPhone';

/** A role query can take as long as the default interval of 50 ms. */
const ROLE_POLLING = { interval: 150 };

const renderedApps = new WeakMap<TestPhone, ReturnType<typeof render>>();

/** The `awardPoints` request of the last sync before the latest `launchApp` or `waitForSync`. */
let previousSyncRequest;

function findLastSyncRequest() {
  return network.requests.findLast(isCallTo('awardPoints'));
}

/** Launches the app with its screens, like a cold start. `screen` then refers to this phone. */
export async function launchApp(phone: TestPhone) {
  renderedApps.get(phone)?.unmount();
  previousSyncRequest = findLastSyncRequest();
  await phone.startApp();
  const app = render(
    <SafeAreaProvider>
      <App services={phone.services} />
    </SafeAreaProvider>,
  );
  renderedApps.set(phone, app);
  return app;
}

/** Runs on every screen that a test presses or reads. */
function expectValidTree() {
  const tree = screen.toJSON();
  expect(listUnlabelledControls(tree)).toEqual([]);
  expect(listUnwrappedStrings(tree)).toEqual([]);
}

/** Waits for an enabled control with this label, and presses it. */
export async function pressControl(name: string | RegExp, androidRole = 'button') {
  const role = Platform.OS === 'ios' ? 'button' : androidRole;
  const options = { name, disabled: false };
  await setImmediate();
  let controls = screen.queryAllByRole(role, options);
  if (controls.length !== 1) {
    await screen.findByRole(role, options, ROLE_POLLING);
    // Queried again, because a list can recycle the element for another row during the await.
    controls = screen.getAllByRole(role, options);
  }
  expectValidTree();
  fireEvent.press(controls[0]);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeVisible();
  expectValidTree();
}

export async function expectButton(name: string | RegExp) {
  expect(await screen.findByRole('button', { name }, ROLE_POLLING)).toBeVisible();
}

/** Waits for a new sync to finish. The status line alone would also match an earlier one. */
export async function waitForSync() {
  await waitFor(() =>
    expect([undefined, previousSyncRequest]).not.toContain(findLastSyncRequest()),
  );
  await screen.findByText(/^Uploaded at/);
  previousSyncRequest = findLastSyncRequest();
}
