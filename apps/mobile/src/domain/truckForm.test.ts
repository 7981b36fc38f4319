import { createTruck } from '../../test/factories';
import {
  buildTruckRequest,
  createTruckFormValues,
  parseSocials,
} from './truckForm';

describe('parseSocials', () => {
  it('splits, trims and removes repeats', () => {
    expect(parseSocials(' @bao,Instagram @baobus;\n@bao, ')).toEqual([
      '@bao',
      'Instagram @baobus',
    ]);
  });
});

describe('buildTruckRequest', () => {
  it.each([
    [undefined, false, 'draft'],
    ['draft', false, 'draft'],
    ['published', false, 'hidden'],
    ['hidden', false, 'hidden'],
    ['hidden', true, 'published'],
  ])(
    'turns status %s with isPublished %s into %s',
    (status, isPublished, expected) => {
      const values = { ...createTruckFormValues(null, 'EUR'), isPublished };

      expect(buildTruckRequest(values, status).status).toBe(expected);
    },
  );

  it('keeps every field of an unedited truck', () => {
    const fields = {
      name: 'Bao Bus',
      categories: ['asian', 'vegan'],
      description: 'Steamed buns',
      logoUrl: 'http://api.test/logo.webp',
      coverUrl: 'http://api.test/cover.webp',
      priceLevel: 2,
      currency: 'CHF',
      paymentNote: 'Cash',
      website: 'https://example.com',
      socials: ['@bao', '@baobus'],
      status: 'published',
    };

    expect(
      buildTruckRequest(createTruckFormValues(createTruck(fields), 'EUR')),
    ).toEqual(fields);
  });
});
