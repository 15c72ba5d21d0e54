import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestUser, readUser } from '../../support/account/testUsers';
import { createTestGroup } from '../../support/groups/testGroups';
import { openMenuRow } from '../../support/menu/openMenuRow';
import { reachGroupStep, reachHealthStep } from '../../support/onboarding/onboardingScreens';
import { expectText, fillField, launchApp, pressControl } from '../../support/phone/screens';
import { createSignedInPhone, TestPhone } from '../../support/phone/TestPhone';
import { createTestContext } from '../../support/server/contexts';

let phone;
let group;

beforeEach(async () => {
  group = await createTestGroup(await createTestUser(createTestContext()));
});

function launchFromLink(joinCode = group.joinCode) {
  phone.incomingLinks.launchUrl = `sanpoint://join?code=${joinCode}`;
  return launchApp(phone);
}

function openLink() {
  return act(async () => phone.incomingLinks.emit(`sanpoint://join?code=${group.joinCode}`));
}

async function expectFilledCode() {
  expect(await screen.findByDisplayValue(group.joinCode)).toBeVisible();
}

describe('with an account', () => {
  beforeEach(async () => {
    phone = await createSignedInPhone();
  });

  it('names the group of a launch link without joining it', async () => {
    await launchFromLink();
    await expectText('Morning Walkers');
    expect((await readUser(phone.server)).groupId).toBeNull();
  });

  it('opens the group when Join is pressed after a link in the running app', async () => {
    await launchApp(phone);
    await openLink();
    await pressControl('Join');
    await expectText('2 members');
  });

  it('says that a link with an unknown code no longer works', async () => {
    await launchFromLink('00000000');
    await expectText(/^This link no longer works/);
  });

  it('offers no Join to a member of a group', async () => {
    await createTestGroup(phone.server);
    await launchFromLink();
    await expectText('You are already in a group');
  });
});

describe('the Join form', () => {
  async function scanText(text) {
    await pressControl('Scan QR code');
    fireEvent(await screen.findByTestId('QrScanner'), 'scan', text);
  }

  beforeEach(async () => {
    await openMenuRow(await createSignedInPhone(), /^Group,/);
    await pressControl('Join with a code');
  });

  it('takes the code from a scanned invitation', async () => {
    await scanText(`https://pref.example/join?code=${group.joinCode}`);
    await expectFilledCode();
  });

  it('takes the code from a pasted message', async () => {
    await fillField('Join code', `Walk with us. https://pref.example/join?code=${group.joinCode}`);
    await expectFilledCode();
  });

  it('rejects another kind of QR code', async () => {
    await scanText('https://shop.example');
    await expectText('That QR code is not a group invitation.');
  });
});

describe('before the sign-up', () => {
  beforeEach(() => {
    phone = new TestPhone();
  });

  it('fills in the group step, also after a restart', async () => {
    await launchFromLink();
    await expectText('You are invited to a group');
    await launchApp(phone);

    await reachGroupStep();

    await expectFilledCode();
  });

  it('opens Join after the sign-up for a link that arrived after the group step', async () => {
    await launchApp(phone);
    await reachHealthStep();
    await openLink();

    await pressControl('Continue');

    await expectText('You are invited to this group.');
  });
});
