import { compact, uniq } from 'es-toolkit/array';

import type { Category, Currency, Schemas, Truck } from '../types/api.types';
import { Type } from './typebox';

export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_SOCIAL_COUNT = 5;
export const MAX_SOCIAL_LENGTH = 100;

export const truckFormSchema = Type.Object({
  name: Type.String({ minLength: 2, maxLength: 60 }),
  categories: Type.Array(Type.String(), { minItems: 1 }),
  description: Type.String({ maxLength: MAX_DESCRIPTION_LENGTH }),
  paymentNote: Type.String({ maxLength: 200 }),
  website: Type.String({ maxLength: 200 }),
});

export interface TruckFormValues {
  name: string;
  categories: Category[];
  description: string;
  logoUrl: string | null;
  coverUrl: string | null;
  priceLevel: number | null;
  currency: Currency;
  paymentNote: string;
  website: string;
  /** As typed; see `parseSocials`. */
  socials: string;
  isPublished: boolean;
}

export function createTruckFormValues(
  truck: Truck | null,
  defaultCurrency: Currency,
): TruckFormValues {
  return {
    name: truck?.name ?? '',
    categories: truck?.categories ?? [],
    description: truck?.description ?? '',
    logoUrl: truck?.logoUrl ?? null,
    coverUrl: truck?.coverUrl ?? null,
    priceLevel: truck?.priceLevel ?? null,
    currency: truck?.currency ?? defaultCurrency,
    paymentNote: truck?.paymentNote ?? '',
    website: truck?.website ?? '',
    socials: truck?.socials.join(', ') ?? '',
    isPublished: truck === null || truck.status === 'published',
  };
}

/** Splits at commas, semicolons and line breaks. A space belongs to its handle: `Instagram @bao`. */
export function parseSocials(text: string): string[] {
  return uniq(compact(text.split(/[,;\n]/).map(handle => handle.trim())));
}

/** An unpublished truck is a draft until its first publication, and hidden after it. */
export function buildTruckRequest(
  { isPublished, socials, ...fields }: TruckFormValues,
  currentStatus: Truck['status'] = 'draft',
): Schemas['TruckUpdateRequest'] {
  const unpublishedStatus = currentStatus === 'draft' ? 'draft' : 'hidden';
  return {
    ...fields,
    socials: parseSocials(socials),
    status: isPublished ? 'published' : unpublishedStatus,
  };
}
