import type { Appearance } from '../types/api.types';

type LabelledAddress = Pick<Appearance, 'placeLabel' | 'address'>;

/** The place label, else the address up to its first comma. */
export function getLocationName({
  placeLabel,
  address,
}: LabelledAddress): string {
  return placeLabel || address.replace(/,.*/s, '');
}

/** The place label, else the whole address. */
export function getFullLocationName({
  placeLabel,
  address,
}: LabelledAddress): string {
  return placeLabel || address;
}
