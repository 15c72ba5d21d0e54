import { seedBenefits } from '../../../dev/seed/seedBenefits';
import { startBenefitPrefetch } from '../../../src/services/benefits/benefitPrefetch';
import { getShopsQuery } from '../../../src/services/benefits/benefitQueries';
import { isCallTo, network, waitForIdleNetwork } from '../../support/phone/network';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { createTestContext } from '../../support/server/contexts';

let phone;

beforeAll(() => seedBenefits(createTestContext()));

beforeEach(async () => {
  phone = await createSignedInPhone();
});

function getCachedShops() {
  return phone.services.queryClient.getQueryData(getShopsQuery(phone.services).queryKey)?.shops;
}

async function runPrefetch() {
  startBenefitPrefetch(phone.services);
  await waitForIdleNetwork();
}

it('downloads the shops at a reconnect after an offline launch', async () => {
  network.setConnected(false);
  await runPrefetch();

  network.setConnected(true);
  await waitForIdleNetwork();

  expect(getCachedShops()).toHaveLength(60);
});

it('does not call listShops again at the next foreground', async () => {
  await runPrefetch();

  phone.lifecycle.enterForeground();
  await waitForIdleNetwork();

  expect(network.requests.filter(isCallTo('listShops'))).toHaveLength(1);
});

it('migrates the shops that storage format 1 cached', async () => {
  const shops = [{ id: 'bakery', name: 'Bakery', municipalityId: '35204', benefitText: '5% off' }];
  phone.services.queryClient.setQueryData(['shops'], shops);
  network.setConnected(false);

  await runPrefetch();

  expect(getCachedShops()).toEqual(shops);
});
