import { screen, waitFor } from '@testing-library/react-native';
import { seedBenefits, seedYearlyTiers } from '../../../dev/seed/seedBenefits';
import { getDayStart, getFiscalYear, SECOND_MS } from '../../../src/domain/dates';
import { formatCode } from '../../../src/domain/input';
import { parseJapanTime } from '../../support/parseJapanTime';
import { isCallTo, network, waitForIdleNetwork } from '../../support/phone/network';
import {
  expectButton,
  expectText,
  fillField,
  launchApp,
  pressControl,
} from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { launchWithBalance } from '../../support/points/pointScreens';
import { uploadRecord } from '../../support/records/phoneRecords';
import { BLOOD_PRESSURE } from '../../support/records/testRecords';
import { createTestContext } from '../../support/server/contexts';

let phone;

beforeAll(() => seedBenefits(createTestContext()));

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function openBenefitCard(pointsBalance = 1240) {
  await launchWithBalance(phone, pointsBalance);
  await pressControl(/^Points balance/);
  await pressControl('Show benefit card');
}

describe('the card', () => {
  it('is a sample without a card number before the first tier', async () => {
    await openBenefitCard(299);
    await expectText('Not valid in shops');
    expect(screen.queryByText(formatCode(phone.account.user.get().cardNumber))).toBeNull();
  });

  it('states the points and days to the first tier', async () => {
    await uploadRecord(phone, BLOOD_PRESSURE);
    await openBenefitCard(276);
    await expectText('24 pt to the Bronze card');
    await expectText('About 8 days at your pace');
  });

  it('has a clock that advances every second', async () => {
    phone.clock.setTime(parseJapanTime(`${phone.getDate()}T09:41:27`));
    await openBenefitCard();
    await expectText(/9:41:27$/);

    phone.clock.advanceTime(SECOND_MS);

    await expectText(/9:41:28$/);
  });

  it.each([
    ['03-01', 'Your card expires soon'],
    ['04-01', 'Your card has expired'],
  ])('on %s states "%s"', async (monthDay, expected) => {
    phone.clock.setTime(getDayStart(`${getFiscalYear(phone.getDate()) + 1}-${monthDay}`));
    await openBenefitCard();
    await expectText(expected);
  });

  it('of the previous fiscal year stays valid while progress shows the current one', async () => {
    const year = getFiscalYear(phone.getDate()) + 2;
    await Promise.all(
      [year, year + 1].map((fiscalYear) => seedYearlyTiers(phone.server, fiscalYear)),
    );
    phone.clock.setTime(getDayStart(`${year + 1}-04-01`));
    await launchWithBalance(phone, 4000, {
      pointsByFiscalYear: { [year]: 3990, [year + 1]: 10 },
      seenMilestoneIds: [`tier_gold${year}`],
    });

    await pressControl('Next: Bronze card, 290 pt to go');

    await expectText('Gold');
  });

  it('opens from Menu offline after a restart, although only Home was opened online', async () => {
    await launchWithBalance(phone, 1240);
    await waitFor(() => {
      expect(phone.plainStorage.items.get('queryCache/tiers')).toContain('Silver');
      expect(phone.plainStorage.items.get('queryCache/shops')).toContain('Harbour Bakery');
    });
    await waitForIdleNetwork();
    network.setConnected(false);

    await launchApp(phone);
    await pressControl('Menu', 'tab');
    await pressControl(/^Benefit card/);

    await expectText(formatCode(phone.account.user.get().cardNumber));
    await expectText('Harbour Bakery');
  });
});

describe('the shop list', () => {
  it('filters by municipality', async () => {
    await openBenefitCard();

    await pressControl('Area, Hagi City');
    await pressControl('Ube City', 'radio');

    await expectText('Blue Sky Pool');
    expect(screen.queryByText('Harbour Bakery')).toBeNull();
  });

  it('offers all areas when the search has no match in the municipality', async () => {
    await openBenefitCard();
    await fillField('Search shops', 'ﾌﾟｰﾙ');

    await pressControl('Show all areas');

    await expectButton(/^Blue Sky Pool, ¥100 off a swim, Ube City/);
  });

  it('renders only the first rows of 1,000 shops', async () => {
    const shops = Array.from({ length: 1000 }, (_, index) => ({
      id: `${index}`,
      name: `Store ${index}`,
      benefitText: '5% off',
    }));
    network.interceptor = async (request, send) =>
      isCallTo('listShops')(request) ? Response.json({ result: { shops, version: '1' } }) : send();

    await openBenefitCard();

    expect((await screen.findAllByText(/^Store \d+$/)).length).toBeLessThan(50);
  });
});

describe('the shop sheet', () => {
  it.each([
    ['Map', 'openMap', '萩市さんぽ町2-2-3'],
    ['Call', 'openUrl', 'tel:0000001301'],
  ])('button %s calls %s with %s', async (label, method, expected) => {
    await openBenefitCard();
    await pressControl('Riverside Hot Spring, ¥100 off entry, With Gold: ¥300 off entry');

    await pressControl(label);

    expect(phone.links[method]).toHaveBeenCalledWith(expected);
  });
});
