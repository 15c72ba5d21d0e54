import { createTestUser, readUser } from '../../support/account/testUsers';
import { createTestGroup } from '../../support/groups/testGroups';
import { reachGroupStep } from '../../support/onboarding/onboardingScreens';
import { dropReplies, isCallTo, network } from '../../support/phone/network';
import {
  expectText,
  fillField,
  launchApp,
  pressControl,
  waitForSync,
} from '../../support/phone/screens';
import { TestPhone } from '../../support/phone/TestPhone';
import { createTestContext } from '../../support/server/contexts';

let phone;
let group;

async function submitJoinCode(joinCode) {
  await fillField('Join code', joinCode);
  await pressControl('Join');
}

async function finishOnboarding() {
  await pressControl('Continue');
  await waitForSync();
}

beforeEach(async () => {
  group = await createTestGroup(await createTestUser(createTestContext()));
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
    await pressControl('Continue');
    await finishOnboarding();
    expect((await readUser(phone.server)).groupId).toBe(group.groupId);
  });

  it('continues without a group', async () => {
    await pressControl('Continue without a group');
    await finishOnboarding();
    expect((await readUser(phone.server)).groupId).toBeNull();
  });
});

it('shows the group when a join is retried after a lost reply', async () => {
  dropReplies(isCallTo('joinGroup'));
  await submitJoinCode(group.joinCode);
  await expectText(/^Could not connect/);
  network.interceptor = null;
  await pressControl('Join');
  await expectText('Morning Walkers');
});
