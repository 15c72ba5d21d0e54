import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { HOUR_MS } from '../../../src/domain/dates';
import { getPeriod, getPreviousPeriod } from '../../../src/domain/periods';
import { QUERY_CACHE_KEY } from '../../../src/services/storage/storageKeys';
import { network, waitForIdleNetwork } from '../../support/phone/network';
import { expectText, launchApp, pressControl } from '../../support/phone/screens';
import { scrollToRow } from '../../support/phone/scrolling';
import {
  createEntries,
  createPhoneInUnusedWeek,
  openRankingTab,
  publishEntries,
} from '../../support/rankings/rankingScreens';

let phone;

function listRankingRequests() {
  return network.requests.filter(({ url, body }) => (url + body).includes('documents/rankings/'));
}

beforeEach(async () => {
  phone = await createPhoneInUnusedWeek();
});

describe('with the resident at rank 201 of 250', () => {
  beforeEach(() => publishEntries(phone, createEntries(phone, 250, 201)));

  it('Home shows the rank and opens the ranking', async () => {
    await launchApp(phone);
    await pressControl('Rank this week, 201, of 250');
    expect(await screen.findByLabelText('Rank 1, Walker 1, 20,000')).toBeVisible();
  });

  it('pins the own row with the gap to the next rank', async () => {
    await openRankingTab(phone);
    await expectText('12 steps a day behind no. 200');
  });

  it('pins the own row without the nickname when the text is large', async () => {
    await openRankingTab(phone);
    await phone.services.preferences.update({ textScale: 1.5 });
    expect(await screen.findByLabelText(/^Rank 201, You,/)).toBeVisible();
  });

  it('scrolls to the top when the tab is pressed again', async () => {
    await openRankingTab(phone);
    await expectText('Walker 1');
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressControl('Ranking', 'tab');

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
  });

  it('opens with three reads of one document each', async () => {
    await launchApp(phone);
    await expectText('of 250');
    await waitForIdleNetwork();
    network.requests = [];

    await pressControl('Ranking', 'tab');
    await expectText('Haru (you)');
    await waitForIdleNetwork();

    const documentCounts = listRankingRequests()
      .map(({ body }) => JSON.parse(body))
      .map(({ documents, structuredQuery }) => documents?.length ?? structuredQuery.limit);
    expect(documentCounts).toEqual([1, 1, 1]);
  });

  it('shows the rows on both sides of the own row, across a page boundary', async () => {
    await openRankingTab(phone);
    await pressControl(/^Rank 201, Haru/);
    await expectText('Walker 197');
    await expectText('Walker 205');
  });

  describe('after the first page has loaded', () => {
    beforeEach(async () => {
      await openRankingTab(phone);
      await expectText('Walker 4');
    });

    it('loads the next page on scroll', async () => {
      scrollToRow(90);
      await expectText('Walker 101');
    });

    it('retries a page that failed to load', async () => {
      network.setConnected(false);
      scrollToRow(90);
      await expectText(/^Could not connect/);
      network.setConnected(true);
      await pressControl('Retry');
      await expectText('Walker 101');
    });

    it('reloads when the next page belongs to a deleted run', async () => {
      for (const ownRank of [150, 140]) {
        phone.clock.setTime(phone.clock.getTime() + HOUR_MS);
        await publishEntries(phone, createEntries(phone, 250, ownRank));
      }
      scrollToRow(90);
      await expectText('12 steps a day behind no. 139');
    });

    it('shows the cached copy and its time after an offline restart', async () => {
      await waitFor(async () =>
        expect(await phone.plainStorage.getItem(QUERY_CACHE_KEY)).toContain('Walker 4'),
      );
      network.setConnected(false);
      await openRankingTab(phone);
      await expectText(/^Offline\. Showing the copy from .*\d:\d\d\.$/);
      await expectText('Walker 4');
    });
  });
});

it('shows the top percentage on Home in the upper half', async () => {
  await publishEntries(phone, createEntries(phone, 50, 5));
  await launchApp(phone);
  await expectText('Top 10% of 50');
});

it('switches to the previous month of municipalities, with translated names', async () => {
  const period = getPreviousPeriod(getPeriod('month', phone.getDate()));
  const entries = [{ targetId: '35204', label: '萩市', avgSteps: 6500 }];
  await publishEntries(phone, entries, { scope: 'municipality', period });

  await openRankingTab(phone);
  await pressControl('Municipality', 'radio');
  await pressControl('Month', 'radio');
  await pressControl('Last month');

  const label = 'Rank 1, Hagi City, 6,500, In the lead';
  expect(await screen.findByLabelText(label)).toBeVisible();
});

it('says that a ranking has not been computed yet', async () => {
  await openRankingTab(phone);
  await expectText('Counting the steps');
});

it('shows the cause when offline without a cached copy', async () => {
  network.setConnected(false);
  await openRankingTab(phone);
  await expectText(/^Could not connect/);
});

describe('without an own row', () => {
  beforeEach(() => publishEntries(phone, createEntries(phone, 5)));

  it('says that there are no steps', async () => {
    await openRankingTab(phone);
    await expectText('You have no steps in this period, so you have no rank.');
  });

  it('says that manual steps are not ranked', async () => {
    await openRankingTab(phone);
    await phone.account.steps.saveManualSteps(phone.getDate(), 4000);
    await expectText('Steps entered by hand are not ranked.');
  });

  it.each([
    [100_000, 'Your rank will appear at the next hourly update.'],
    [100_001, 'Days above 100,000 steps are not ranked.'],
  ])('with %i measured steps says %p', async (steps, expectedMessage) => {
    phone.healthStore.stepsByDate = { [phone.getDate()]: steps };
    await openRankingTab(phone);
    await expectText(expectedMessage);
  });

  it('leads a resident without a group to the Group screen', async () => {
    await publishEntries(phone, [], { scope: 'group' });
    await openRankingTab(phone);
    await pressControl('Group', 'radio');
    await pressControl('Join a group to compete together.');
    await expectText('Walk together');
  });
});
