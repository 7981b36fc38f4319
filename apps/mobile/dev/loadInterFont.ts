/// <reference lib="dom.iterable" />

import latinExtendedUrl from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latinUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import unicodeRanges from '@fontsource-variable/inter/unicode.json';

const SUBSETS = [
  { url: latinExtendedUrl, unicodeRange: unicodeRanges['latin-ext'] },
  { url: latinUrl, unicodeRange: unicodeRanges.latin },
];

export function loadInterFont(): void {
  for (const { url, unicodeRange } of SUBSETS) {
    document.fonts.add(
      new FontFace('Inter', `url("${url}")`, {
        weight: '100 900',
        unicodeRange,
      }),
    );
  }
}
