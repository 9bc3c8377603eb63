/** Latin letters that Unicode does not split into a base letter and an accent. */
const PLAIN_SPELLING: Readonly<Record<string, string>> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'e',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** The words of a text in a–z and 0–9 alone. Any other character ends a word. */
export function foldWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9]/g, (character) => PLAIN_SPELLING[character] ?? ' ')
    .split(' ')
    .filter(Boolean);
}

/** What is left of a text without its case, accents, spacing and punctuation. */
export function foldKey(text: string): string {
  return foldWords(text).join('');
}
