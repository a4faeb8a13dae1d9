/** Lower case without accents or ligatures, so that "Cœur d’Été" and "coeur d'ete" compare equal. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[’‘ʼ]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

/** True when every word of the search stands somewhere in the texts. An empty search matches all. */
export function matchesSearch(search: string, texts: readonly (string | null | undefined)[]): boolean {
  const haystack = fold(texts.join(' '));
  return fold(search)
    .split(/[\s-]+/)
    .every((word) => haystack.includes(word));
}
