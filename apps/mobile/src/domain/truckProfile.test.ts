import {
  createAppearance,
  createNewsPost,
  createTruck,
  NOW_MS,
} from '../../test/factories';
import { groupUpcomingByDay, selectCachedProfile } from './truckProfile';

describe('selectCachedProfile', () => {
  const truck = createTruck();
  const createCache = overrides => ({
    trucks: [truck],
    appearances: [],
    confirmedAtMs: NOW_MS,
    ...overrides,
  });

  it('returns null when no cache holds the truck', () => {
    expect(selectCachedProfile('other', [createCache()], [])).toBeNull();
  });

  it('omits the records of other trucks', () => {
    const cache = createCache({ appearances: [createAppearance()] });

    expect(
      selectCachedProfile(truck.id, [cache], [createNewsPost()]),
    ).toMatchObject({ appearances: [], news: [] });
  });

  it('merges the appearances of both caches', () => {
    const appearances = [
      createAppearance({ truckId: truck.id }),
      createAppearance({ truckId: truck.id }),
    ];
    const caches = appearances.map(appearance =>
      createCache({ appearances: [appearance] }),
    );

    expect(selectCachedProfile(truck.id, caches, [])?.appearances).toEqual(
      appearances,
    );
  });

  it('prefers the cache that was confirmed last', () => {
    const appearance = createAppearance({ truckId: truck.id });
    const cancelled = { ...appearance, status: 'cancelled' };
    const caches = [
      createCache({ appearances: [cancelled] }),
      createCache({ appearances: [appearance], confirmedAtMs: NOW_MS - 1 }),
    ];

    expect(selectCachedProfile(truck.id, caches, [])).toMatchObject({
      appearances: [cancelled],
      confirmedAtMs: NOW_MS,
    });
  });
});

describe('groupUpcomingByDay', () => {
  const createPeriod = (start, end) =>
    createAppearance({ start: `${start}:00+01:00`, end: `${end}:00+01:00` });

  it('groups by the local start date, in order', () => {
    const afterMidnight = createPeriod('2027-01-13T00:30', '2027-01-13T03:00');
    const evening = createPeriod('2027-01-12T18:00', '2027-01-12T21:00');
    const lunch = createPeriod('2027-01-12T11:00', '2027-01-12T14:00');

    expect(
      groupUpcomingByDay([afterMidnight, evening, lunch], NOW_MS),
    ).toMatchObject([
      { date: '2027-01-12', appearances: [lunch, evening] },
      { date: '2027-01-13', appearances: [afterMidnight] },
    ]);
  });

  it('lists a running overnight appearance under today', () => {
    const overnight = createPeriod('2027-01-15T20:00', '2027-01-16T02:00');

    expect(
      groupUpcomingByDay([overnight], Date.parse('2027-01-16T01:00:00+01:00')),
    ).toMatchObject([{ date: '2027-01-16', today: '2027-01-16' }]);
  });

  it('omits an appearance that has ended', () => {
    expect(
      groupUpcomingByDay(
        [createPeriod('2027-01-12T08:00', '2027-01-12T12:00')],
        NOW_MS,
      ),
    ).toEqual([]);
  });
});
