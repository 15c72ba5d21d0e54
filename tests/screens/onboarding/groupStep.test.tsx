import { handleRotateJoinCode } from '../../../functions/src/groups/manageGroup';
import { createTestUser, readUser } from '../../support/account/testUsers';
import { createTestGroup, readGroup } from '../../support/groups/testGroups';
import { reachGroupStep } from '../../support/onboarding/onboardingScreens';
import { dropReplies, isCallTo, network, waitForIdleNetwork } from '../../support/phone/network';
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
let owner;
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
  owner = await createTestUser(createTestContext());
  group = await createTestGroup(owner);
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

describe('after a correct code', () => {
  beforeEach(async () => {
    await submitJoinCode(group.joinCode);
    await expectText('Morning Walkers');
  });

  it('has not joined the group', async () => {
    expect(await readGroup(createTestContext(), group.groupId)).toMatchObject({ memberCount: 1 });
  });

  it('resumes an edited draft after a restart, and joins with its nickname', async () => {
    await pressControl('Back');
    await pressControl('Back');
    await fillField('Nickname', 'Walker');
    await waitForIdleNetwork();

    await launchApp(phone);
    await pressControl('Continue');
    await expectText('Where you live');
    await pressControl('Continue');
    await pressControl('Continue');
    await finishOnboarding();

    expect(await readUser(phone.server)).toMatchObject({
      nickname: 'Walker',
      groupId: group.groupId,
    });
  });

  it('joins once when the last step is retried after a lost reply', async () => {
    await pressControl('Continue');
    dropReplies(isCallTo('joinGroup'));
    await pressControl('Continue');
    await expectText(/^Could not connect/);
    network.interceptor = null;
    await finishOnboarding();
    expect(await readGroup(phone.server, group.groupId)).toMatchObject({ memberCount: 2 });
  });

  it('finishes with a message when the code is replaced before the last step', async () => {
    await handleRotateJoinCode(owner);
    await pressControl('Continue');
    await pressControl('Continue');
    await expectText(/^You could not join “Morning Walkers”/);
  });
});
