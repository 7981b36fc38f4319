import type { Dependencies } from '../types/dependencies.types';
import type { Coordinates } from '../types/geo.types';

/** `encodeURIComponent` leaves parentheses, which delimit the label of a `geo:` URI. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
}

export function buildMapAppUrl(
  platform: Dependencies['mapAppPlatform'],
  { lat, lng }: Coordinates,
  label: string,
): string {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === 'ios'
    ? `maps://?ll=${coordinates}&q=${encodeLabel(label)}`
    : `geo:0,0?q=${coordinates}(${encodeLabel(label)})`;
}
