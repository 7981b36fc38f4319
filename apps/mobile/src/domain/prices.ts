import { escapeRegExp } from 'es-toolkit/string';

import { CURRENCIES } from '../constants/currencies.constants';
import type { Currency } from '../types/api.types';
import { getMinorUnitDigits } from './currency';

const PLAIN_PRICE = /^(\d*)(?:[.,](\d{0,2}))?$/;
/** `1.200,50`, `1,200.50`, `1 200` or `1’200`. */
const GROUPED_PRICE = /^([1-9]\d{0,2}(?:[.,\s'’]\d{3})+)(?:[.,](\d{1,2}))?$/;
/** `9,-` and `9.–` mean 9.00. */
const DASH_DECIMALS = /[.,:][-–—]+$/;

function findCurrencyDetails(currency: Currency) {
  return CURRENCIES.find(({ code }) => code === currency);
}

function removeCurrencySign(text: string, currency: Currency): string {
  const symbol = findCurrencyDetails(currency)?.symbol ?? currency;
  // The full stop in `Fr.9` ends an abbreviation; in `€.50` it is the decimal point.
  const fullStop = symbol.length > 1 ? '\\.?' : '';
  const sign = `(?:${currency}|${escapeRegExp(symbol)}${fullStop})`;
  return text
    .trim()
    .replace(new RegExp(`^${sign}|${sign}$`, 'i'), '')
    .trim();
}

/** Returns minor units, or null when `text` is not a price in `currency`. */
export function parsePrice(text: string, currency: Currency): number | null {
  const amount = removeCurrencySign(text, currency).replace(DASH_DECIMALS, '');
  const match =
    PLAIN_PRICE.exec(amount) ??
    (findCurrencyDetails(currency)?.hasLargePrices
      ? GROUPED_PRICE.exec(amount)
      : null);
  if (!match || !/\d/.test(amount)) {
    return null;
  }
  const [, integerPart = '', fraction = ''] = match;
  const digitCount = getMinorUnitDigits(currency);
  const significantFraction = fraction.replace(/0+$/, '');
  if (significantFraction.length > digitCount) {
    return null;
  }
  return Number(
    integerPart.replace(/\D/g, '') +
      significantFraction.padEnd(digitCount, '0'),
  );
}

/** The editable form of a price: without a currency sign or digit grouping. */
export function formatPriceInput(
  priceMinor: number,
  currency: Currency,
  locale: string,
): string {
  const digitCount = getMinorUnitDigits(currency);
  return new Intl.NumberFormat(locale, {
    minimumFractionDigits: digitCount,
    useGrouping: false,
  }).format(priceMinor / 10 ** digitCount);
}

export function getCountryCurrency(countryCode = ''): Currency {
  return (
    CURRENCIES.find(({ countryCodes }) => countryCodes.includes(countryCode))
      ?.code ?? 'EUR'
  );
}

/** Such as `€€`. A currency whose sign is a word gets the euro sign. */
export function formatPriceLevel(level: number, currency: Currency): string {
  const symbol = findCurrencyDetails(currency)?.symbol;
  return (symbol?.length === 1 ? symbol : '€').repeat(level);
}
