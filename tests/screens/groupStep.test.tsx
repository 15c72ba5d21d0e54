import { createEmulatorContext } from '../../dev/emulators/adminContext';
import { createTestUser, readUser } from '../support/backend';
import { createTestGroup } from '../support/community';
import { dropReplies, isCallTo, network } from '../support/network';
import { reachGroupStep } from '../support/onboarding';
import { expectText, fillField, launchApp, press, waitForSync } from '../support/screens';
import { TestPhone } from '../support/TestPhone';

let phone;
let group;

async function submitJoinCode(joinCode) {
  await fillField('Join code', joinCode);
  await press('Join');
}

async function finishOnboarding() {
  await press('Continue');
  await waitForSync();
}

beforeEach(async () => {
  group = await createTestGroup(await createTestUser(createEmulatorContext()));
  phone = new TestPhone();
  await launchApp(phone);
  await reachGroupStep();
});

describe('after a wrong code', () => {
  beforeEach(async () => {
    await submitJoinCode('0000 0000');
    await expectText(/^That code is not right/);
  });

  it('joins with a corrected code', async () => {
    await submitJoinCode(group.joinCode.toLowerCase());
    await press('Continue');
    await finishOnboarding();
    expect((await readUser(phone.server)).groupId).toBe(group.groupId);
  });

  it('continues without a group', async () => {
    await press('Continue without a group');
    await finishOnboarding();
    expect((await readUser(phone.server)).groupId).toBeNull();
  });
});

it('shows the group when a join is retried after a lost reply', async () => {
  dropReplies(isCallTo('joinGroup'));
  await submitJoinCode(group.joinCode);
  await expectText(/^Could not connect/);
  network.interceptor = null;
  await press('Join');
  await expectText('Morning Walkers');
});
