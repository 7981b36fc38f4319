import {
  createEvent,
  createListing,
  createTruck,
  offsetFromGraz,
} from '../../test/factories';
import { buildPins } from './pins';

describe('buildPins', () => {
  it('counts a truck with two appearances at one spot once', () => {
    const truck = createTruck();
    const listings = [
      createListing({}, truck),
      createListing({}, truck),
      createListing(offsetFromGraz(10)),
    ];

    expect(buildPins(listings, [])).toMatchObject([
      { kind: 'spot', truckCount: 2, listings },
    ]);
  });

  it('gives a spot the same id in any input order', () => {
    const [first, second] = [createListing(), createListing()];

    expect(buildPins([first, second], [])[0].id).toBe(
      buildPins([second, first], [])[0].id,
    );
  });

  it('lets the pin of an event stand for its appearances', () => {
    const event = createEvent();
    const listings = [
      createListing({ eventId: event.id }),
      createListing({ eventId: event.id, ...offsetFromGraz(200) }),
    ];

    expect(buildPins(listings, [event])).toMatchObject([
      { kind: 'event', truckCount: 2, listings },
    ]);
  });

  it.each([
    [10, [0, 1]],
    [100, [0, 0]],
  ])(
    'gives events %d m apart the stack indexes %j',
    (distanceMetres, expected) => {
      const events = [
        createEvent(offsetFromGraz(0)),
        createEvent(offsetFromGraz(distanceMetres)),
      ];

      expect(buildPins([], events).map(pin => pin.stackIndex)).toEqual(
        expected,
      );
    },
  );

  it('leaves a cancelled truck out of the count of an event', () => {
    const event = createEvent();
    const listings = [
      createListing({ eventId: event.id, status: 'cancelled' }),
    ];

    expect(buildPins(listings, [event])[0].truckCount).toBe(0);
  });

  it('pins an event that has no trucks', () => {
    expect(buildPins([], [createEvent()])).toMatchObject([
      { kind: 'event', truckCount: 0 },
    ]);
  });

  it('pins an appearance by itself when its event has no pin', () => {
    expect(
      buildPins([createListing({ eventId: createEvent().id })], []),
    ).toMatchObject([{ kind: 'spot' }]);
  });
});
