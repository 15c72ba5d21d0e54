import { screen } from '@testing-library/react-native';
import { getUserRef } from '../../functions/src/firestore/collections';
import { getNameReportsCollection } from '../../functions/src/publicNames/reportName';
import { createTestUser } from '../support/account/testUsers';
import { openMenuRow } from '../support/menu/openMenuRow';
import { network } from '../support/phone/network';
import { expectText, pressControl } from '../support/phone/screens';
import {
  createEntries,
  createPhoneInUnusedWeek,
  openRankingTab,
  publishEntries,
} from '../support/rankings/rankingScreens';

let phone;
let targetId;

async function openPublicNameScreen() {
  await pressControl('Menu', 'tab');
  await pressControl(/^Public name,/);
}

async function returnToRanking() {
  await pressControl('Back');
  await pressControl('Ranking', 'tab');
}

beforeEach(async () => {
  phone = await createPhoneInUnusedWeek();
  targetId = (await createTestUser(phone.server, { nickname: 'Rude' })).userId;
  const entries = [...createEntries(phone, 1, 1), { targetId, label: 'Rude', avgSteps: 100 }];
  await publishEntries(phone, entries);
});

it('shows the own row without the nickname after choosing anonymity', async () => {
  await openRankingTab(phone);
  await expectText('Haru (you)');
  await openPublicNameScreen();
  await pressControl('Appear anonymously', 'radio');
  await expectText('You are now anonymous');
  await returnToRanking();
  await expectText('Anonymous (you)');
});

it('keeps the nickname selected when anonymity cannot be saved', async () => {
  await openMenuRow(phone, /^Public name,/);
  network.setConnected(false);
  await pressControl('Appear anonymously', 'radio');
  await expectText(/^Could not connect/);
  expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName(
    'Appear as Haru',
  );
});

describe('a nickname that staff have hidden', () => {
  beforeEach(async () => {
    await getUserRef(phone.server.firestore, phone.server.userId).update({ isNameHidden: true });
    await openMenuRow(phone, /^Public name,/);
  });

  it('is explained to its resident', async () => {
    await expectText(/^Staff have hidden it/);
  });

  it('can be changed from the explanation', async () => {
    await pressControl('Change nickname');
    expect(await screen.findByLabelText('Nickname')).toBeVisible();
  });
});

it('sends a report', async () => {
  await openRankingTab(phone);
  await pressControl(/^Rank 2, Rude/);
  await pressControl(/^Report this name/);
  await pressControl('Report');
  await expectText('Hidden name');

  const reports = getNameReportsCollection(phone.server.firestore);
  expect((await reports.where('targetId', '==', targetId).get()).size).toBe(1);
});

describe('a hidden name', () => {
  beforeEach(async () => {
    await openRankingTab(phone);
    await pressControl(/^Rank 2, Rude/);
    await pressControl(/^Hide this name/);
    await expectText('Hidden name');
  });

  it('stays hidden after a restart', async () => {
    await openRankingTab(phone);
    await expectText('Hidden name');
  });

  it('can be shown again from its row', async () => {
    await pressControl(/^Rank 2, Hidden name/);
    await pressControl('Show this name again');
    await expectText('Rude');
  });

  it('can be shown again from the Menu', async () => {
    await openPublicNameScreen();
    await pressControl('Show hidden names again (1)');
    await returnToRanking();
    await expectText('Rude');
  });
});
