/** Text as it is stored. Half a surrogate pair is dropped, since Firestore never answers a write that holds one. */
export const tidy = (text: string) =>
  text
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (pair) => (pair.length === 2 ? pair : ''))
    .normalize('NFC')
    .trim();

/** Length in code points, so that a Hangul syllable and a simple emoji each count once. */
export const lengthOf = (text: string) => [...tidy(text)].length;

/** One line of at most `limit` whole characters. */
export const excerpt = (text: string, limit: number) => {
  const characters = [...tidy(text).replace(/\s+/g, ' ')];
  return characters.length > limit ? `${characters.slice(0, limit - 1).join('')}…` : characters.join('');
};

const removeDiacritics = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[\u200b-\u200d]/g, '')
    .normalize('NFC');

/** Lowercases `text`, removes diacritics, collapses whitespace and composes Hangul jamo into syllables. */
export const normalizeForSearch = (text: string) =>
  text
    // ASCII and Hangul syllables are already normalized, and `normalize` dominates the cost of a diary search.
    .replace(/[^\n -~가-힣]+/g, removeDiacritics)
    .toLowerCase()
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
