import type { errors as english } from '../en/errors';
import type { Translation } from '../translation.types';

export const errors: Translation<typeof english> = {
  network:
    'Der Server ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
  server: 'Bei uns ist etwas schiefgelaufen. Versuche es gleich noch einmal.',
  unknown: 'Das hat nicht geklappt. Versuche es erneut.',
  codes: {
    blank: 'Fülle dieses Feld aus',
    conflict:
      'Das wurde inzwischen geändert. Aktualisiere und versuche es erneut.',
    empty: 'Wähle mindestens eine Option aus',
    invalid: 'Prüfe diese Eingabe',
    invalid_choice: 'Wähle eine der Optionen aus',
    invalid_input:
      'Einige Eingaben sind ungültig. Prüfe sie und versuche es erneut.',
    max_length: 'Das ist zu lang',
    max_value: 'Dieser Wert ist zu hoch',
    min_length: 'Das ist zu kurz',
    min_value: 'Dieser Wert ist zu niedrig',
    not_authenticated: 'Melde dich erneut an, um fortzufahren.',
    not_found: 'Das ist nicht mehr verfügbar.',
    null: 'Fülle dieses Feld aus',
    permission_denied: 'Dein Konto darf das nicht.',
    required: 'Fülle dieses Feld aus',
    throttled: 'Zu viele Versuche. Warte kurz und versuche es erneut.',
    unavailable:
      'Das ist gerade nicht verfügbar. Versuche es gleich noch einmal.',
  },
};
