import type { errors as english } from '../en/errors';
import type { Translation } from '../translation.types';

export const errors: Translation<typeof english> = {
  network:
    'Der Server ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
  server: 'Bei uns ist etwas schiefgelaufen. Versuche es gleich noch einmal.',
  unknown: 'Das hat nicht geklappt. Versuche es erneut.',
  codes: {
    account_suspended:
      'Dieses Konto ist gesperrt. Kontaktiere uns, wenn du das für einen Fehler hältst.',
    appearance_not_live:
      'Dieser Termin ist abgesagt, vorbei oder noch nicht dran.',
    appearance_not_started: 'Dieser Termin hat noch nicht begonnen.',
    appearance_overlap: 'Dieser Truck hat zu dieser Zeit schon einen Termin.',
    appearance_too_long: 'Ein Termin darf höchstens 18 Stunden dauern',
    blank: 'Fülle dieses Feld aus',
    challenge_expired: 'Das hat zu lange gedauert. Versuche es erneut.',
    code_expired:
      'Dieser Code ist abgelaufen oder wurde schon verwendet. Fordere einen neuen an.',
    conflict:
      'Das wurde inzwischen geändert. Aktualisiere und versuche es erneut.',
    email_not_sent:
      'Wir konnten die E-Mail nicht senden. Prüfe die Adresse oder versuche es in ein paar Minuten erneut.',
    empty: 'Wähle mindestens eine Option aus',
    end_before_start: 'Das Ende muss nach dem Beginn liegen',
    end_date_before_start_date:
      'Der letzte Tag darf nicht vor dem ersten liegen',
    event_cancelled: 'Dieses Event wurde abgesagt.',
    event_day_conflict:
      'Dein Kalender hat sich geändert. Prüfe die Tage noch einmal.',
    event_days_changed:
      'Die Tage des Events haben sich geändert. Prüfe sie noch einmal.',
    event_ended: 'Dieses Event ist vorbei. Prüfe das Datum.',
    event_full:
      'Ein Event kann bis zu 200 Trucks haben, Einladungen und Anfragen mitgezählt.',
    event_in_past: 'Der letzte Tag muss in der Zukunft enden',
    event_not_accepted: 'Dieser Truck nimmt an diesem Event nicht teil.',
    event_not_draft:
      'Dieses Event ist schon veröffentlicht. Du kannst es stattdessen absagen.',
    event_not_published: 'Veröffentliche zuerst das Event.',
    event_too_long: 'Ein Event darf höchstens 60 Tage dauern',
    id_taken: 'Das ließ sich nicht speichern. Geh zurück und beginne neu.',
    image_damaged:
      'Dieses Foto ist beschädigt oder unvollständig. Wähle ein anderes.',
    image_format_unsupported: 'Wähle ein Foto im Format JPEG, PNG oder WebP.',
    image_not_found:
      'Dieses Foto ist nicht mehr verfügbar. Wähle es erneut aus.',
    image_too_large: 'Wähle ein Foto mit höchstens 10 MB.',
    image_too_many_pixels: 'Wähle ein Foto mit höchstens 50 Megapixeln.',
    invalid: 'Prüfe diese Eingabe',
    invalid_choice: 'Wähle eine der Optionen aus',
    invalid_input:
      'Einige Eingaben sind ungültig. Prüfe sie und versuche es erneut.',
    invalid_url: 'Gib eine Webadresse wie example.com ein, ohne Leerzeichen',
    max_length: 'Das ist zu lang',
    max_value: 'Dieser Wert ist zu hoch',
    menu_full:
      'Eine Speisekarte hat höchstens 60 Gerichte. Entferne eines, um ein neues hinzuzufügen.',
    min_length: 'Das ist zu kurz',
    min_value: 'Dieser Wert ist zu niedrig',
    not_authenticated: 'Melde dich erneut an, um fortzufahren.',
    not_found: 'Das ist nicht mehr verfügbar.',
    null: 'Fülle dieses Feld aus',
    opening_hours_out_of_range:
      'Jeder Tag mit Öffnungszeiten muss im Zeitraum des Events liegen',
    opening_hours_overlap: 'Jeder Tag muss enden, bevor der nächste beginnt',
    participation_not_found:
      'Diese Einladung oder Anfrage wurde zurückgezogen.',
    participation_state_changed: 'Das wurde inzwischen beantwortet.',
    participation_wrong_side:
      'Das wurde inzwischen geändert. Sieh es dir noch einmal an.',
    passkey_invalid:
      'Wir konnten diesen Passkey nicht prüfen. Versuche es erneut.',
    passkey_unknown:
      'Dieser Passkey gehört zu keinem Konto mehr. Melde dich per E-Mail an.',
    passkeys_not_configured:
      'Passkeys sind gerade nicht verfügbar. Verwende stattdessen deine E-Mail-Adresse.',
    permission_denied: 'Dein Konto darf das nicht.',
    removed_by_staff:
      'Unser Team hat das nach einer Meldung entfernt. Es lässt sich nicht veröffentlichen.',
    required: 'Fülle dieses Feld aus',
    start_too_far_ahead: 'Wähle ein Datum in den nächsten 365 Tagen',
    terms_not_accepted:
      'Akzeptiere die Nutzungsbedingungen, bevor du veröffentlichst.',
    throttled: 'Zu viele Versuche. Warte kurz und versuche es erneut.',
    too_many_passkeys:
      'Du kannst bis zu 10 Passkeys haben. Entferne zuerst einen.',
    truck_not_available:
      'Dieser Truck ist an den angefragten Tagen nicht mehr frei.',
    truck_not_found: 'Einer dieser Trucks ist nicht mehr gelistet.',
    truck_not_published: 'Veröffentliche zuerst deinen Truck.',
    unavailable:
      'Das ist gerade nicht verfügbar. Versuche es gleich noch einmal.',
  },
};
