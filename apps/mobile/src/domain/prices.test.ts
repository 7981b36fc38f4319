import {
  formatPriceInput,
  formatPriceLevel,
  getCountryCurrency,
  parsePrice,
} from './prices';

describe('parsePrice', () => {
  it.each([
    ['9,50', 'EUR', 950],
    ['9.50', 'EUR', 950],
    [' 9,5 ', 'EUR', 950],
    ['9', 'EUR', 900],
    ['9,', 'EUR', 900],
    [',50', 'EUR', 50],
    ['0', 'EUR', 0],
    ['9,05', 'EUR', 905],
    ['19.99', 'EUR', 1999],
    ['€ 9,50', 'EUR', 950],
    ['€.50', 'EUR', 50],
    ['9,50\u00a0€', 'EUR', 950],
    ['9,- eur', 'EUR', 900],
    ['Fr. 12.–', 'CHF', 1200],
    ['Fr.9', 'CHF', 900],
    ['32 zł', 'PLN', 3200],
    ['2500', 'ISK', 2500],
    ['2.500 kr.', 'ISK', 2500],
    ['2500,00', 'ISK', 2500],
    ['3 490 Ft', 'HUF', 349_000],
    ['1.200,50', 'RSD', 120_050],
  ])('reads %j in %s as %i minor units', (text, currency, expected) => {
    expect(parsePrice(text, currency)).toBe(expected);
  });

  it.each([
    ['', 'EUR'],
    [',', 'EUR'],
    ['€', 'EUR'],
    ['-9', 'EUR'],
    ['9.500', 'EUR'],
    ['9,5,0', 'EUR'],
    ['9 50', 'EUR'],
    ['9o', 'EUR'],
    ['1e3', 'EUR'],
    ['£9', 'EUR'],
    ['9,50', 'ISK'],
  ])('rejects %j in %s', (text, currency) => {
    expect(parsePrice(text, currency)).toBeNull();
  });
});

describe('formatPriceInput', () => {
  it.each([
    [950, 'EUR', 'en-GB', '9.50'],
    [950, 'EUR', 'de-AT', '9,50'],
    [120_000, 'EUR', 'de-DE', '1200,00'],
    [2500, 'ISK', 'en-GB', '2500'],
  ])(
    'writes %i in %s and %s as %s',
    (priceMinor, currency, locale, expected) => {
      expect(formatPriceInput(priceMinor, currency, locale)).toBe(expected);
    },
  );
});

describe('getCountryCurrency', () => {
  it.each([
    ['LI', 'CHF'],
    ['AT', 'EUR'],
    [undefined, 'EUR'],
  ])('maps %s to %s', (countryCode, expected) => {
    expect(getCountryCurrency(countryCode)).toBe(expected);
  });
});

describe('formatPriceLevel', () => {
  it.each([
    ['GBP', '££'],
    ['CZK', '€€'],
  ])('writes level 2 in %s as %s', (currency, expected) => {
    expect(formatPriceLevel(2, currency)).toBe(expected);
  });
});
