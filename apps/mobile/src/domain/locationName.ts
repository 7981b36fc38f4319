import type { Appearance } from '../types/api.types';

/** The place label, else the address up to its first comma. */
export function getLocationName({
  placeLabel,
  address,
}: Pick<Appearance, 'placeLabel' | 'address'>): string {
  return placeLabel || address.replace(/,.*/s, '');
}
