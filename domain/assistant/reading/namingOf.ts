import { parsePhone } from '../../identity/phone';
import { PRODUCT_TYPES, type ProductType } from '../../line/product';
import type { Naming } from '../question';
import type { Meaning, Term } from './termsOf';
import { PRODUCTS, THINGS } from './vocabulary';

const MOBILE: ProductType[] = ['mobile_postpaid', 'mobile_prepaid'];
const HOME_INTERNET: ProductType[] = ['fibre', 'broadband'];

/** Words narrow each other down: "el teléfono de casa" is the landline. */
const TYPES: Partial<Record<Meaning, ProductType[]>> = {
  mobile: MOBILE,
  prepaid: ['mobile_prepaid'],
  postpaid: ['mobile_postpaid'],
  fibre: ['fibre'],
  broadband: ['broadband'],
  wifi: HOME_INTERNET,
  landline: ['landline'],
  home: [...HOME_INTERNET, 'landline'],
  phone: [...MOBILE, 'landline'],
  internet: [...MOBILE, ...HOME_INTERNET],
};

const WHOLE_NUMBER = /\b\d(?: ?\d){6,}\b/;
const NUMBER_ENDING =
  /\b(?:(?:termina\w* en|end\w* in) (\d{2,})|(?:linea|numero|line|number|celu|celular|la|el|del) (?!20\d\d)(\d{4,}))\b/;

function digitsIn(sentence: string) {
  const whole = WHOLE_NUMBER.exec(sentence)?.[0].replace(/ /g, '');
  if (!whole) {
    return NUMBER_ENDING.exec(sentence)?.slice(1).find(Boolean) ?? null;
  }
  const phone = parsePhone(whole);
  return phone.ok ? phone.number : whole.replace(/^15/, '');
}

const ARTICLE = /^(?:el|la|los|las|mi|mis|tu|su|un|una|the|my)$/;
const OF = /^(?:de|del|a|al|en|of|on|in|for|does|did|has)$/;
const THIRD_PERSON = /^(?:tiene|gasto|uso|debe|lleva|consum\*)$/;
const ENGLISH_THING = /^(?:bills?|balance|credit|usage|data|plan|line|phone)\b/;

const isOwned = ({ meanings }: Term) =>
  meanings.some(
    one =>
      one in THINGS ||
      one in PRODUCTS ||
      ['left', 'have', 'used', 'paid', 'pay'].includes(one),
  );

/** Whose thing it is: "el saldo de Tomás", "le quedan a mi hija", "my gym bill". It may be a line's name. */
function ownerIn(terms: readonly Term[]) {
  const said = terms.filter(({ text }) => !ARTICLE.test(text));
  const owner = said.find(({ meanings }, at) => {
    const [owned, link, next] = [said[at - 2], said[at - 1], said[at + 1]];
    return (
      (meanings.length === 0 || meanings.includes('relative')) &&
      ((owned && link && isOwned(owned) && OF.test(link.text)) ||
        THIRD_PERSON.test(link?.text ?? '') ||
        THIRD_PERSON.test(next?.text ?? '') ||
        ENGLISH_THING.test(next?.text ?? ''))
    );
  });
  // Without its "mi", a "viejo" or "amigo" is only how the assistant is addressed.
  const relative = terms.find(
    ({ meanings }, at) =>
      meanings.includes('relative') && ARTICLE.test(terms[at - 1]?.text ?? ''),
  );
  return (owner ?? relative)?.text ?? null;
}

/** @param isBilled The question is about money, where "internet" is a service of its own. */
export function namingOf(
  terms: readonly Term[],
  sentence: string,
  isBilled: boolean,
): Naming | null {
  const said = terms.flatMap(term => term.meanings);
  const kinds = said.map(one =>
    one === 'internet' && isBilled && !said.includes('mobile')
      ? HOME_INTERNET
      : TYPES[one],
  );
  const naming = {
    types: kinds.some(Boolean)
      ? PRODUCT_TYPES.filter(type =>
          kinds.every(k => k?.includes(type) ?? true),
        )
      : null,
    digits: digitsIn(sentence),
    owner: ownerIn(terms),
    other: said.includes('other'),
  };
  return Object.values(naming).some(Boolean) ? naming : null;
}
