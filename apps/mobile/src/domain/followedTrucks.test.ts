import { createAppearance, createTruck, NOW_MS } from '../../test/factories';
import type { Appearance, Truck } from '../types/api.types';
import { listFollowedTrucks, sortFollowedTrucks } from './followedTrucks';

const TOMORROW = {
  start: '2027-01-13T11:00:00+01:00',
  end: '2027-01-13T14:00:00+01:00',
};
const ENDED = {
  start: '2027-01-12T08:00:00+01:00',
  end: '2027-01-12T12:00:00+01:00',
};
const CANCELLED = {
  status: 'cancelled',
  cancelledAt: '2027-01-12T09:00:00+01:00',
} as const;

function followTruck(
  schedule: Partial<Appearance>[],
  overrides: Partial<Truck> = {},
) {
  const truck = createTruck(overrides);
  const appearances = schedule.map(fields =>
    createAppearance({ truckId: truck.id, ...fields }),
  );
  const source = { trucks: [truck], appearances, confirmedAtMs: NOW_MS };
  return listFollowedTrucks([truck.id], source, NOW_MS)[0]!;
}

describe('listFollowedTrucks', () => {
  it('skips an appearance that has ended', () => {
    expect(followTruck([ENDED, TOMORROW]).nextAppearance).toMatchObject(
      TOMORROW,
    );
  });

  it('prefers a later appearance to a cancelled one', () => {
    expect(followTruck([CANCELLED, TOMORROW]).nextAppearance).toMatchObject(
      TOMORROW,
    );
  });

  it('shows a cancelled appearance when no other follows', () => {
    expect(followTruck([CANCELLED]).nextAppearance).toMatchObject(CANCELLED);
  });

  it.each([
    ['today', [{ start: '2027-01-11T23:00:00+01:00' }]],
    ['later', [{ ...TOMORROW, start: '2027-01-13T00:30:00+01:00' }]],
    ['unscheduled', [ENDED]],
  ])(
    'assigns the section %s by the local date',
    (expectedSection, schedule) => {
      expect(followTruck(schedule).section).toBe(expectedSection);
    },
  );
});

describe('sortFollowedTrucks', () => {
  it('sorts by start, then unscheduled trucks by name', () => {
    const sortedTrucks = sortFollowedTrucks([
      followTruck([], { name: 'Zimt' }),
      followTruck([], { name: 'arepa' }),
      followTruck([TOMORROW], { name: 'Tomorrow' }),
      followTruck([{}], { name: 'Open' }),
    ]);

    expect(sortedTrucks.map(({ truck }) => truck.name)).toEqual([
      'Open',
      'Tomorrow',
      'arepa',
      'Zimt',
    ]);
  });
});
