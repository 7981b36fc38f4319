export const alerts = {
  title: 'Nearby alerts',
  section: 'Alerts',
  description: '30 minutes before a truck opens',
  footer:
    'At most three a day, within {{radiusKm}} km of {{location}}. Trucks you follow come first.',
  lastPosition: 'where you last opened the app',
  favouritesOnly: 'Alert only for favourites',
  quietHours: 'Quiet hours',
  quietFrom: 'From',
  quietTo: 'Until',
  quietHoursEmpty: 'Choose two different times',
  permissionMissing: 'Notifications are turned off for Foodtruck Finder.',
  allow: 'Allow',
  notification: {
    title: '{{name}} opens at {{time}}',
    body: 'Planned for {{hours}} at {{locationName}}. Last confirmed {{confirmedAt}}.',
    eventBody:
      'With {{truckName}}, planned for {{hours}} at {{locationName}}. Last confirmed {{confirmedAt}}.',
  },
} as const;
