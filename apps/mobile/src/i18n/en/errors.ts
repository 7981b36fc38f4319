export const errors = {
  network: 'We can’t reach the server. Check your connection and try again.',
  server: 'Something went wrong on our side. Try again in a moment.',
  unknown: 'That didn’t work. Try again.',
  /** By the `code` of an API error or of one of its fields, in alphabetical order. */
  codes: {
    account_suspended:
      'This account is suspended. Contact us if you think that’s a mistake.',
    appearance_not_live: 'This appearance is cancelled, over or not due yet.',
    appearance_not_started: 'This appearance hasn’t started yet.',
    appearance_overlap: 'This truck already has an appearance at that time.',
    appearance_too_long: 'An appearance can last 18 hours at most',
    blank: 'Fill in this field',
    challenge_expired: 'That took too long. Try again.',
    code_expired: 'That code has expired or was already used. Send a new one.',
    conflict: 'This was changed in the meantime. Refresh and try again.',
    email_not_sent:
      'We couldn’t send the email. Check the address, or try again in a few minutes.',
    empty: 'Choose at least one',
    end_before_start: 'End must be after start',
    end_date_before_start_date: 'The last day can’t be before the first',
    event_cancelled: 'This event has been cancelled.',
    event_day_conflict: 'Your schedule has changed. Check the days again.',
    event_days_changed: 'The event’s days have changed. Check them again.',
    event_ended: 'This event is over. Check its dates.',
    event_full:
      'An event can have up to 200 trucks, counting invitations and requests.',
    event_in_past: 'The last day must close in the future',
    event_not_accepted: 'This truck isn’t taking part in that event.',
    event_not_draft:
      'This event is already published. You can cancel it instead.',
    event_not_published: 'Publish the event first.',
    event_too_long: 'An event can last 60 days at most',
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
    invalid_url: 'Enter a web address such as example.com, without spaces',
    max_length: 'This is too long',
    max_value: 'This value is too high',
    menu_full: 'A menu holds at most 60 dishes. Remove one to add another.',
    min_length: 'This is too short',
    min_value: 'This value is too low',
    not_authenticated: 'Sign in again to continue.',
    not_found: 'This is no longer available.',
    null: 'Fill in this field',
    opening_hours_out_of_range:
      'Each day with opening hours must be within the event’s dates',
    opening_hours_overlap: 'Each day must close before the next one opens',
    participation_not_found: 'This invitation or request has been withdrawn.',
    participation_state_changed: 'This has been answered in the meantime.',
    participation_wrong_side:
      'This was changed in the meantime. Check it again.',
    passkey_invalid: 'We couldn’t verify this passkey. Try again.',
    passkey_unknown:
      'This passkey no longer belongs to an account. Sign in with your email.',
    passkeys_not_configured:
      'Passkeys aren’t available right now. Use your email instead.',
    permission_denied: 'Your account isn’t allowed to do this.',
    removed_by_staff:
      'Our team removed this after a report, so it can’t be published.',
    required: 'Fill in this field',
    start_too_far_ahead: 'Choose a date within the next 365 days',
    terms_not_accepted: 'Accept the terms of use before you publish.',
    throttled: 'Too many attempts. Wait a moment and try again.',
    too_many_passkeys: 'You can have up to 10 passkeys. Remove one first.',
    truck_not_available:
      'This truck is no longer free on the days it asked for.',
    truck_not_found: 'One of these trucks is no longer listed.',
    truck_not_published: 'Publish your truck first.',
    unavailable: 'This is unavailable right now. Try again in a moment.',
  },
} as const;
