import type { crash as english } from '../en/crash';
import type { Translation } from '../translation.types';

export const crash: Translation<typeof english> = {
  title: 'Etwas ist schiefgelaufen',
  message:
    'In der App ist ein Fehler aufgetreten. Deine Favoriten und Einstellungen bleiben erhalten. Passiert es wieder, lade die gespeicherten Trucks neu.',
  retry: 'Erneut versuchen',
  clearCache: 'Trucks neu laden',
};
