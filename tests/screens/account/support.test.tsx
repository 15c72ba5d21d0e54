import { formatCode } from '../../../src/domain/input';
import { scheduleTestDeletion } from '../../support/account/scheduleTestDeletion';
import { readUser } from '../../support/account/testUsers';
import { openMenuRow } from '../../support/menu/openMenuRow';
import { expectText, launchApp, pressControl } from '../../support/phone/screens';
import { createSignedInPhone, type TestPhone } from '../../support/phone/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('the card number of a resident without a tier', () => {
  let expectedText: string;

  beforeEach(() => {
    expectedText = `Card number ${formatCode(phone.account.user.get().cardNumber)}`;
  });

  it('is shown in Menu', async () => {
    await launchApp(phone);
    await pressControl('Menu', 'tab');
    await expectText(expectedText);
  });

  it('is included in the contact email', async () => {
    await openMenuRow(phone, 'Help');
    await pressControl('Write an email');
    const [url] = phone.links.openUrl.mock.lastCall;
    expect(new URL(url).searchParams.get('body')).toContain(expectedText);
  });
});

describe('a scheduled deletion', () => {
  beforeEach(() => scheduleTestDeletion(phone.server));

  it('is shown on Home', async () => {
    await launchApp(phone);
    await expectText(/^Your account will be deleted on/);
  });

  it('is cancelled from its message', async () => {
    await openMenuRow(phone, /^Notices/);
    await expectText('We were asked to delete your account');
    await pressControl('Cancel the deletion');
    await expectText('This deletion was cancelled');
    expect(await readUser(phone.server)).not.toHaveProperty('deletionDueAt');
  });
});
