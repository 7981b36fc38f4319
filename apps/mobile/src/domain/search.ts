import { deburr } from 'es-toolkit/string';

/** Ignores case, accents and punctuation, and equates `ö`, `oe` and `o`. */
export function toSearchKey(text: string): string {
  return deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/([aou])e+/g, '$1')
    .replace(/[^\p{L}\p{N}\n]+/gu, '');
}

/** One key for several texts, in which no match spans two of them. */
export function joinSearchKeys(texts: readonly string[]): string {
  return toSearchKey(texts.join('\n'));
}

export function splitQuery(query: string): string[] {
  return query.split(/\s+/).map(toSearchKey).filter(Boolean);
}

export function matchesAllTerms(
  terms: readonly string[],
  searchKeys: readonly string[],
): boolean {
  return terms.every(term => searchKeys.some(key => key.includes(term)));
}
