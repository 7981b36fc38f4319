import type { alerts as english } from '../en/alerts';
import type { Translation } from '../translation.types';

export const alerts: Translation<typeof english> = {
  title: 'Trucks in der Nähe',
  section: 'Mitteilungen',
  description: '30 Minuten, bevor ein Truck öffnet',
  footer:
    'Höchstens drei pro Tag, im Umkreis von {{radiusKm}} km um {{location}}. Trucks, denen du folgst, haben Vorrang.',
  lastPosition: 'den Ort, an dem du die App zuletzt geöffnet hast',
  favouritesOnly: 'Nur für Favoriten',
  quietHours: 'Ruhezeit',
  quietFrom: 'Von',
  quietTo: 'Bis',
  quietHoursEmpty: 'Wähle zwei verschiedene Uhrzeiten',
  permissionMissing: 'Mitteilungen sind für Foodtruck Finder ausgeschaltet.',
  allow: 'Erlauben',
  notification: {
    title: '{{name}} öffnet um {{time}}',
    body: 'Geplant: {{hours}}, {{locationName}}. Zuletzt bestätigt: {{confirmedAt}}.',
    eventBody:
      'Mit {{truckName}}, geplant: {{hours}}, {{locationName}}. Zuletzt bestätigt: {{confirmedAt}}.',
  },
};
