import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { getUserRef } from '../../../functions/src/firestore/collections';
import { TERMS_REVISIONS } from '../../../src/domain/legal/termsRevisions';
import { readUser, TEST_ACCOUNT_INPUT } from '../../support/account/testUsers';
import { network } from '../../support/phone/network';
import { expectText, launchApp, pressControl } from '../../support/phone/screens';
import { createSignedInPhone, type TestPhone } from '../../support/phone/TestPhone';
import { callFunction, createIdToken } from '../../support/server/callFunction';

jest.mock('../../../src/domain/account/user', () => ({
  ...jest.requireActual('../../../src/domain/account/user'),
  TERMS_VERSION: 101,
}));

TERMS_REVISIONS.push(
  { version: 100, changes: { ja: [], en: ['We store notes.'] } },
  { version: 101, changes: { ja: [], en: ['We store sleep.'] } },
);

it('createAccount accepts an earlier version after TERMS_VERSION rises', async () => {
  const call = callFunction('createAccount', TEST_ACCOUNT_INPUT, await createIdToken(randomUUID()));
  await expect(call).resolves.toMatchObject({ termsVersion: 1 });
});

describe('a resident who accepted the previous version', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await createSignedInPhone();
    await getUserRef(phone.server.firestore, phone.server.userId).update({ termsVersion: 100 });
    await launchApp(phone);
    await expectText('We store sleep.');
  });

  it('sees only the changes since that version', () => {
    expect(screen.queryByText('We store notes.')).toBeNull();
  });

  it('reaches Home once the server has stored the acceptance', async () => {
    await pressControl('Agree and continue');
    await screen.findByRole('tab', { name: 'Home' });
    expect(await readUser(phone.server)).toMatchObject({ termsVersion: 101 });
  });

  it('can postpone the acceptance after it fails', async () => {
    network.setConnected(false);
    await pressControl('Agree and continue');
    await pressControl('Ask me later');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  });
});
