import { isEqual, pick } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { FoodEvent } from '../types/api.types';
import type { EventUpdate } from '../types/event.types';
import type { Coordinates } from '../types/geo.types';
import type { AddressValue } from '../types/schedule.types';
import {
  INITIAL_EVENT_HOURS,
  isOpenTooLong,
  listEventDates,
  MAX_EVENT_DAY_COUNT,
  toEventHours,
  toOpeningHours,
  type EventHours,
} from './eventHours';
import { Type } from './typebox';

export const MAX_NAME_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 2000;

export const eventFormSchema = Type.Object({
  name: Type.String({ minLength: 2, maxLength: MAX_NAME_LENGTH }),
  description: Type.String({ maxLength: MAX_DESCRIPTION_LENGTH }),
});

export interface EventFormValues extends EventHours {
  name: string;
  description: string;
  location: AddressValue;
  imageUrl: string | null;
}

export const NEW_EVENT_VALUES: EventFormValues = {
  ...INITIAL_EVENT_HOURS,
  name: '',
  description: '',
  location: { address: '', position: null },
  imageUrl: null,
};

export function toEventFormValues(event: FoodEvent): EventFormValues {
  return {
    ...toEventHours(event),
    ...pick(event, ['name', 'description', 'imageUrl']),
    location: { address: event.address, position: pick(event, ['lat', 'lng']) },
  };
}

export function toEventUpdate(
  values: EventFormValues,
  position: Coordinates,
): EventUpdate {
  return {
    ...pick(values, [
      'name',
      'description',
      'imageUrl',
      'startDate',
      'endDate',
    ]),
    ...position,
    address: values.location.address,
    openingHours: toOpeningHours(values),
  };
}

/** Whether saving `update` changes the appearances of the event's trucks. */
export function changesLocationOrTime(
  event: FoodEvent,
  update: EventUpdate,
): boolean {
  const keys = ['lat', 'lng', 'address', 'openingHours'] as const;
  return !isEqual(pick(event, keys), pick(update, keys));
}

/** Errors of the opening hours, whichever day they concern, are under `hoursByDate`. */
export function validateEventHours(
  eventHours: EventHours,
  t: TFunction<['events', 'errors']>,
): Partial<Record<keyof EventHours, string>> {
  const { startDate, endDate } = eventHours;
  if (!startDate) {
    return { startDate: t('form.errors.dateRequired') };
  }
  if (endDate < startDate) {
    return { endDate: t('errors:codes.end_date_before_start_date') };
  }
  if (listEventDates(eventHours).length > MAX_EVENT_DAY_COUNT) {
    return { endDate: t('errors:codes.event_too_long') };
  }
  const openingHours = toOpeningHours(eventHours);
  if (openingHours.length === 0) {
    return { hoursByDate: t('form.errors.noOpenDay') };
  }
  return openingHours.some(isOpenTooLong)
    ? { hoursByDate: t('form.errors.tooLong') }
    : {};
}
