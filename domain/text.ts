/** For codes that people read out: Crockford's base 32 has no letters that look like digits. */
export const READABLE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Text as typed or pasted, without invisible marks and with plain spaces and hyphens. */
export const tidy = (text: string) =>
  text
    .normalize('NFKC')
    .replace(
      /[\u00ad\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g,
      '',
    )
    // Joiners do their work inside an emoji or a word of another script.
    .replace(/(^|[ -~])[\u200c-\u200d]+/g, '$1')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

/** Text for searching and sorting: no accents, no capitals. */
export const fold = (text: string) =>
  tidy(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Carriers' files often say "Surname, Given". */
const nameWords = (name: string) =>
  name
    .split(',')
    .reverse()
    .join(' ')
    .match(/\p{L}[\p{L}\p{M}'’-]*/gu) ?? [];

export const givenNameOf = (name: string) => nameWords(name)[0] ?? name;

/** "Lucía del Valle Fernández" gives "LF". */
export const initialsOf = (name: string) =>
  nameWords(name)
    .filter((_, index, words) => index === 0 || index === words.length - 1)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
