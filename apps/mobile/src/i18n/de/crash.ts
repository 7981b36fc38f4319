import type { crash as english } from '../en/crash';
import type { Translation } from '../translation.types';

export const crash: Translation<typeof english> = {
  title: 'Etwas ist schiefgelaufen',
  message:
    'Deine Favoriten und Einstellungen bleiben erhalten. Passiert es wieder, lade die Trucks neu.',
  retry: 'Erneut versuchen',
  clearCache: 'Trucks neu laden',
};
