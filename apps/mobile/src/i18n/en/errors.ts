export const errors = {
  network: 'We can’t reach the server. Check your connection and try again.',
  server: 'Something went wrong on our side. Try again in a moment.',
  unknown: 'That didn’t work. Try again.',
  /** By the `code` of an API error or of one of its fields, in alphabetical order. */
  codes: {
    account_suspended:
      'This account is suspended. Contact us if you think that’s a mistake.',
    blank: 'Fill in this field',
    challenge_expired: 'That took too long. Try again.',
    code_expired: 'That code has expired or was already used. Send a new one.',
    conflict: 'This was changed in the meantime. Refresh and try again.',
    email_not_sent:
      'We couldn’t send the email. Check the address, or try again in a few minutes.',
    empty: 'Choose at least one',
    id_taken: 'This couldn’t be saved. Go back and start again.',
    image_damaged: 'This photo is damaged or incomplete. Choose another one.',
    image_format_unsupported: 'Choose a JPEG, PNG or WebP photo.',
    image_not_found: 'This photo is no longer available. Choose it again.',
    image_too_large: 'Choose a photo of at most 10 MB.',
    image_too_many_pixels: 'Choose a photo of at most 50 megapixels.',
    invalid: 'Check this entry',
    invalid_choice: 'Choose one of the options',
    invalid_input:
      'Some of what you entered isn’t valid. Check it and try again.',
    max_length: 'This is too long',
    max_value: 'This value is too high',
    menu_full: 'A menu holds at most 60 dishes. Remove one to add another.',
    min_length: 'This is too short',
    min_value: 'This value is too low',
    not_authenticated: 'Sign in again to continue.',
    not_found: 'This is no longer available.',
    null: 'Fill in this field',
    passkey_invalid: 'We couldn’t verify this passkey. Try again.',
    passkey_unknown:
      'This passkey no longer belongs to an account. Sign in with your email.',
    permission_denied: 'Your account isn’t allowed to do this.',
    removed_by_staff:
      'Our team removed this after a report, so it can’t be published.',
    required: 'Fill in this field',
    terms_not_accepted: 'Accept the terms of use before you publish.',
    throttled: 'Too many attempts. Wait a moment and try again.',
    too_many_passkeys: 'You can have up to 10 passkeys. Remove one first.',
    unavailable: 'This is unavailable right now. Try again in a moment.',
  },
} as const;
