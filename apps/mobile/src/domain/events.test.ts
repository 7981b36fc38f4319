import { createFestival, FRIDAY, SATURDAY } from '../../test/api/eventRoutes';
import {
  createAppearance,
  createEvent,
  createParticipation,
  createSyncResponse,
  createTruck,
  GRAZ,
  NOW_MS,
  VIENNA,
} from '../../test/factories';
import { DAY_MS } from '../constants/time.constants';
import {
  buildCachedEventDetail,
  getCurrentEventDate,
  getEventPhase,
  selectNearbyEvents,
} from './events';

const CIRCLE = { ...GRAZ, radiusKm: 10 };
const NIGHT_MARKET = createFestival({
  endDate: FRIDAY,
  endsAt: '2027-01-16T02:00:00+01:00',
  openingHours: [{ date: FRIDAY, opensAt: '20:00', closesAt: '02:00' }],
});

function parseGrazTime(dateTime: string) {
  return Date.parse(`${dateTime}:00+01:00`);
}

describe('getEventPhase', () => {
  it.each([
    [`${FRIDAY}T19:59`, 'upcoming'],
    [`${FRIDAY}T20:00`, 'openNow'],
    [`${SATURDAY}T01:59`, 'openNow'],
    [`${SATURDAY}T02:00`, 'ended'],
  ])('at %s a night market is %s', (dateTime, expected) => {
    expect(getEventPhase(NIGHT_MARKET, parseGrazTime(dateTime))).toBe(expected);
  });

  it('never reports a cancelled event as open', () => {
    expect(getEventPhase(createEvent({ status: 'cancelled' }), NOW_MS)).toBe(
      'cancelled',
    );
  });
});

describe('getCurrentEventDate', () => {
  it('stays on the opening date after midnight', () => {
    expect(
      getCurrentEventDate(NIGHT_MARKET, parseGrazTime(`${SATURDAY}T01:00`)),
    ).toBe(FRIDAY);
  });
});

describe('selectNearbyEvents', () => {
  it('sorts by start date', () => {
    const events = [createFestival({ name: 'A' }), createEvent({ name: 'B' })];

    const previews = selectNearbyEvents(
      createSyncResponse({ events }),
      CIRCLE,
      NOW_MS,
    );

    expect(previews.map(({ event }) => event.name)).toEqual(['B', 'A']);
  });

  it.each([
    ['is outside the circle', { lat: VIENNA.lat, lng: VIENNA.lng }],
    ['has ended since the last sync', { endsAt: '2027-01-12T00:00:00+01:00' }],
  ])('leaves out an event that %s', (_, overrides) => {
    const records = createSyncResponse({ events: [createEvent(overrides)] });

    expect(selectNearbyEvents(records, CIRCLE, NOW_MS)).toEqual([]);
  });

  it('counts only the trucks of that event', () => {
    const event = createFestival();
    const [truck, otherTruck] = [createTruck(), createTruck()];
    const records = createSyncResponse({
      events: [event],
      trucks: [truck, otherTruck],
      participations: [
        createParticipation({ eventId: event.id, truckId: truck.id }),
        createParticipation({ truckId: otherTruck.id }),
      ],
    });

    expect(selectNearbyEvents(records, CIRCLE, NOW_MS)).toEqual([
      { event, trucks: [truck], truckCount: 1 },
    ]);
  });
});

describe('buildCachedEventDetail', () => {
  const event = createFestival();
  const truck = createTruck();
  const link = { eventId: event.id, truckId: truck.id };
  const records = createSyncResponse({
    events: [event],
    trucks: [truck],
    participations: [createParticipation(link)],
    appearances: [
      createAppearance({
        ...link,
        start: `${FRIDAY}T11:00:00+01:00`,
        end: `${FRIDAY}T22:00:00+01:00`,
        status: 'cancelled',
      }),
      createAppearance({
        ...link,
        start: `${SATURDAY}T12:00:00+01:00`,
        end: `${SATURDAY}T15:00:00+01:00`,
      }),
    ],
  });

  it('takes the days of a truck from its scheduled appearances', () => {
    expect(buildCachedEventDetail(records, event.id, NOW_MS)?.lineup).toEqual([
      { truck, dates: [SATURDAY] },
    ]);
  });

  it('names no days when the event ends after the cached appearances', () => {
    const lastSyncAtMs = NOW_MS - 9 * DAY_MS;

    expect(
      buildCachedEventDetail(records, event.id, lastSyncAtMs)?.lineup,
    ).toEqual([{ truck, dates: [] }]);
  });
});
