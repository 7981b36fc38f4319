import type { favourites as english } from '../en/favourites';
import type { Translation } from '../translation.types';

export const favourites: Translation<typeof english> = {
  emptyTitle: 'Tippe bei einem Truck auf das Herz, um ihm zu folgen',
  emptyMessage: 'Hier siehst du dann, wo und wann er als Nächstes öffnet.',
  offlineTitle: 'Deine Favoriten sind noch nicht auf diesem Gerät',
  offlineMessage: 'Sie erscheinen, sobald du wieder online bist.',
  browseNearby: 'Trucks in der Nähe ansehen',
  signIn: 'Anmelden und Favoriten laden',
  sections: {
    today: 'Heute',
    later: 'Demnächst',
    unscheduled: 'Noch keine Termine',
  },
  unfollowed: 'Du folgst {{name}} nicht mehr',
  notLoaded_one: '{{count}} weiterer Truck erscheint, sobald er geladen ist.',
  notLoaded_other:
    '{{count}} weitere Trucks erscheinen, sobald sie geladen sind.',
};
