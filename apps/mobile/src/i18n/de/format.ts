import type { format as english } from '../en/format';
import type { Translation } from '../translation.types';

export const format: Translation<typeof english> = {
  today: 'Heute',
  tomorrow: 'Morgen',
  yesterday: 'Gestern',
  metres: '{{value}} m',
  kilometres: '{{value}} km',
  addressCopied: 'Keine Karten-App gefunden. Adresse kopiert: {{address}}',
};
