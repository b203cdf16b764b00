import { fold } from '../text';

interface Entry<Item> {
  item: Item;
  name: string;
  numbers: string[];
}

const LOOKS_DIALLED = /^[\s+().-]*\d[\d\s+().-]*$/;
const COUNTRY_OR_TRUNK = /^(?:(?:\+|00)549?0?|549|0)/;

const digitsOf = (text: string) => text.replace(/\D/g, '');

/**
 * A number, or the start of one, without +54, 9, 0 and 15. `parsePhone` takes
 * only whole numbers, and is too slow for a whole address book.
 */
function nationalDigits(text: string) {
  const dialled = text.replace(/[^\d+]/g, '');
  const digits = digitsOf(dialled.replace(COUNTRY_OR_TRUNK, ''));
  const hasMobilePrefix = digits.length > 10 || /\b15\b\D+\d{3}/.test(text);
  return hasMobilePrefix
    ? digits.replace(/^(11|[23]\d{2,3}?)?15/, '$1')
    : digits.replace(/^15(?=\d{6})|^(11)15/, '$1');
}

function matcherFor(term: string) {
  if (!LOOKS_DIALLED.test(term)) {
    return ({ name }: Entry<unknown>) => name.includes(term);
  }
  const typed = digitsOf(term);
  const national = nationalDigits(term);
  // After 15 comes the local number; after any other prefix, the area code.
  const isLocal = typed.startsWith('15');
  return ({ name, numbers }: Entry<unknown>) =>
    name.includes(term) ||
    numbers.some(
      number =>
        number.includes(typed) ||
        (isLocal ? number.includes(national) : number.startsWith(national)),
    );
}

/** Gives a function that sorts items by name and readies them for `search`. An item is folded only once. */
export function createIndexer<Item extends { name: string }>(
  phonesOf: (item: Item) => string[],
) {
  const entries = new WeakMap<Item, Entry<Item>>();

  function entryOf(item: Item) {
    const entry = entries.get(item) ?? {
      item,
      name: fold(item.name),
      numbers: phonesOf(item).flatMap(phone => [
        digitsOf(phone),
        nationalDigits(phone),
      ]),
    };
    entries.set(item, entry);
    return entry;
  }

  return (items: readonly Item[]) =>
    items
      .map(entryOf)
      .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name));
}

/** The items that hold every word of `query`, in any order, whatever its accents, case or dialling prefixes. */
export function search<Item>(index: readonly Entry<Item>[], query: string) {
  const text = fold(query);
  const terms = LOOKS_DIALLED.test(text) ? [text] : text.split(' ');
  const matchers = terms.map(matcherFor);
  return index
    .filter(entry => matchers.every(matches => matches(entry)))
    .map(entry => entry.item);
}
