import { screen } from '@testing-library/react-native';
import { network } from '../../support/phone/network';
import { expectButton, expectText, launchApp, pressControl } from '../../support/phone/screens';
import { createSignedInPhone, type TestPhone } from '../../support/phone/TestPhone';
import { savePendingWeight } from '../../support/records/phoneRecords';
import { createTestContext } from '../../support/server/contexts';

let phone: TestPhone;

beforeAll(() => createTestContext().firestore.doc('config/app').set({ minimumVersion: '99.0.0' }));

describe('below minimumVersion, an offline launch', () => {
  beforeEach(async () => {
    phone = await createSignedInPhone();
    network.setConnected(false);
    await savePendingWeight(phone);
    await launchApp(phone);
    await expectText('Please update Sanpoint');
  });

  it('links to the store instead of showing the tabs', async () => {
    await pressControl('Update in the store');
    expect(phone.links.openUrl).toHaveBeenCalledWith('https://store.example/sanpoint');
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('keeps the unsent entries', () => {
    expect(phone.account.localStore.getData().outbox).toMatchObject([
      { value: { weightKg: 64.2 } },
    ]);
  });

  it('opens the benefit card', async () => {
    await pressControl(/^Benefit card/);
    await expectButton('Back');
  });
});
