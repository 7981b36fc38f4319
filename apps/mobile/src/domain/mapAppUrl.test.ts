import { buildMapAppUrl } from './mapAppUrl';

const POSITION = { lat: 47.0707, lng: -0.0000001 };

describe('buildMapAppUrl', () => {
  it.each([
    ['Truly Food & More', 'Truly%20Food%20%26%20More'],
    ['El Toro #4', 'El%20Toro%20%234'],
    ['Wok (Nord)', 'Wok%20%28Nord%29'],
  ])('encodes only the label %j on Android', (label, encodedLabel) => {
    expect(
      buildMapAppUrl('android', { lat: 47.0707, lng: 15.4382 }, label),
    ).toBe(`geo:0,0?q=47.070700,15.438200(${encodedLabel})`);
  });

  it('writes decimal coordinates with a literal comma on iOS', () => {
    expect(buildMapAppUrl('ios', POSITION, 'A & B')).toBe(
      'maps://?ll=47.070700,-0.000000&q=A%20%26%20B',
    );
  });
});
