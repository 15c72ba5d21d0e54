import { calculateCourseProgress, selectNewStamps } from './courseProgress';
import { estimateDayCount, estimateStepCount } from './estimates';
import { createRoute, getRoutePosition, listPassedWaypoints } from './route';
import { createWalkTotals, extendWalkTotals } from './walkTotals';

const COURSE = {
  lengthKm: 40,
  waypoints: [
    { distanceKm: 0, x: 0, y: 0, municipalityId: 'west', stamp: {} },
    { distanceKm: 10.1, x: 100, y: 0, municipalityId: 'north', stamp: {} },
    { distanceKm: 20.1, x: 100, y: 100, name: 'station' },
    { distanceKm: 30.3, x: 0, y: 100, municipalityId: 'south', stamp: {} },
  ],
};
/** The station is at 10 km, south at 20.2 km and west at 29.9 km. */
const ROUTE = createRoute(COURSE, 'north');

const getId = (waypoint) => waypoint.municipalityId ?? waypoint.name;

function createDay(dayOfMonth, distanceKm, fields = {}) {
  return {
    date: `2027-01-${dayOfMonth}`,
    steps: 1000,
    distanceKm,
    kcal: 50,
    yenSaved: 61,
    ...fields,
  };
}

/** Sign-up is on 10 January. */
function sumDays(days, endDate = '2027-01-31') {
  return extendWalkTotals(createWalkTotals('2027-01-10', ROUTE), days, endDate, ROUTE);
}

function calculateProgress(...days) {
  return calculateCourseProgress(ROUTE, sumDays(days));
}

describe('createRoute', () => {
  it('measures the waypoints from the start municipality', () => {
    expect(ROUTE.waypoints.map((waypoint) => [getId(waypoint), waypoint.distanceKm])).toEqual([
      ['north', 0],
      ['station', 10],
      ['south', 20.2],
      ['west', 29.9],
    ]);
  });

  it('starts at the first stamp for a municipality without one', () => {
    expect(createRoute(COURSE, 'unknown').start.municipalityId).toBe('west');
  });
});

describe('getRoutePosition', () => {
  it.each([
    [0, 1, 'station', 10],
    [9.999, 1, 'station', 0.001],
    [10, 1, 'south', 10.2],
    [39, 1, 'north', 1],
    [40, 2, 'station', 10],
    [4005, 101, 'station', 5],
  ])('after %d km is on lap %i, before %s by %d km', (totalKm, ...expected) => {
    const { lapNumber, nextWaypoint, nextWaypointKm } = getRoutePosition(ROUTE, totalKm);
    expect([lapNumber, getId(nextWaypoint), nextWaypointKm]).toEqual(expected);
  });

  it('interpolates the point between two waypoints', () => {
    expect(getRoutePosition(ROUTE, 2.5).point).toEqual({ x: 100, y: 25 });
  });
});

it.each([
  [0, 9, []],
  [0, 10, ['station']],
  [10, 30, ['south', 'west']],
  [25, 51, ['west', 'north', 'station']],
  [25, 200, ['west', 'north', 'station', 'south']],
])('lists the waypoints after %d km and up to %d km as %j', (startKm, endKm, expected) => {
  expect(listPassedWaypoints(ROUTE, startKm, endKm).map(getId)).toEqual(expected);
});

describe('extendWalkTotals', () => {
  it.each([
    ['the sign-up day', createDay('10', 5), 5],
    ['a typed day', createDay('11', 5, { source: 'manual' }), 5],
    ['a day before sign-up', createDay('09', 5), 0],
    ['a day after endDate', createDay('21', 5), 0],
    ['a day above the step limit', createDay('11', 80, { exceedsStepLimit: true }), 0],
  ])('for %s (%j) adds %d km', (_, day, expected) => {
    expect(sumDays([day], '2027-01-20').distanceKm).toBe(expected);
  });

  it('returns the same totals with and without an intermediate checkpoint', () => {
    const days = [createDay('11', 25), createDay('12', 25), createDay('13', 25)];
    const checkpoint = sumDays(days, '2027-01-12');
    expect(extendWalkTotals(checkpoint, days, '2027-01-31', ROUTE)).toEqual(sumDays(days));
  });

  it('sums each quantity without a route', () => {
    const days = [createDay('11', 2), createDay('12', 3)];
    const totals = extendWalkTotals(createWalkTotals('2027-01-10', null), days, '2027-01-31', null);
    expect(totals).toMatchObject({ steps: 2000, distanceKm: 5, kcal: 100, yenSaved: 122 });
  });
});

describe('stamps', () => {
  it('dates the start stamp at sign-up', () => {
    expect(calculateProgress().stamps).toMatchObject([
      { lapCount: 1, firstDate: '2027-01-10' },
      { lapCount: 0, firstDate: undefined },
      { lapCount: 0, firstDate: undefined },
    ]);
  });

  it('dates a stamp by the day of arrival, in any input order', () => {
    const { stamps } = calculateProgress(
      createDay('15', 1),
      createDay('11', 20),
      createDay('13', 1),
    );
    expect(stamps[1].firstDate).toBe('2027-01-13');
  });

  it('reaches a stamp at 29.9 km with a floating-point sum of 29.899999999999995', () => {
    const { stamps } = calculateProgress(createDay('11', 29.899999999999995));
    expect(stamps[2].lapCount).toBe(1);
  });

  it('keeps the first date on a later lap', () => {
    const { stamps } = calculateProgress(createDay('11', 25), createDay('12', 40));
    expect(stamps[1]).toMatchObject({
      lapCount: 2,
      firstDate: '2027-01-11',
      lastDate: '2027-01-12',
    });
  });

  it('selects the start as the next stamp after the last one', () => {
    expect(calculateProgress(createDay('11', 30)).nextStamp).toMatchObject({
      index: 0,
      remainingKm: 10,
    });
  });

  it.each([
    [0, 0, []],
    [30, 0, [3, 2]],
    [30, 2, [3]],
    [25, 3, []],
    [110, 1, [9, 8, 7]],
  ])('after %d km with seenStampCount %i selects the ordinals %j', (km, seenCount, expected) => {
    const { stamps } = calculateProgress(createDay('11', km));
    expect(selectNewStamps(stamps, seenCount).map(({ ordinal }) => ordinal)).toEqual(expected);
  });
});

it('estimates 1,600 steps for 1.2 km at a height of 170 cm', () => {
  expect(estimateStepCount(1.2, 170)).toBe(1600);
});

it('estimates 3 days for 7 km at 3,500 steps a day', () => {
  expect(estimateDayCount(7, 3500, 170)).toBe(3);
});
