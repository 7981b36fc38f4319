import type { reports as english } from '../en/reports';
import type { Translation } from '../translation.types';

export const reports: Translation<typeof english> = {
  titles: {
    truck: 'Truck melden',
    news: 'Beitrag melden',
    event: 'Event melden',
  },
  introduction:
    'Unser Team prüft jede Meldung. Deine ist anonym: Sie wird weder mit dir noch mit deinem Konto verknüpft.',
  reason: 'Was stimmt nicht?',
  reasonRequired: 'Wähle einen Grund',
  reasons: {
    incorrect: {
      label: 'Falsche Angaben',
      description: 'Irreführend, veraltet oder erfunden',
    },
    spam: {
      label: 'Spam oder Betrug',
      description: 'Werbung ohne Bezug zu Streetfood',
    },
    offensive: {
      label: 'Anstößig',
      description: 'Hass, Belästigung oder explizite Inhalte',
    },
    illegal: {
      label: 'Rechtswidrig',
      description: 'Verletzt Gesetze oder Rechte anderer',
    },
    other: {
      label: 'Etwas anderes',
      description: 'Beschreib es uns unten',
    },
  },
  comment: 'Details',
  commentHint: 'Bitte lass persönliche Daten weg.',
  commentRequired: 'Beschreib, was nicht stimmt',
  submit: 'Meldung senden',
  sent: 'Danke. Wir sehen uns das an.',
};
