/** The API listens on E2E_PORT and the preview on the next port. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_PORT = API_PORT + 1;

export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export const TIMEZONE = 'Europe/Vienna';
/** A Tuesday. */
export const TODAY = '2027-06-15';

/** Returns the instant of a wall-clock time (`HH:mm`) in Graz, during summer time. */
export function toInstant(time: string, date = TODAY): string {
  return `${date}T${time}:00+02:00`;
}

export const START_TIME = toInstant('12:00');

export const GRAZ = {
  name: 'Graz',
  lat: 47.06733,
  lng: 15.44197,
  countryCode: 'AT',
  placeId: 'town:2778067',
};
