export const crash = {
  title: 'Something went wrong',
  message:
    'Your favourites and settings are safe. If it happens again, reload the saved trucks.',
  retry: 'Try again',
  clearCache: 'Reload saved trucks',
} as const;
