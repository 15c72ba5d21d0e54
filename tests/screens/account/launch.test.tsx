import { screen, waitFor } from '@testing-library/react-native';
import { combineDateAndTime, MINUTE_MS } from '../../../src/domain/dates';
import {
  isAuthRequest,
  network,
  replyWithError,
  stallRequests,
  waitForIdleNetwork,
} from '../../support/phone/network';
import { expectText, launchApp, pressControl, waitForSync } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  phone.healthStore.stepsByDate = { [phone.getDate()]: 5200 };
  await phone.account.refresh();
});

it('renders Home from local data while the network is down', async () => {
  network.setConnected(false);
  phone.healthStore.stepsByDate = {};
  await launchApp(phone);
  await expectText('5,200');
});

it('renders Home from local data while Auth does not reply', async () => {
  stallRequests(() => true);
  await launchApp(phone);
  await expectText('5,200');
});

it.each([429, 503])('keeps the account when Auth replies %d at start-up', async (status) => {
  const { userId } = phone.server;
  replyWithError(isAuthRequest, status, 'UNAVAILABLE');
  await launchApp(phone);
  await phone.services.backend.auth.authStateReady();
  await expectText('5,200');
  network.interceptor = null;

  await launchApp(phone);
  await phone.services.backend.auth.authStateReady();

  expect(phone.services.backend.auth.currentUser.uid).toBe(userId);
});

it.each([
  [403, 'PERMISSION_DENIED'],
  [401, 'UNAUTHENTICATED'],
  [500, 'INTERNAL'],
])('stays signed in when a sync receives %d', async (code, status) => {
  replyWithError((request) => !isAuthRequest(request), code, status);
  await phone.account.refresh();
  expect(phone.services.session.store.getState().status).toBe('signedIn');
});

describe('when Auth has no user at start-up', () => {
  beforeEach(async () => {
    phone.keychain.items.clear();
    await launchApp(phone);
  });

  it('shows onboarding after the resident erases the local data', async () => {
    await pressControl('Erase and continue');
    await expectText('Get started');
  });

  it('keeps the local data', async () => {
    await screen.findByText('Your account was moved or deleted');
    expect([...phone.plainStorage.items.values()].join()).toContain('"steps":5200');
  });
});

describe('a second foreground without new steps', () => {
  async function enterForeground() {
    network.requests = [];
    phone.lifecycle.enterForeground();
    await waitFor(() => expect(network.requests).not.toEqual([]));
    await waitForIdleNetwork();
  }

  async function listUpdateTimes() {
    const userRef = phone.server.firestore.doc(`users/${phone.server.userId}`);
    const { docs: pointEntries } = await userRef.collection('points').get();
    return [await userRef.get(), ...pointEntries].map(({ updateTime }) => updateTime);
  }

  beforeEach(async () => {
    await launchApp(phone);
    await waitForSync();
    await waitForIdleNetwork();
  });

  it('makes one request', async () => {
    await enterForeground();
    expect(network.requests).toMatchObject([{ url: expect.stringMatching(/\/awardPoints$/) }]);
  });

  it('writes no document', async () => {
    const updateTimes = await listUpdateTimes();
    await enterForeground();
    expect(await listUpdateTimes()).toEqual(updateTimes);
  });
});

describe('at 23:58', () => {
  beforeEach(async () => {
    phone.clock.setTime(combineDateAndTime(phone.getDate(), { hour: 23, minute: 58 }));
    await launchApp(phone);
    await screen.findByLabelText('Today: 5,200 of 8,000 steps');
    await waitForIdleNetwork();
  });

  it('shows the new day after resuming at 07:30', async () => {
    phone.clock.setTime(combineDateAndTime(phone.getDate(1), { hour: 7, minute: 30 }));
    phone.lifecycle.enterForeground();
    expect(await screen.findByLabelText(/^No steps yet today/)).toBeVisible();
  });

  it('shows the new day when left open past midnight', async () => {
    phone.clock.advanceTime(2 * MINUTE_MS);
    expect(await screen.findByLabelText(/^No steps yet today/)).toBeVisible();
  });
});
