export const errors = {
  network: 'We can’t reach the server. Check your connection and try again.',
  server: 'Something went wrong on our side. Try again in a moment.',
  unknown: 'That didn’t work. Try again.',
  /** By the `code` of an API error or of one of its fields, in alphabetical order. */
  codes: {
    blank: 'Fill in this field',
    conflict: 'This was changed in the meantime. Refresh and try again.',
    empty: 'Choose at least one',
    invalid: 'Check this entry',
    invalid_choice: 'Choose one of the options',
    invalid_input:
      'Some of what you entered isn’t valid. Check it and try again.',
    max_length: 'This is too long',
    max_value: 'This value is too high',
    min_length: 'This is too short',
    min_value: 'This value is too low',
    not_authenticated: 'Sign in again to continue.',
    not_found: 'This is no longer available.',
    null: 'Fill in this field',
    permission_denied: 'Your account isn’t allowed to do this.',
    required: 'Fill in this field',
    throttled: 'Too many attempts. Wait a moment and try again.',
    unavailable: 'This is unavailable right now. Try again in a moment.',
  },
} as const;
