export const account = {
  title: 'Account',
  menu: {
    signedOutTitle: 'Take your favourites with you',
    signedOutMessage:
      'Sign in to have your favourites and alerts on every device, or to list a truck or event.',
    signedIn: 'Signed in',
    myTrucks: 'My trucks',
    myTrucksDescription: 'Schedule, menu and news',
    myEvents: 'My events',
    myEventsDescription: 'Plan a market and invite trucks',
    settings: 'Settings',
    settingsDescription: 'Home town, alerts and theme',
  },
  signIn: {
    title: 'Sign in',
    emailHeading: 'Sign in with your email',
    emailMessage:
      'No password: we’ll send you a code. If you’re new, it creates your account.',
    emailLabel: 'Email address',
    emailPlaceholder: 'name@example.com',
    emailInvalid: 'Enter an address like name@example.com',
    sendCode: 'Send code',
    or: 'or',
    usePasskey: 'Sign in with a passkey',
    offline: 'You’re offline. Connect to the internet to sign in.',
    codeHeading: 'Check your email',
    codeMessage:
      'Enter the code we sent to {{email}}. It works for 10 minutes.',
    codeLabel: 'Six-digit code',
    submitCode: 'Sign in',
    resendCode: 'Send a new code',
    resendCountdown: 'Send a new code in {{seconds}} s',
    codeResent: 'A new code is on its way',
    changeEmail: 'Use another address',
    success: 'Signed in as {{email}}',
    codeIncorrect_one: 'That code isn’t right. {{count}} try left.',
    codeIncorrect_other: 'That code isn’t right. {{count}} tries left.',
    refusals: {
      address_locked_one:
        'Too many wrong codes. Try again in {{count}} minute.',
      address_locked_other:
        'Too many wrong codes. Try again in {{count}} minutes.',
      too_many_codes_one:
        'We’ve already sent you several codes. Use the latest, or ask for a new one in {{count}} minute.',
      too_many_codes_other:
        'We’ve already sent you several codes. Use the latest, or ask for a new one in {{count}} minutes.',
    },
  },
  sessionEnded: {
    signedOut: 'Signed out',
    expired: 'You were signed out. Sign in again to keep syncing.',
    accountDeleted: 'Your account was deleted',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your favourites stay in your account and are removed from this device.',
    unsentMessage_one:
      '{{count}} change to your favourites hasn’t reached your account yet and will be lost.',
    unsentMessage_other:
      '{{count}} changes to your favourites haven’t reached your account yet and will be lost.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This takes effect at once and can’t be undone. Your profile, favourites, passkeys and alerts are removed, and you are signed out everywhere. Trucks that only you own are deleted, and your upcoming events are cancelled.',
  },
  offlineActions: 'Exporting and deleting need an internet connection.',
  export: {
    action: 'Export my data',
    shareTitle: 'My Foodtruck Finder data',
  },
  passkeys: {
    title: 'Passkeys',
    description:
      'Sign in with your face, fingerprint or screen lock instead of a code.',
    offline: 'Managing passkeys needs an internet connection.',
    add: 'Add a passkey',
    added: 'Passkey added',
    name: 'Passkey from {{date}}',
    lastUsed: 'Last used {{date}}',
    neverUsed: 'Not used yet',
    remove: 'Remove passkey from {{date}}',
    removeTitle: 'Remove this passkey?',
    removeMessage: 'You can still sign in with a code by email.',
    removed: 'Passkey removed',
    loadFailed: 'Your passkeys didn’t load',
    creationFailed:
      'This device couldn’t create a passkey. It may already have one for your account.',
    signInFailed:
      'This device couldn’t use a passkey. Sign in with your email instead.',
  },
  terms: {
    title: 'Before you publish',
    message:
      'Everyone can see what you publish. It must be accurate, yours to share and not offensive, or it will be removed. By continuing you accept the terms of use.',
    accept: 'Accept and continue',
    read: 'Read the terms',
  },
} as const;
