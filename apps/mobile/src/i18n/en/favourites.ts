export const favourites = {
  emptyTitle: 'Tap the heart on a truck to follow it',
  emptyMessage: 'You’ll see here where and when it opens next.',
  offlineTitle: 'Your favourites aren’t saved on this device yet',
  offlineMessage: 'They’ll appear as soon as you’re back online.',
  browseNearby: 'See trucks near you',
  signIn: 'Sign in to restore favourites',
  sections: {
    today: 'Today',
    later: 'Coming up',
    unscheduled: 'No dates yet',
  },
  unfollowed: 'You no longer follow {{name}}',
  notLoaded_one: '{{count}} more truck will appear once it has loaded.',
  notLoaded_other: '{{count}} more trucks will appear once they have loaded.',
} as const;
