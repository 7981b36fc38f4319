import type { profile as english } from '../en/profile';
import type { Translation } from '../translation.types';

export const profile: Translation<typeof english> = {
  title: 'Truck-Profil',
  sections: { schedule: 'Termine', menu: 'Speisekarte', news: 'News' },
  readMore: 'Weiterlesen',
  navigateTo: 'Route: {{location}}',
  showAllDays: 'Alle {{value}} Tage anzeigen',
  noAppearances: 'Noch keine Termine geplant.',
  noSavedAppearances:
    'Für diesen Truck sind keine Termine gespeichert. Geh online, um nachzusehen.',
  noMenu: 'Dieser Truck hat noch keine Speisekarte eingetragen.',
  noNews: 'Noch keine Beiträge',
  refreshFailed:
    'Dieses Profil ließ sich nicht aktualisieren und ist vielleicht veraltet.',
  shareMessage: '{{name}} auf Foodtruck Finder: {{link}}',
  report: 'Melden',
  hide: 'Auf diesem Gerät ausblenden',
  hideHint: 'Entfernt {{name}} aus Karte, Liste und News',
  hidden: '{{name}} ist auf diesem Gerät ausgeblendet',
  unhide: 'Wieder anzeigen',
};
