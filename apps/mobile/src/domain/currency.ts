/** ISO 4217, fixed here because `Intl` differs between systems. The króna is Europe's only currency without a minor unit. */
export function getMinorUnitDigits(currency: string): number {
  return currency === 'ISK' ? 0 : 2;
}
