export const format = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  metres: '{{value}} m',
  kilometres: '{{value}} km',
  addressCopied: 'No map app found. Address copied: {{address}}',
} as const;
