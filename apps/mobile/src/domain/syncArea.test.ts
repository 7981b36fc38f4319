import { GRAZ, offsetFromGraz } from '../../test/factories';
import { selectSyncArea } from './syncArea';

const GRAZ_AREA = { lat: 47.1, lng: 15.4, radiusKm: 20 };

describe('selectSyncArea', () => {
  it('rounds the position to 0.1° and adds 10 km', () => {
    expect(selectSyncArea({ ...GRAZ, radiusKm: 10 }, undefined)).toEqual(
      GRAZ_AREA,
    );
  });

  it('keeps the cached area when only the rounding changes', () => {
    expect(
      selectSyncArea({ ...offsetFromGraz(0, 1500), radiusKm: 10 }, GRAZ_AREA),
    ).toBe(GRAZ_AREA);
  });

  it('replaces the cached area when the search circle leaves it', () => {
    expect(selectSyncArea({ ...GRAZ, radiusKm: 25 }, GRAZ_AREA).radiusKm).toBe(
      35,
    );
  });
});
