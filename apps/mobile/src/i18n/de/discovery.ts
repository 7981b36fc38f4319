import type { discovery as english } from '../en/discovery';
import type { Translation } from '../translation.types';

export const discovery: Translation<typeof english> = {
  status: {
    hereNow: 'Jetzt vor Ort',
    hereNowUntil: 'Vor Ort · bis {{time}}',
    open: 'Geöffnet',
    openUntil: 'Offen · bis {{time}}',
    closingSoon: 'Schließt in {{minutes}} Min.',
    upcoming: 'Öffnet {{time}}',
    settingUp: 'Vor Ort · öffnet {{time}}',
    runningLate: 'Verspätet · {{time}}',
    soldOut: 'Ausverkauft',
    cancelled: 'Abgesagt',
    ended: 'Geschlossen',
  },
  walk: {
    short: '{{minutes}} Min.',
    long: '{{minutes}} Min. zu Fuß',
  },
  location: {
    title: 'Trucks in der Nähe von',
    change: 'Ort ändern: {{location}}',
    nearYou: 'In deiner Nähe',
    around: 'Rund um {{town}}',
    myPosition: 'Mein Standort',
    homeTown: 'Heimatort',
    chooseHomeTown: 'Heimatort wählen',
    otherTown: 'Anderer Ort',
    otherTownHint:
      'Nur vorübergehend. Heimatort und Hinweise bleiben unverändert.',
    locating: 'Standort wird ermittelt',
    denied:
      'Der Standortzugriff ist aus. Erlaube ihn in den Einstellungen oder wähle einen Ort.',
    unavailable:
      'Dein Standort wurde nicht gefunden. Versuche es erneut oder wähle einen Ort.',
  },
  onboarding: {
    title: 'Streetfood,\ngenau wo du bist',
    message:
      'Sieh, welche Trucks in deiner Nähe offen haben, was es gibt und wann sie weiterfahren.',
    useLocation: 'Meinen Standort verwenden',
    privacy: 'Dein Standort wird nur verwendet, solange die App geöffnet ist.',
  },
  townSearch: {
    placeholder: 'Ort suchen',
    promptTitle: 'Wo möchtest du essen?',
    promptMessage: 'Gib den Namen eines Ortes in Europa ein.',
    emptyTitle: 'Kein Ort für „{{query}}“ gefunden',
    emptyMessage:
      'Prüfe die Schreibweise oder versuche einen größeren Ort in der Nähe.',
    credit: 'Orte: GeoNames (CC BY 4.0)',
  },
  searchPlaceholder: 'Trucks, Gerichte oder Orte',
  date: {
    title: 'Datum',
    change: 'Datum ändern: {{date}}',
    pick: 'Datum wählen',
  },
  filters: {
    title: 'Filter',
    titleWithCount: 'Filter · {{count}}',
    reset: 'Zurücksetzen',
    food: 'Essen',
    diet: 'Ernährung',
    showOnly: 'Nur anzeigen',
    openNow: 'Jetzt offen',
    favourites: 'Favoriten',
    atEvents: 'Auf Events',
    apply: 'Anwenden',
    applyWithCount_one: 'Anwenden · {{count}} Truck',
    applyWithCount_other: 'Anwenden · {{count}} Trucks',
  },
  empty: {
    title:
      'Keine Trucks an diesem Tag – erweitere den Umkreis oder ändere das Datum',
    showDate_one: '{{date}} anzeigen · {{count}} Truck',
    showDate_other: '{{date}} anzeigen · {{count}} Trucks',
    widen: 'Auf {{radiusKm}} km erweitern',
    clearFilters: 'Suche und Filter löschen',
    otherTown: 'Anderen Ort ansehen',
    areaNotCached: 'Keine gespeicherten Daten für diese Gegend',
    dateNotCached: 'Keine gespeicherten Daten für dieses Datum',
    notCachedMessage: 'Geh online, um zu sehen, welche Trucks dort stehen.',
    incomplete:
      'Es können Trucks fehlen: Diese Gegend oder dieses Datum konnte nicht geladen werden.',
    showToday: 'Heute anzeigen',
  },
  list: {
    titleToday: 'Trucks heute',
    titleTomorrow: 'Trucks morgen',
    titleOnDate: 'Trucks am {{date}}',
    otherMatches: 'Weitere Trucks zu „{{query}}“',
  },
  directory: {
    title: 'Alle Trucks',
    placeholder: 'Name, Küche oder Gericht',
    emptyTitle: 'Noch keine Trucks angemeldet',
    noMatches: 'Kein Truck passt zu „{{query}}“',
    showAll: 'Alle Trucks anzeigen',
    savedOnly:
      'Es werden nur Trucks angezeigt, die auf diesem Handy gespeichert sind.',
  },
  map: {
    label: 'Karte der Foodtrucks',
    showPosition: 'Meinen Standort anzeigen',
    position: 'Dein Standort',
    runningLate: 'Verspätet',
    truckPin: '{{name}}: {{status}}',
    openNearYou: '{{count}} jetzt offen',
    openNow: '{{count}} jetzt offen',
    trucksAt_one: '{{count}} Truck · {{location}}',
    trucksAt_other: '{{count}} Trucks · {{location}}',
    cluster_one: '{{count}} Truck in dieser Gegend, vergrößern',
    cluster_other: '{{count}} Trucks in dieser Gegend, vergrößern',
    event: 'Event',
    eventDetails: 'Zum Event',
    noEventTrucks: 'Für diesen Tag sind noch keine Trucks angekündigt.',
  },
};
