import { screen } from '@testing-library/react-native';
import { getUserRef } from '../../functions/src/firestore/collections';
import { getNameReportsCollection } from '../../functions/src/publicNames/reportName';
import { createTestUser } from '../support/backend';
import { openMenuRow } from '../support/menu';
import { network } from '../support/network';
import {
  createEntries,
  createPhoneInUnusedWeek,
  openRankingTab,
  publishEntries,
} from '../support/rankingScreens';
import { expectText, press } from '../support/screens';

let phone;
let targetId;

async function openPublicNameScreen() {
  await press('Menu', 'tab');
  await press(/^Public name,/);
}

async function returnToRanking() {
  await press('Back');
  await press('Ranking', 'tab');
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
  await press('Appear anonymously', 'radio');
  await expectText('You are now anonymous');
  await returnToRanking();
  await expectText('Anonymous (you)');
});

it('keeps the nickname selected when anonymity cannot be saved', async () => {
  await openMenuRow(phone, /^Public name,/);
  network.setConnected(false);
  await press('Appear anonymously', 'radio');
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
    await press('Change nickname');
    expect(await screen.findByLabelText('Nickname')).toBeVisible();
  });
});

it('sends a report', async () => {
  await openRankingTab(phone);
  await press(/^Rank 2, Rude/);
  await press(/^Report this name/);
  await press('Report');
  await expectText('Hidden name');

  const reports = getNameReportsCollection(phone.server.firestore);
  expect((await reports.where('targetId', '==', targetId).get()).size).toBe(1);
});

describe('a hidden name', () => {
  beforeEach(async () => {
    await openRankingTab(phone);
    await press(/^Rank 2, Rude/);
    await press(/^Hide this name/);
    await expectText('Hidden name');
  });

  it('stays hidden after a restart', async () => {
    await openRankingTab(phone);
    await expectText('Hidden name');
  });

  it('can be shown again from its row', async () => {
    await press(/^Rank 2, Hidden name/);
    await press('Show this name again');
    await expectText('Rude');
  });

  it('can be shown again from the Menu', async () => {
    await openPublicNameScreen();
    await press('Show hidden names again (1)');
    await returnToRanking();
    await expectText('Rude');
  });
});
