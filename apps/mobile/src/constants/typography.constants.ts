import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  pageTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  sheetTitle: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  control: { fontSize: 16, lineHeight: 21, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  metadata: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  pinCaption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  overline: { fontSize: 10, lineHeight: 13, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Limits text scaling in headers and floating controls, which would otherwise cover the content. */
export const COMPACT_MAX_FONT_SCALE = 1.4;
