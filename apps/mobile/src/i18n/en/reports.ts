export const reports = {
  titles: {
    truck: 'Report truck',
    news: 'Report post',
    event: 'Report event',
  },
  introduction:
    'Our team reviews every report. Yours is anonymous: it isn’t linked to you or your account.',
  reason: 'What’s wrong?',
  reasonRequired: 'Choose a reason',
  reasons: {
    incorrect: {
      label: 'Wrong information',
      description: 'Misleading, out of date or made up',
    },
    spam: {
      label: 'Spam or scam',
      description: 'Advertising that isn’t about street food',
    },
    offensive: {
      label: 'Offensive',
      description: 'Hate, harassment or explicit content',
    },
    illegal: {
      label: 'Illegal',
      description: 'Breaks the law or someone’s rights',
    },
    other: {
      label: 'Something else',
      description: 'Tell us more below',
    },
  },
  comment: 'Details',
  commentHint: 'Please leave out personal data.',
  commentRequired: 'Tell us what’s wrong',
  submit: 'Send report',
  sent: 'Thank you. We’ll take a look.',
} as const;
