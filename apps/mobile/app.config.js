// ios/ and android/ are maintained by hand. This file configures only the Expo CLI and `extra`,
// which expo-constants embeds in each native build. The variables come from the environment or .env.
module.exports = {
  name: 'Foodtruck Finder',
  slug: 'foodtruck-finder',
  scheme: 'foodtruckfinder',
  platforms: ['ios', 'android', 'web'],
  extra: {
    apiUrl: process.env.API_URL,
    sentryDsn: process.env.SENTRY_DSN,
  },
};
