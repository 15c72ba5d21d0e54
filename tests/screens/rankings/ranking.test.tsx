import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';
import { setRowLabels } from '../../../functions/src/publicNames/updateRankingRows';
import { HOUR_MS } from '../../../src/domain/dates';
import { getPeriod, getPreviousPeriod } from '../../../src/domain/periods';
import { QUERY_CACHE_KEY } from '../../../src/services/storage/storageKeys';
import { isCallTo, network, waitForIdleNetwork } from '../../support/phone/network';
import { expectText, launchApp, pressControl } from '../../support/phone/screens';
import { pullToRefreshList } from '../../support/phone/scrolling';
import {
  createEntries,
  createPhoneInUnusedWeek,
  openRankingTab,
  publishEntries,
} from '../../support/rankings/rankingScreens';

let phone;

function listLoadedLabels() {
  return screen.UNSAFE_getByType(FlatList).props.data.map(({ label }) => label);
}

function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
}

function expectLoadedLabel(label) {
  return waitFor(() => expect(listLoadedLabels()).toContain(label));
}

async function selectPeriod(label) {
  await pressControl(/^Period,/);
  await pressControl(label, 'radio');
}

beforeEach(async () => {
  phone = await createPhoneInUnusedWeek();
});

describe('with the resident at rank 201 of 250', () => {
  beforeEach(() => publishEntries(phone, createEntries(phone, 250, 201)));

  it("Home's rank opens this week's individual ranking, whatever was viewed last", async () => {
    await openRankingTab(phone);
    await pressControl('Municipality', 'radio');
    await selectPeriod('Last month');
    await pressControl('Home', 'tab');
    await pressControl('Rank this week, 201, of 250');
    expect(await screen.findByLabelText('Rank 1, Walker 1, 20,000')).toBeVisible();
  });

  it('pins the own row with the gap to the next rank', async () => {
    await openRankingTab(phone);
    await expectText('12 more steps a day to reach no. 200');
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

  it('makes one ranking call from launch to the open ranking', async () => {
    await openRankingTab(phone);
    await expectText('Haru (you)');
    await waitForIdleNetwork();
    expect(network.requests.filter(isCallTo('getRanking'))).toHaveLength(1);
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
      scrollToEnd();
      await expectLoadedLabel('Walker 50');
    });

    it('retries a page that failed to load', async () => {
      network.setConnected(false);
      scrollToEnd();
      await expectText(/^Could not connect/);
      network.setConnected(true);
      await pressControl('Retry');
      await expectLoadedLabel('Walker 50');
    });

    it('discards a name on a later page when a refetch finds the first page unchanged', async () => {
      scrollToEnd();
      await expectLoadedLabel('Walker 30');
      await setRowLabels(phone.server.firestore, 'walker-30', null);

      pullToRefreshList();

      await waitFor(() => expect(listLoadedLabels()).not.toContain('Walker 30'));
    });

    it('reloads when the next page belongs to a later run', async () => {
      phone.clock.setTime(phone.clock.getTime() + HOUR_MS);
      await publishEntries(phone, createEntries(phone, 250, 140));
      scrollToEnd();
      await expectText('12 more steps a day to reach no. 139');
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
  await selectPeriod('Last month');

  const label = 'Rank 1, Hagi City, In the lead, 6,500 steps';
  expect(await screen.findByLabelText(label)).toBeVisible();
});

describe('the municipality map', () => {
  beforeEach(async () => {
    const entries = [
      { targetId: '35210', label: '光市', avgSteps: 7000 },
      { targetId: '35204', label: '萩市', avgSteps: 6500 },
    ];
    await publishEntries(phone, entries, { scope: 'municipality' });
    await openRankingTab(phone);
  });

  it('shows the figures of a pressed municipality', async () => {
    await pressControl('Municipality', 'radio');
    await screen.findByLabelText(/^Map of the municipalities/);
    const path = phone.services.config.map.pathsByMunicipalityId['35210'];

    fireEvent.press(screen.UNSAFE_getAllByProps({ d: path })[0]);

    await expectText('Hikari City: no. 1 · 7,000 steps a day');
  });

  it('is absent without map data', async () => {
    phone.services.config = { ...phone.services.config, map: null };
    await pressControl('Municipality', 'radio');
    await expectText('Hikari City');
    expect(screen.queryByLabelText(/^Map of the municipalities/)).toBeNull();
  });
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
