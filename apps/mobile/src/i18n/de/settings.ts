import type { settings as english } from '../en/settings';
import type { Translation } from '../translation.types';

export const settings: Translation<typeof english> = {
  title: 'Einstellungen',
  search: {
    title: 'Suchgebiet',
    homeTown: 'Heimatort',
    noHomeTown: 'Nicht gewählt',
    radiusDescription: 'Der Umkreis gilt für Karte, Liste und Mitteilungen.',
  },
  theme: {
    title: 'Design',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  cache: {
    title: 'Speicher',
    size: 'Offline gespeichert',
    kilobytes: '{{size}} KB',
    megabytes: '{{size}} MB',
    clear: 'Cache leeren',
    description: 'Deine Favoriten und Einstellungen bleiben erhalten.',
    offlineTitle: 'Cache ohne Verbindung leeren?',
    offlineMessage: 'Du siehst erst wieder Trucks, wenn du online bist.',
    cleared: 'Cache geleert',
  },
  hiddenTrucks: {
    title: 'Ausgeblendete Trucks',
    description: 'Diese Trucks erscheinen auf diesem Gerät nicht.',
    unhide: 'Einblenden',
    unhideTruck: '{{name}} einblenden',
  },
  links: {
    title: 'Über die App',
    privacyPolicy: 'Datenschutzerklärung',
    terms: 'Nutzungsbedingungen',
    imprint: 'Impressum',
    contact: 'Kontakt',
    copied: 'Keine passende App gefunden. Die Adresse wurde kopiert.',
  },
  credits: {
    title: 'Quellen',
    geoNames: 'Orte · CC BY 4.0',
    openStreetMap: 'Adressen · © OpenStreetMap-Mitwirkende, ODbL',
    fluentEmoji: 'Illustrationen · © Microsoft, MIT',
    fontAwesome: 'Symbole · CC BY 4.0',
  },
};
