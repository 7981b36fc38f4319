import type { events as english } from '../en/events';
import type { Translation } from '../translation.types';

export const events: Translation<typeof english> = {
  phases: {
    draft: 'Entwurf',
    upcoming: 'Veröffentlicht',
    openNow: 'Läuft gerade',
    ended: 'Vorbei',
    cancelled: 'Abgesagt',
  },
  states: {
    requested: 'Angefragt',
    accepted: 'Bestätigt',
    invited: 'Eingeladen',
    declined: 'Abgesagt',
  },
  dates: {
    until: 'bis {{date}}',
    allDays: 'Alle Tage',
    noDays: 'Keine Tage gewählt',
    dayCount_one: '{{count}} Tag',
    dayCount_other: '{{count}} Tage',
  },
  notFound: {
    title: 'Dieses Event gibt es nicht mehr',
    message: 'Vielleicht wurde es entfernt, oder der Link ist unvollständig.',
  },
  list: {
    scope: 'Wo suchen',
    nearby: 'In der Nähe',
    everywhere: 'Überall',
    noLineup: 'Line-up folgt',
    emptyNearbyTitle: 'Keine Events im Umkreis von {{radiusKm}} km',
    emptyNearbyMessage:
      'Märkte und Festivals erscheinen hier, sobald sie angekündigt sind.',
    showEverywhere: 'Events überall zeigen',
    notCachedTitle: 'Keine gespeicherten Events für diese Gegend',
    notCachedMessage: 'Sie werden geladen, sobald du wieder online bist.',
    emptyTitle: 'Noch keine Events geplant',
    emptyMessage: 'Du planst einen Markt oder ein Festival? Mach den Anfang.',
    organise: 'Event organisieren',
  },
  detail: {
    title: 'Event',
    about: 'Info',
    hours: 'Zeiten',
    trucks: 'Trucks',
    openingHours: 'Öffnungszeiten',
    closed: 'Geschlossen',
    showAllDays: 'Alle {{count}} Tage zeigen',
    mapLabel: 'Karte von {{address}}',
    cancelled: 'Dieses Event wurde abgesagt.',
    ended: 'Dieses Event ist vorbei.',
    noTrucksTitle: 'Line-up folgt',
    noTrucksMessage: 'Trucks erscheinen hier, sobald sie zusagen.',
    noTrucksOnDay: 'Für diesen Tag hat noch kein Truck zugesagt',
    anyDay: 'Alle',
    askToJoin: 'Mitmachen',
    yourDays: 'Deine Tage',
    chooseTruck: 'Mit welchem Truck?',
    report: 'Event melden',
    shareMessage: '{{name}}, {{dates}}, {{address}}\n{{link}}',
  },
  organised: {
    title: 'Meine Events',
    period: 'Angezeigte Events',
    create: 'Neues Event',
    upcoming: {
      label: 'Geplant',
      emptyTitle: 'Keine geplanten Events',
      emptyMessage:
        'Leg einen Markt oder ein Festival an und lade Trucks ein. Ihre Termine entstehen von selbst, wenn sie zusagen.',
    },
    past: {
      label: 'Vergangen',
      emptyTitle: 'Keine vergangenen Events',
      emptyMessage: 'Nach ihrem letzten Tag findest du deine Events hier.',
    },
    counts: {
      requested_one: '{{count}} Anfrage',
      requested_other: '{{count}} Anfragen',
      accepted: '{{count}} bestätigt',
      invited: '{{count}} eingeladen',
      declined: '{{count}} abgesagt',
    },
  },
  manage: {
    title: 'Event verwalten',
    view: 'Ansehen',
    keep: 'Behalten',
    draftTitle: 'Nur du siehst diesen Entwurf',
    draftMessage:
      'Veröffentliche ihn, um Trucks einzuladen und Anfragen zu bekommen.',
    removedByStaff: 'Unser Team hat dieses Event nach einer Meldung entfernt.',
    deleteDraft: {
      action: 'Entwurf löschen',
      title: '„{{name}}“ löschen?',
      message: 'Das lässt sich nicht rückgängig machen.',
    },
    cancelEvent: {
      action: 'Event absagen',
      title: '„{{name}}“ absagen?',
      message:
        'Alle Termine beim Event werden abgesagt, und die Trucks bekommen eine E-Mail. Das lässt sich nicht rückgängig machen.',
    },
  },
  roster: {
    sections: {
      requested: 'Anfragen',
      accepted: 'Bestätigt',
      invited: 'Eingeladen',
      declined: 'Absagen',
    },
    declinedBy: {
      operator: 'Vom Truck abgesagt',
      organiser: 'Von dir abgesagt',
    },
    trucksPerDay: 'Trucks pro Tag: {{counts}}',
    emptyTitle: 'Noch keine Trucks',
    emptyMessage:
      'Lade gleich mehrere auf einmal ein. Trucks können auch auf der Seite des Events anfragen.',
    emptyFilter: 'Keine Trucks in dieser Gruppe',
    showAll: 'Alle Trucks zeigen',
    moreActions: 'Weitere Aktionen für {{name}}',
    accept: { label: '{{name}} annehmen', done: '{{name}} ist dabei' },
    decline: {
      label: '{{name}} ablehnen',
      action: 'Ablehnen',
      title: 'Anfrage von {{name}} ablehnen?',
      message:
        'Der Truck bekommt eine E-Mail. Du kannst ihn später noch einladen.',
      done: 'Anfrage von {{name}} abgelehnt',
    },
    withdraw: {
      action: 'Einladung zurückziehen',
      done: 'Einladung an {{name}} zurückgezogen',
    },
    remove: {
      action: 'Aus dem Line-up nehmen',
      title: '{{name}} entfernen?',
      message:
        'Die Termine des Trucks bei diesem Event werden abgesagt, und er bekommt eine E-Mail.',
      done: '{{name}} entfernt',
    },
    inviteAgain: { action: 'Erneut einladen', done: '{{name}} eingeladen' },
  },
  invite: {
    title: 'Trucks einladen',
    placeholder: 'Name oder Essen suchen',
    selectedCount: '{{count}} ausgewählt',
    selectAll: 'Diese {{count}} wählen',
    deselectAll: 'Diese abwählen',
    emptyTitle: 'Keine Trucks gefunden',
    emptyMessage: 'Versuch einen anderen Namen oder ein Essen wie Pizza.',
    submitEmpty: 'Wähle Trucks aus',
    submit_one: '{{count}} Truck einladen',
    submit_other: '{{count}} Trucks einladen',
    done_one: '{{count}} Truck eingeladen',
    done_other: '{{count}} Trucks eingeladen',
  },
  form: {
    newTitle: 'Neues Event',
    editTitle: 'Event bearbeiten',
    name: 'Name',
    description: 'Beschreibung',
    image: 'Foto',
    startDate: 'Erster Tag',
    endDate: 'Letzter Tag',
    sameHours: 'Jeden Tag dieselben Zeiten',
    opensAt: 'Öffnet',
    closesAt: 'Schließt',
    closesNextDay: 'Schließt am nächsten Tag',
    publishNow: 'Gleich veröffentlichen',
    publishNowHint: 'Alle können es sehen, und du kannst Trucks einladen.',
    publish: 'Event veröffentlichen',
    saveDraft: 'Entwurf speichern',
    errors: {
      dateRequired: 'Wähle ein Datum',
      noOpenDay: 'Öffne an mindestens einem Tag',
      tooLong: 'Ein Tag darf höchstens 18 Stunden dauern',
    },
    confirmChange: {
      title: 'Ort oder Zeit ändern?',
      message_one:
        'Die Termine von {{count}} Truck ändern sich mit, und er bekommt eine E-Mail. Tage, die wegfallen oder sich mit seinen anderen Terminen überschneiden, werden abgesagt.',
      message_other:
        'Die Termine von {{count}} Trucks ändern sich mit, und sie bekommen eine E-Mail. Tage, die wegfallen oder sich mit ihren anderen Terminen überschneiden, werden abgesagt.',
      action: 'Speichern und informieren',
    },
  },
  invitations: {
    title: 'Event-Einladungen',
    emptyTitle: 'Noch keine Einladungen',
    emptyMessage:
      'Einladungen kommen hier und per E-Mail an. Du kannst auch auf der Seite eines Events anfragen.',
    browse: 'Events ansehen',
    declinedBy: {
      operator: 'Du hast abgesagt',
      organiser: 'Absage erhalten',
    },
    proceed: {
      invited: 'Zusagen',
      requested: 'Tage ändern',
      accepted: 'Tage ändern',
      declined: 'Doch anfragen',
    },
    refuse: {
      invited: {
        action: 'Absagen',
        title: 'Einladung zu „{{name}}“ absagen?',
        message: 'Du kannst später noch anfragen.',
      },
      requested: {
        action: 'Zurückziehen',
        title: 'Anfrage für „{{name}}“ zurückziehen?',
        message: 'Dein Kalender bleibt, wie er ist.',
      },
      accepted: {
        action: 'Absagen',
        title: 'Teilnahme an „{{name}}“ absagen?',
        message:
          'Deine Termine dort werden abgesagt, und das Event-Team bekommt eine E-Mail.',
      },
    },
  },
  days: {
    title: 'Deine Tage wählen',
    conflict: 'Da hast du schon einen Termin: {{location}}, {{time}}.',
    conflictQuestion: 'Was soll passieren?',
    replace_one: 'Diesen Termin absagen',
    replace_other: 'Diese Termine absagen',
    skip: 'Tag auslassen',
    unresolved: 'Wähle eine der beiden Möglichkeiten',
    noDays: 'Wähle mindestens einen Tag',
    accept: {
      intro: 'Jeder gewählte Tag kommt in den Kalender deines Trucks.',
      submit_one: 'Für {{count}} Tag zusagen',
      submit_other: 'Für {{count}} Tage zusagen',
      done_one: 'Du bist dabei. {{count}} Termin eingetragen.',
      done_other: 'Du bist dabei. {{count}} Termine eingetragen.',
    },
    change: {
      intro: 'Termine an Tagen, die du ausschaltest, werden abgesagt.',
      submit: 'Tage speichern',
      done: 'Deine Tage sind gespeichert',
    },
    request: {
      intro:
        'Das Event-Team bekommt deine Anfrage. Dein Kalender ändert sich erst, wenn es zusagt.',
      submit: 'Anfrage senden',
      done: 'Anfrage gesendet. Die Antwort kommt per E-Mail.',
    },
    changeRequest: {
      intro: 'Deine Anfrage wartet auf eine Antwort.',
      submit: 'Anfrage ändern',
      done: 'Anfrage geändert',
    },
  },
};
