import { fold } from '../text';

/** Short and other ways to write part of a place's name, with the one that a search compares. */
const SPELLINGS = Object.entries({
  'buenos aires':
    'bs as|bsas|baires|pba|gba|(provincia|pcia|prov) (de )?(buenos aires|bs as)',
  'buenos aires caba':
    'caba|c a b a|capital federal|cap fed|ciudad (autonoma )?de buenos aires|ciudad autonoma',
  'mar del plata': 'mdq|mdp|mardel',
  general: 'gral',
  coronel: 'cnel',
  ingeniero: 'ing',
  presidencia: 'pcia(?= roque)',
  puerto: 'pto',
  santa: 'sta',
  santiago: 'sgo',
  tres: '3(?= (de|arroyos|lomas)\\b)',
  nueve: '9(?= de\\b)',
  veinticinco: '25(?= de\\b)',
}).map(([usual, others]) => ({
  usual,
  others: new RegExp(`\\b(${others})\\b`, 'g'),
}));

/** Every word has a space before it, so that a search can ask for a word's start. */
export const asWritten = (text: string) =>
  ` ${(fold(text).match(/[a-z0-9]+/g) ?? []).join(' ')}`;

export const respelled = (text: string) =>
  SPELLINGS.reduce(
    (words, { usual, others }) => words.replace(others, usual),
    asWritten(text),
  );
