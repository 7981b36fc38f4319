import type { Currency } from '../types/api.types';

interface CurrencyDetails {
  code: Currency;
  /** As people type it beside a price. */
  symbol: string;
  countryCodes: readonly string[];
  /** A dish can cost thousands, so `1.200` is a price and not a typing error. */
  hasLargePrices?: boolean;
}

/** In the order of the picker. A country that is not listed gets the euro. */
export const CURRENCIES: readonly CurrencyDetails[] = [
  { code: 'EUR', symbol: '€', countryCodes: [] },
  { code: 'ALL', symbol: 'lek', countryCodes: ['AL'], hasLargePrices: true },
  { code: 'BAM', symbol: 'KM', countryCodes: ['BA'] },
  { code: 'BYN', symbol: 'Br', countryCodes: ['BY'] },
  { code: 'CHF', symbol: 'Fr', countryCodes: ['CH', 'LI'] },
  { code: 'CZK', symbol: 'Kč', countryCodes: ['CZ'], hasLargePrices: true },
  { code: 'DKK', symbol: 'kr', countryCodes: ['DK', 'FO'] },
  { code: 'GBP', symbol: '£', countryCodes: ['GB', 'GG', 'GI', 'IM', 'JE'] },
  { code: 'HUF', symbol: 'Ft', countryCodes: ['HU'], hasLargePrices: true },
  { code: 'ISK', symbol: 'kr', countryCodes: ['IS'], hasLargePrices: true },
  { code: 'MDL', symbol: 'lei', countryCodes: ['MD'] },
  { code: 'MKD', symbol: 'ден', countryCodes: ['MK'], hasLargePrices: true },
  { code: 'NOK', symbol: 'kr', countryCodes: ['NO', 'SJ'] },
  { code: 'PLN', symbol: 'zł', countryCodes: ['PL'] },
  { code: 'RON', symbol: 'lei', countryCodes: ['RO'] },
  { code: 'RSD', symbol: 'din', countryCodes: ['RS'], hasLargePrices: true },
  { code: 'RUB', symbol: '₽', countryCodes: ['RU'], hasLargePrices: true },
  { code: 'SEK', symbol: 'kr', countryCodes: ['SE'] },
  { code: 'TRY', symbol: '₺', countryCodes: ['TR'], hasLargePrices: true },
  { code: 'UAH', symbol: '₴', countryCodes: ['UA'], hasLargePrices: true },
];
