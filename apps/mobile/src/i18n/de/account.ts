import type { account as english } from '../en/account';
import type { Translation } from '../translation.types';

export const account: Translation<typeof english> = {
  title: 'Konto',
  menu: {
    signedOutTitle: 'Nimm deine Favoriten mit',
    signedOutMessage:
      'Mit einem Konto hast du Favoriten und Mitteilungen auf allen Geräten und kannst Trucks oder Events eintragen.',
    signedIn: 'Angemeldet',
    myTrucks: 'Meine Trucks',
    myTrucksDescription: 'Termine, Gerichte, News',
    myEvents: 'Meine Events',
    myEventsDescription: 'Planen, Trucks einladen',
    settings: 'Einstellungen',
    settingsDescription: 'Ort, Mitteilungen, Design',
  },
  signIn: {
    title: 'Anmelden',
    emailHeading: 'Mit E-Mail anmelden',
    emailMessage:
      'Ohne Passwort: Du bekommst einen Code. Bist du neu, erstellt er dein Konto.',
    emailLabel: 'E-Mail-Adresse',
    emailPlaceholder: 'name@example.com',
    emailInvalid: 'Gib eine gültige E-Mail-Adresse ein',
    sendCode: 'Code senden',
    or: 'oder',
    usePasskey: 'Mit Passkey anmelden',
    offline: 'Du bist offline. Zum Anmelden brauchst du Internet.',
    codeHeading: 'Schau in dein Postfach',
    codeMessage:
      'Gib den Code ein, den wir an {{email}} geschickt haben. Er gilt 10 Minuten.',
    codeLabel: 'Sechsstelliger Code',
    submitCode: 'Anmelden',
    resendCode: 'Neuen Code senden',
    resendCountdown: 'Neuer Code in {{seconds}} s',
    codeResent: 'Ein neuer Code ist unterwegs',
    changeEmail: 'Andere Adresse verwenden',
    success: 'Angemeldet als {{email}}',
    codeIncorrect_one: 'Der Code stimmt nicht. Noch {{count}} Versuch.',
    codeIncorrect_other: 'Der Code stimmt nicht. Noch {{count}} Versuche.',
    refusals: {
      address_locked_one:
        'Zu viele falsche Codes. Versuche es in {{count}} Minute erneut.',
      address_locked_other:
        'Zu viele falsche Codes. Versuche es in {{count}} Minuten erneut.',
      too_many_codes_one:
        'Wir haben dir schon mehrere Codes geschickt. Nimm den neuesten oder fordere in {{count}} Minute einen neuen an.',
      too_many_codes_other:
        'Wir haben dir schon mehrere Codes geschickt. Nimm den neuesten oder fordere in {{count}} Minuten einen neuen an.',
    },
  },
  sessionEnded: {
    signedOut: 'Abgemeldet',
    expired:
      'Du wurdest abgemeldet. Melde dich wieder an, um weiter zu synchronisieren.',
    accountDeleted: 'Dein Konto wurde gelöscht',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Deine Favoriten bleiben in deinem Konto und werden von diesem Gerät entfernt.',
    unsentMessage_one:
      '{{count}} Änderung an deinen Favoriten ist noch nicht in deinem Konto und geht verloren.',
    unsentMessage_other:
      '{{count}} Änderungen an deinen Favoriten sind noch nicht in deinem Konto und gehen verloren.',
  },
  deletion: {
    action: 'Konto löschen',
    title: 'Dein Konto löschen?',
    message:
      'Das gilt sofort und lässt sich nicht rückgängig machen. Profil, Favoriten, Passkeys und Mitteilungen werden entfernt, und du wirst überall abgemeldet. Trucks, die nur dir gehören, werden gelöscht und deine kommenden Events abgesagt.',
  },
  offlineActions: 'Zum Exportieren und Löschen brauchst du Internet.',
  export: {
    action: 'Meine Daten exportieren',
    shareTitle: 'Meine Daten bei Foodtruck Finder',
  },
  passkeys: {
    title: 'Passkeys',
    description:
      'Melde dich mit Gesicht, Fingerabdruck oder Displaysperre statt mit einem Code an.',
    offline: 'Zum Verwalten von Passkeys brauchst du Internet.',
    add: 'Passkey hinzufügen',
    added: 'Passkey hinzugefügt',
    name: 'Passkey vom {{date}}',
    lastUsed: 'Zuletzt verwendet: {{date}}',
    neverUsed: 'Noch nicht verwendet',
    remove: 'Passkey vom {{date}} entfernen',
    removeTitle: 'Diesen Passkey entfernen?',
    removeMessage:
      'Du kannst dich weiterhin mit einem Code per E-Mail anmelden.',
    removed: 'Passkey entfernt',
    loadFailed: 'Deine Passkeys wurden nicht geladen',
    creationFailed:
      'Dieses Gerät konnte keinen Passkey erstellen. Vielleicht hat es schon einen für dein Konto.',
    signInFailed:
      'Dieses Gerät konnte keinen Passkey verwenden. Melde dich stattdessen per E-Mail an.',
  },
  terms: {
    title: 'Bevor du veröffentlichst',
    message:
      'Was du veröffentlichst, sehen alle. Es muss stimmen, dir gehören und darf niemanden verletzen, sonst wird es entfernt. Wenn du fortfährst, akzeptierst du die Nutzungsbedingungen.',
    accept: 'Akzeptieren und weiter',
    read: 'Bedingungen lesen',
  },
};
