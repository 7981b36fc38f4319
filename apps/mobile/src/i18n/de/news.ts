import type { news as english } from '../en/news';
import type { Translation } from '../translation.types';

export const news: Translation<typeof english> = {
  subtitle: 'Das Neueste von den Trucks',
  scope: {
    label: 'Beiträge anzeigen von',
    all: 'Alle Trucks',
    favourites: 'Favoriten',
  },
  empty: {
    title: 'Noch keine Beiträge',
    message: 'Hier erscheinen neue Gerichte, Aktionen und Planänderungen.',
    favouritesTitle: 'Nichts Neues von deinen Favoriten',
    favouritesMessage: 'Hier erscheinen Beiträge der Trucks, denen du folgst.',
    showAll: 'Alle Trucks anzeigen',
    findTrucks: 'Trucks finden',
  },
  olderPostsOffline: 'Ältere Beiträge laden, sobald du wieder online bist.',
  post: {
    publishedAt: '{{date}}, {{time}}',
    actions: 'Beitrag',
    actionsLabel: 'Aktionen für den Beitrag: {{date}}',
    report: 'Beitrag melden',
    openImage: 'Foto öffnen',
  },
  viewer: { title: 'Foto', loadFailed: 'Dieses Foto ließ sich nicht laden.' },
  manage: {
    title: 'Deine Beiträge',
    emptyTitle: 'Noch nichts veröffentlicht',
    emptyMessage:
      'Erzähl deinen Followern von einem neuen Gericht oder einer Planänderung.',
    deleteTitle: 'Diesen Beitrag löschen?',
    deleteMessage: 'Er wird für alle entfernt.',
    deleted: 'Beitrag gelöscht',
  },
  form: {
    newTitle: 'Beitrag schreiben',
    editTitle: 'Beitrag bearbeiten',
    body: 'Text',
    bodyPlaceholder: 'Was gibt es Neues bei {{name}}?',
    image: 'Foto',
    earlierPosts: 'Frühere Beiträge',
    unpublished:
      'Andere sehen deine Beiträge, sobald {{name}} veröffentlicht ist.',
    publish: 'Veröffentlichen',
    published: 'Beitrag veröffentlicht',
    saved: 'Beitrag gespeichert',
  },
};
